import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useApp } from '@/contexts/app-context';

/** True while this screen is the one on show and the app is in the foreground. */
export function useScreenVisible() {
  const { system } = useApp();
  const focused = useIsFocused();
  const [inForeground, setInForeground] = useState(true);

  useEffect(() => system.onForegroundChange(setInForeground), [system]);
  return focused && inForeground;
}
