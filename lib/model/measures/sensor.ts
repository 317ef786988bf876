import { amount } from './measure';

export const SENSOR_MEASURES = {
  gravityG: amount('Gravity', 'g', 2),
  peakTurn: amount('Fastest turn', 'rad/s', 2),
  fieldMicrotesla: amount('Magnetic field', 'µT'),
  minLux: amount('Darkest', 'lux'),
  maxLux: amount('Brightest', 'lux'),
  pressureHpa: amount('Pressure', 'hPa', 1),
};
