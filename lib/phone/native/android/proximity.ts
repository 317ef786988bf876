import { AppState } from 'react-native';

import { androidHardware } from '@/modules/hardware';

import { watchProximity } from '../sensors';
import { session } from '../session';

/** A pause any longer is no phone at an ear: the user has left. */
const AWAY_LIMIT_MS = 10_000;

/**
 * The runner keeps this session through a pause, and its own timer then stands still. So that other
 * apps are not blanked, the sensor rests from the limit until the user is back.
 */
export const openProximity = session<'proximity'>(async (scope) => {
  const hardware = androidHardware;
  if (!hardware) return 'unsupported';
  let moves = 0;
  let resting = false;

  const follow = async (inFront: boolean) => {
    const move = ++moves;
    if (!inFront) await hardware.sleep(AWAY_LIMIT_MS);
    if (move !== moves || !scope.isHeld() || resting === !inFront) return;
    resting = !inFront;
    await (resting ? hardware.stopProximity() : hardware.startProximity());
  };

  scope.keep(
    AppState.addEventListener('change', (state) => follow(state === 'active').catch(scope.fail)),
  );
  return watchProximity(scope);
});
