import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { Text } from '@/components/ui/text';

export const STAGE_HEIGHT = 176;
/** The most that fits inside a card on the narrowest phone. */
const STAGE_WIDTH = 244;

/** A surface fills the room that the words leave. With less than this, the page scrolls instead. */
export const LEAST_HEIGHT = 88;

interface StageProps {
  /** Shapes, with the origin at the centre. */
  drawing?: ReactNode;
  /** Views, centred over the drawing and scaled with it. */
  children?: ReactNode;
}

/** A surface's picture. The words and figures around it say the same to a screen reader. */
export function Stage({ drawing, children }: StageProps) {
  const [scale, setScale] = useState(1);
  const viewBox = `${-STAGE_WIDTH / 2} ${-STAGE_HEIGHT / 2} ${STAGE_WIDTH} ${STAGE_HEIGHT}`;

  return (
    <View
      aria-hidden
      style={styles.stage}
      onLayout={({ nativeEvent: { layout } }) =>
        setScale(Math.min(layout.width / STAGE_WIDTH, layout.height / STAGE_HEIGHT))
      }
    >
      <Svg width="100%" height="100%" viewBox={viewBox} style={StyleSheet.absoluteFill}>
        {drawing}
      </Svg>
      <View style={[styles.overlay, { transform: [{ scale }] }]}>{children}</View>
    </View>
  );
}

export function Caption({ children }: { children: string }) {
  return (
    <Text variant="label" tone="muted" centred>
      {children}
    </Text>
  );
}

/** The point `radius` from the centre, `degrees` clockwise from the top. */
export function pointAt(radius: number, degrees: number) {
  const radians = (degrees * Math.PI) / 180;
  return { x: radius * Math.sin(radians), y: -radius * Math.cos(radians) };
}

/** A path along a spoke. */
export function spoke(inner: number, outer: number, degrees: number) {
  const [from, to] = [pointAt(inner, degrees), pointAt(outer, degrees)];
  return `M${from.x} ${from.y}L${to.x} ${to.y}`;
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, minHeight: LEAST_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  overlay: {
    position: 'absolute',
    width: STAGE_WIDTH,
    height: STAGE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
