import { NavigationBar } from 'expo-navigation-bar';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { AccessibilityInfo, Appearance, AppState, BackHandler, Platform } from 'react-native';

import type { System } from '../system';

/** Holds the splash until `hideSplash`, so it must be called before the first render. */
export function createDeviceSystem(): System {
  preventAutoHideAsync();
  // Android colours its navigation buttons only once, at launch.
  if (Platform.OS === 'android') Appearance.addChangeListener(() => NavigationBar.setStyle('auto'));

  return {
    onForegroundChange(listener) {
      let inForeground = AppState.currentState !== 'background';
      const subscription = AppState.addEventListener('change', (state) => {
        const was = inForeground;
        inForeground = state !== 'background';
        if (inForeground !== was) listener(inForeground);
      });
      return () => subscription.remove();
    },
    onBack(handler) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', handler);
      return () => subscription.remove();
    },
    applyAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    // Queued, or on iOS a finding would cut off the instructions.
    announce: (message) =>
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
    hideSplash: () => hide(),
    // It only has to differ from the other scans on this phone.
    newId: () => `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`,
  };
}
