import { AUDIO_TRIALS } from './audio';
import { BATTERY_TRIALS } from './battery';
import { CAMERA_TRIALS } from './camera';
import { CONNECTIVITY_TRIALS } from './connectivity';
import { CONTROLS_TRIALS } from './controls';
import { DISPLAY_TRIALS } from './display';
import { SENSORS_TRIALS } from './sensors';
import type { Trial } from './trial';

const TRIALS = {
  ...AUDIO_TRIALS,
  ...BATTERY_TRIALS,
  ...CAMERA_TRIALS,
  ...CONNECTIVITY_TRIALS,
  ...CONTROLS_TRIALS,
  ...DISPLAY_TRIALS,
  ...SENSORS_TRIALS,
};

type Makers = typeof TRIALS;
type OptionsOf<Maker> = Maker extends (options: infer Options) => Trial ? Options : never;

/** A trial and its options as plain data, so that the catalogue loads none of them. */
export type TrialChoice = {
  [Name in keyof Makers]: { name: Name } & OptionsOf<Makers[Name]>;
}[keyof Makers];

export const makeTrial = (choice: TrialChoice): Trial => TRIALS[choice.name](choice as never);
