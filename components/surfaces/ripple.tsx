import { useEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { stroke } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

const RIPPLE_MS = 1_400;

/** A ring that keeps spreading to `size`. Under "reduce motion" it jumps to its end, unseen. */
export function Ripple({ size }: { size: number }) {
  const palette = usePalette();
  const spread = useSharedValue(0);
  const spreading = useAnimatedStyle(() => ({
    opacity: 1 - spread.get(),
    transform: [{ scale: 0.45 + 0.55 * spread.get() }],
  }));

  useEffect(() => {
    spread.set(
      withRepeat(withTiming(1, { duration: RIPPLE_MS, easing: Easing.out(Easing.quad) }), -1),
    );
  }, [spread]);

  return (
    <Animated.View
      style={[
        {
          position: 'absolute',
          width: size,
          height: size,
          borderRadius: size / 2,
          borderWidth: stroke.lead,
          borderColor: palette.brand,
        },
        spreading,
      ]}
    />
  );
}
