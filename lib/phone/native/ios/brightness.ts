import { getBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { AppState } from 'react-native';

import { session } from '../session';

/** A level set on iOS outlasts the app, and an app in the background can no longer put it back. */
export const openBrightness = session<'brightness'>(async ({ fail, isHeld, keep, onRelease }) => {
  let original: Promise<number> | null = null;

  async function restore() {
    const level = original;
    original = null;
    if (level) await setBrightnessAsync(await level);
  }

  keep(AppState.addEventListener('change', (state) => state !== 'active' && restore().catch(fail)));
  onRelease(restore);

  return {
    async setLevel(level) {
      if (!isHeld() || AppState.currentState !== 'active') return;
      const saving = (original ??= getBrightnessAsync());
      await saving;
      if (original === saving) await setBrightnessAsync(level);
    },
  };
});
