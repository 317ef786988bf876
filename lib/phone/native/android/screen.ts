import { restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { NavigationBar } from 'expo-navigation-bar';

import { androidHardware } from '@/modules/hardware';

import { hideStatusBar } from '../screen';
import { session } from '../session';

/** Dims only the app's window. The level is never read: under adaptive brightness it is not real. */
export const openBrightness = session<'brightness'>(async ({ isHeld, onRelease }) => {
  onRelease(restoreSystemBrightnessAsync);
  return {
    async setLevel(level) {
      if (isHeld()) await setBrightnessAsync(level);
    },
  };
});

export const openFullScreen = session<'fullScreen'>(async (scope) => {
  hideStatusBar(scope);
  scope.onRelease(() => NavigationBar.setHidden(false));
  NavigationBar.setHidden(true);
  scope.onRelease(() => androidHardware?.holdEdgeGestures(false));
  await androidHardware?.holdEdgeGestures(true);
});
