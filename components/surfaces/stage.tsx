import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { Text } from '@/components/ui/text';

export const STAGE_HEIGHT = 176;
/** The most that fits inside a card on the narrowest phone. */
const STAGE_WIDTH = 244;

interface StageProps {
  /** Shapes, with the origin at the centre. */
  drawing?: ReactNode;
  /** Views, centred over the drawing. */
  children?: ReactNode;
}

/** A surface's picture. The words and figures around it say the same to a screen reader. */
export function Stage({ drawing, children }: StageProps) {
  const viewBox = `${-STAGE_WIDTH / 2} ${-STAGE_HEIGHT / 2} ${STAGE_WIDTH} ${STAGE_HEIGHT}`;
  return (
    <View aria-hidden style={styles.stage}>
      <Svg width={STAGE_WIDTH} height={STAGE_HEIGHT} viewBox={viewBox}>
        {drawing}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.centre]}>{children}</View>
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
  stage: { alignSelf: 'center' },
  centre: { alignItems: 'center', justifyContent: 'center' },
});
