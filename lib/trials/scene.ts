import type { IconName } from '@/constants/icons';
import type { HardwareButton } from '@/lib/model/hardware';

import type { AudioScenes } from './audio/scenes';
import type { CameraScenes } from './camera/scenes';
import type { DisplayScenes } from './display/scenes';
import type { Readout } from './readout';
import type { MotionScenes } from './sensors/scenes';

export type Contact = 'idle' | 'seeking' | 'found';

/** What each surface needs in order to draw. A surface never navigates, stores or scores. */
export interface Scenes extends AudioScenes, CameraScenes, DisplayScenes, MotionScenes {
  /** `share` and `limit` run from 0 to 1 along the arc. The first readout sits inside it. */
  gauge: { share: number; limit?: number; flawed?: boolean; readouts: Readout[] };
  radar: { contact: Contact; blips: number; readouts: Readout[] };
  /** The phone and the thing that it should connect to. `held` is its share of the time to hold. */
  link: { contact: Contact; partner: IconName; caption: string; held?: number; flawed?: boolean };
  handset: { pressed?: HardwareButton[]; covered?: boolean; buzzing?: boolean; caption?: string };
}

export type Scene = { [Name in keyof Scenes]: { surface: Name } & Scenes[Name] }[keyof Scenes];
