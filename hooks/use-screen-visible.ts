import { useIsFocused } from '@react-navigation/native';
import { useStore } from 'zustand';

import { useApp } from '@/contexts/app-context';

/** True while this screen is the one on show and the app is in the foreground. */
export function useScreenVisible() {
  const inForeground = useStore(useApp().foreground);
  return useIsFocused() && inForeground;
}
