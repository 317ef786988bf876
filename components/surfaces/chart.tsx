import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { LEAST_HEIGHT, STAGE_HEIGHT } from './stage';

export const CHART_WIDTH = 300;

/** A picture of time that stretches to the card's width. Zero is half way up its left edge. */
export function Chart({ children }: { children: ReactNode }) {
  const viewBox = `0 ${-STAGE_HEIGHT / 2} ${CHART_WIDTH} ${STAGE_HEIGHT}`;
  return (
    <View aria-hidden style={styles.chart}>
      <Svg
        width="100%"
        height="100%"
        viewBox={viewBox}
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1, minHeight: LEAST_HEIGHT },
});
