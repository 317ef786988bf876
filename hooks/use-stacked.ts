import { useWindowDimensions } from 'react-native';

const NARROWEST_ROW = 290;

/** True when the text is too large for this screen to keep things side by side. */
export function useStacked() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROWEST_ROW;
}
