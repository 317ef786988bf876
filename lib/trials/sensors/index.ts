import { feelTilt, feelTurning, followNorth } from './motion';
import { senseNearness } from './proximity';
import { senseLight, sensePressure } from './surroundings';

export const SENSORS_TRIALS = {
  tilt: () => feelTilt,
  turning: () => feelTurning,
  north: () => followNorth,
  nearness: () => senseNearness,
  light: () => senseLight,
  pressure: () => sensePressure,
};
