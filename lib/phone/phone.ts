import type { ComponentType } from 'react';

import type { Probes } from './facts';
import type { Readings } from './readings';
import type { Hold, SessionListener, SessionName, Sessions } from './sessions';

export type Refusal = 'unsupported' | 'denied';
/** A software error rejects instead. */
export type Answer<Value> = Promise<Value | Refusal>;

export const isRefusal = (answer: unknown): answer is Refusal =>
  answer === 'unsupported' || answer === 'denied';

export type Permission = 'camera' | 'microphone' | 'location' | 'bluetooth' | 'motion';

/** A page of the system's settings, or the phone's own camera app. */
export type Destination =
  | 'appSettings'
  | 'wifi'
  | 'mobile'
  | 'hotspot'
  | 'bluetooth'
  | 'location'
  | 'nfc'
  | 'security'
  | 'cameraApp';

export interface Identity {
  platform: 'android' | 'ios';
  /** Such as "iPhone 15 Pro". */
  model: string;
  /** Such as "Android 15". */
  osVersion: string;
}

export type Opener<Name extends SessionName> = (
  options: Sessions[Name]['options'],
  listener: SessionListener<Name>,
) => Answer<Hold<Name>>;

/** Everything that the app asks of the hardware. */
export interface Phone {
  identity: Identity;
  probes: Probes;
  read: { [Name in keyof Readings]: () => Answer<Readings[Name]> };
  open: { [Name in SessionName]: Opener<Name> };
  /** The only call that may show a permission dialog. */
  request(permission: Permission): Answer<'granted'>;
  visit(destination: Destination): Promise<void>;
  /** Fills its parent with the picture of the open camera session, if there is one. */
  Viewfinder: ComponentType;
}
