import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';

import { usePalette } from '@/hooks/use-palette';

import type { SurfaceProps } from './surface-props';

const PITCH = 76;
const HEIGHT = 96;

/** The phone's camera bump, with a ring for each lens to try. */
export function Lenses({ tried }: SurfaceProps<'lenses'>) {
  const palette = usePalette();
  const width = Math.max(1, tried.length) * PITCH + HEIGHT - PITCH;

  return (
    <View aria-hidden style={styles.centre}>
      <Svg width={width} height={HEIGHT}>
        <G stroke={palette.ink} strokeWidth={4}>
          <Rect
            x={2}
            y={2}
            width={width - 4}
            height={HEIGHT - 4}
            rx={HEIGHT / 2}
            fill={palette.panel}
          />
          {tried.map((done, index) => (
            <G key={index} transform={`translate(${HEIGHT / 2 + index * PITCH} ${HEIGHT / 2})`}>
              <Circle r={30} fill={done ? palette.brand : palette.line} />
              <Circle r={14} fill={palette.ink} />
              <Circle cx={-5} cy={-5} r={4} fill={palette.ground} stroke="none" />
            </G>
          ))}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center' },
});
