import { unlockWith } from './biometrics';
import { pulseMotor, watchButtons } from './controls';

export const CONTROLS_TRIALS = {
  unlock: unlockWith,
  motor: () => pulseMotor,
  buttons: () => watchButtons,
};
