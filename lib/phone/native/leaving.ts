import { AppState } from 'react-native';

import type { Scope } from './session';

/**
 * A scan keeps the screen on, so a phone that locks with the app in front was locked by its button.
 * One that locks later, in another app, may only have timed out.
 */
export function watchLeaving({ keep }: Scope<'buttons'>, graceMs: number) {
  let leftAt = AppState.currentState === 'background' ? -Infinity : null;
  keep(
    AppState.addEventListener('change', (state) => {
      if (state === 'active') leftAt = null;
      if (state === 'background') leftAt ??= Date.now();
    }),
  );
  return { wasJustInFront: () => leftAt === null || Date.now() - leftAt <= graceMs };
}
