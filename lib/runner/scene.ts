import type { IconName } from '@/constants/icons';
import type { Reading } from '@/data/measures';
import type { HardwareButton, Vector } from '@/lib/phone/sessions';
import type { Side } from '@/lib/sound/clips';

export type Readout = Pick<Reading, 'label' | 'figure' | 'unit'>;

export interface Fill {
  name: string;
  /** Top and bottom. */
  colours: [string, string];
}

export type Contact = 'idle' | 'seeking' | 'found';

/** What each surface needs in order to draw. A surface never navigates, stores or scores. */
export interface Scenes {
  fills: { fills: Fill[]; cover?: { index: number; onNext?(): void; onLeave(): void } };
  edges: {
    hit: number[];
    ended?: boolean;
    /** Touches are shares of the screen's width and height. */
    cover?: { secondsLeft: number; onTouch(x: number, y: number): void; onLeave(): void };
  };
  touchPad: { peak: number; onTouches?(count: number): void };
  /** `share` and `limit` run from 0 to 1 along the arc. The first readout sits inside it. */
  gauge: { share: number; limit?: number; readouts: Readout[] };
  sound: { playing: Side | null; stereo: boolean };
  /** Levels from 0 to 1, oldest first. */
  meter: { levels: number[]; caption: string };
  viewfinder: { caption?: string };
  radar: { contact: Contact; blips: number; readouts: Readout[] };
  /** The phone and the thing that it should connect to. */
  link: { contact: Contact; partner: IconName; caption: string };
  level: { tilt: Vector | null };
  traces: { samples: Vector[] };
  dial: { degrees: number; readouts: Readout[] };
  handset: { pressed?: HardwareButton[]; covered?: boolean; buzzing?: boolean; caption?: string };
  lenses: { tried: boolean[] };
}

export type Scene = { [Name in keyof Scenes]: { surface: Name } & Scenes[Name] }[keyof Scenes];

export const coversScreen = (scene: Scene | null) => scene !== null && 'cover' in scene;
