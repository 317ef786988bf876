import { amount, type Measure } from './measure';

/** How far each of a motion sensor's axes was worked, as in "1,0.4,1". */
const axesMoved: Measure<string> = {
  label: 'Axes moved',
  unit: '',
  figure: String,
  unlisted: true,
};

export const SENSOR_MEASURES = {
  gravityG: amount('Gravity', 'g', 2),
  peakTurn: amount('Fastest turn', 'rad/s', 2),
  fieldMicrotesla: amount('Magnetic field', 'µT'),
  axesMoved,
  minLux: amount('Darkest', 'lux'),
  maxLux: amount('Brightest', 'lux'),
  pressureHpa: amount('Pressure', 'hPa', 1),
};
