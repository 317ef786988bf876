import { createStore } from 'zustand';

import type { Destination, Permission } from '@/lib/model/hardware';
import type { Lens, SessionName } from '@/lib/phone/sessions';

import type { PhoneProfile } from '../phones';
import type { Trouble } from './troubles';

export type Fault = 'silent' | 'frozen' | 'error';
export type Switch = 'wifi' | 'bluetooth' | 'nfc' | 'location' | 'sim' | 'enrolled' | 'card';

/** The simulated phone's state, and what lies round it. */
export interface World extends Record<Switch, boolean> {
  permissions: Partial<Record<Permission, 'allow' | 'ask' | 'deny'>>;
  faults: Partial<Record<SessionName, Fault>>;
  troubles: Partial<Record<Trouble, boolean>>;
  charger: 'none' | 'cable' | 'pad';
  headphones: 'none' | 'wired' | 'bluetooth';
  volume: number;
  diskFull: boolean;
  fontScale: number;
  /** Someone plugs things in and presses the keys when a check asks. */
  helpingHands: boolean;
  secondFinger: boolean;

  /** What is in front of the app. */
  away: Destination | 'home' | 'locked' | null;
  asking: { permission: Permission; answer(granted: boolean): void } | null;
  asked: Permission[];
  held: SessionName[];
  camera: { lens: Lens; lit: boolean } | null;
  brightness: number | null;
  /** The screen reader's latest announcements. */
  spoken: string[];
}

function switchesOf(profile: PhoneProfile): Record<Switch, boolean> {
  if (profile.platform === 'ios') {
    const radios = { wifi: true, bluetooth: true, nfc: true, location: profile.values.location.on };
    return { ...radios, sim: true, enrolled: profile.values.biometry.error === null, card: false };
  }
  const { wifi, bluetooth, nfc, gps, telephony, biometrics, volumes } = profile.values;
  return {
    wifi: wifi.on,
    bluetooth: bluetooth.on,
    nfc: nfc.on,
    location: gps.on,
    sim: telephony.simStates.includes(5),
    enrolled: biometrics.weak === 0,
    card: volumes.some(({ removable }) => removable),
  };
}

export const createWorld = (profile: PhoneProfile) =>
  createStore<World>(() => ({
    ...switchesOf(profile),
    permissions: {},
    faults: profile.faults ?? {},
    troubles: {},
    charger: 'none',
    headphones: 'none',
    volume: 0.5,
    diskFull: false,
    fontScale: 1,
    helpingHands: true,
    secondFinger: true,
    away: null,
    asking: null,
    asked: [],
    held: [],
    camera: null,
    brightness: null,
    spoken: [],
  }));

export type WorldStore = ReturnType<typeof createWorld>;
