import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'react-native';

import { session, type Scope } from './session';

let lastTag = 0;

export const openAwake = session<'awake'>(async ({ onRelease }) => {
  const tag = `scan-${++lastTag}`;
  await activateKeepAwakeAsync(tag);
  onRelease(() => deactivateKeepAwake(tag));
});

export function hideStatusBar({ onRelease }: Scope<'fullScreen'>) {
  const entry = StatusBar.pushStackEntry({ hidden: true });
  onRelease(() => StatusBar.popStackEntry(entry));
}
