import { AUDIO_TROUBLES } from './audio';
import { DETECTION_TROUBLES } from './detection';
import { DISPLAY_TROUBLES } from './display';
import { SENSOR_TROUBLES } from './sensor';
import { SYSTEM_TROUBLES } from './system';

/** Particular things that go wrong with used phones, each with its label on the panel. */
export const TROUBLES = {
  'What the phone reports': DETECTION_TROUBLES,
  'Touch and camera': DISPLAY_TROUBLES,
  Sound: AUDIO_TROUBLES,
  'Power and radios': SYSTEM_TROUBLES,
  Sensors: SENSOR_TROUBLES,
};

type Areas = typeof TROUBLES;
export type Trouble = { [Area in keyof Areas]: keyof Areas[Area] }[keyof Areas];
