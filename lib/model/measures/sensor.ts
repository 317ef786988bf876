import { amount, type Measure } from './measure';

/** Numbers with commas between. */
const list: Measure<string> = { label: '', unit: '', figure: String, unlisted: true };

export const SENSOR_MEASURES = {
  gravityG: amount('Gravity', 'g', 2),
  peakTurn: amount('Fastest turn', 'rad/s', 2),
  fieldMicrotesla: amount('Magnetic field', 'µT'),
  /** How far each axis of a motion sensor was worked, from 0 to 1. */
  axesMoved: list,
  /** The samples that were on show, as x, y and z in turn. */
  motionShown: list,
  minLux: amount('Darkest', 'lux'),
  maxLux: amount('Brightest', 'lux'),
  pressureHpa: amount('Pressure', 'hPa', 1),
};
