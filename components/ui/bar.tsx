import { useEffect } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { motionMs } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';
import { clamp } from '@/utils/numbers';

interface BarProps {
  /** From 0 to 1. */
  share: number;
  colour?: string;
  style?: StyleProp<ViewStyle>;
}

/** Moves from 0 to `share`. Reanimated honours "reduce motion". */
export function useFilling(share: number) {
  const filled = useSharedValue(0);
  useEffect(() => {
    filled.set(withTiming(clamp(share), { duration: motionMs.fill }));
  }, [filled, share]);
  return filled;
}

/** Decoration: the figure beside a bar carries its meaning. */
export function Bar({ share, colour, style }: BarProps) {
  const palette = usePalette();
  const filled = useFilling(share);
  const width = useAnimatedStyle(() => ({ width: `${filled.get() * 100}%` }));

  return (
    <View aria-hidden style={[styles.track, { backgroundColor: palette.line }, style]}>
      <Animated.View style={[styles.fill, { backgroundColor: colour ?? palette.brand }, width]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 10, borderRadius: 2, overflow: 'hidden' },
  fill: { height: '100%' },
});
