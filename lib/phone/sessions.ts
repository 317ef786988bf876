import type { Clip, HardwareButton, Vector } from '@/lib/model/hardware';

import type { AudioRoute } from './readings';

export type Lens = 'main' | 'front' | 'ultraWide' | 'telephoto';

export type LocationEvent =
  | { type: 'satellites'; inView: number; used: number }
  | {
      type: 'fix';
      accuracyM: number;
      ageMs: number;
      /** "hidden" where the system does not say, as on iOS. */
      source: 'satellites' | 'network' | 'mock' | 'hidden';
      /** Given with a hidden source. Only satellites tell a speed, even one of zero. */
      hasSpeed?: boolean;
    }
  /** The user allowed only an approximate location, which cannot show that GPS works. */
  | { type: 'approximate' };

export type BiometricResult =
  'matched' | 'not_matched' | 'cancelled' | 'locked_out' | 'not_enrolled';

interface Session<Event, Options = null, Controls = unknown> {
  event: Event;
  options: Options;
  controls: Controls;
}

/** Hardware that is held from `open` until `release`, which also undoes what it changed. */
export interface Sessions {
  /** In g. */
  accelerometer: Session<Vector>;
  /** In radians a second. */
  gyroscope: Session<Vector>;
  /** In microtesla. */
  compass: Session<Vector>;
  light: Session<{ lux: number }>;
  barometer: Session<{ hPa: number }>;
  /** Gives the present distance first, in any unit, and blanks the screen as a call does. */
  proximity: Session<{ distance: number }>;
  /** Mono clips of about a tenth of a second. */
  microphone: Session<Clip>;
  /** Plays once. Reports the route really in use at the start, on a change and at the end. */
  sound: Session<{ route: AudioRoute; finished: boolean }, { clip: Clip; earpiece: boolean }>;
  /** Draws in `Viewfinder`. Unsupported unless that very lens can be shown. */
  camera: Session<'ready', { lens: Lens; torch: boolean }, { fireFlash(): Promise<void> }>;
  /** `key` only tells devices apart. It is never stored. */
  bluetooth: Session<{ type: 'radio'; on: boolean } | { type: 'device'; key: string }>;
  location: Session<LocationEvent>;
  /** "closed" is the system's scan sheet ending with no tag. */
  nfc: Session<'tag' | 'closed'>;
  /** Keeps listening in the background, where the power button sends the app. */
  buttons: Session<HardwareButton>;
  /** A refusal that only the prompt reveals comes as the event "denied". */
  biometric: Session<BiometricResult | 'denied', { method: 'fingerprint' | 'face' }>;
  /** Milliseconds off, on, off, on and so on, played once. */
  vibration: Session<never, { pattern: number[] }>;
  brightness: Session<never, null, { setLevel(level: number): Promise<void> }>;
  /** Hides the system bars and holds back edge gestures where the system allows. */
  fullScreen: Session<never>;
  awake: Session<never>;
}

export type SessionName = keyof Sessions;

export interface SessionListener<Name extends SessionName> {
  onEvent(event: Sessions[Name]['event']): void;
  /** A software error after opening, or a refusal that came too late to be the answer. */
  onError(error: unknown): void;
}

export type Hold<Name extends SessionName = SessionName> = Sessions[Name]['controls'] & {
  release(): void | Promise<void>;
};
