import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const SHORT_BELOW = 700;
const CRAMPED_BELOW = 520;

/** How much fits between the system's bars, at the user's text size. */
export function useRoom() {
  const window = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const height = window.height - top - bottom;
  const lines = height / window.fontScale;
  return { height, short: lines < SHORT_BELOW, cramped: lines < CRAMPED_BELOW };
}
