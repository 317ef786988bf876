import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';

import { usePalette } from '@/hooks/use-palette';

import type { SurfaceProps } from './surface-props';

const MAIN_LENS = { cx: 42, cy: 42 };
const EXTRA_LENSES = [
  { cx: 42, cy: 86 },
  { cx: 82, cy: 64 },
];

/** The top of the phone's back, where each extra lens lights up once it is tried. */
export function Lenses({ tried }: SurfaceProps<'lenses'>) {
  const palette = usePalette();
  const lenses = [
    { place: MAIN_LENS, fill: palette.muted },
    ...tried.map((done, at) => ({
      place: EXTRA_LENSES[at],
      fill: done ? palette.brand : palette.line,
    })),
  ];

  return (
    <View aria-hidden style={styles.centre}>
      <Svg width={200} height={124}>
        <G stroke={palette.ink} strokeWidth={4}>
          <Rect x={2} y={2} width={196} height={200} rx={30} fill={palette.panel} />
          <Rect x={14} y={14} width={98} height={100} rx={22} fill={palette.ground} />
          {lenses.map(({ place, fill }, index) => (
            <G key={index}>
              <Circle {...place} r={17} fill={fill} strokeWidth={3} />
              <Circle {...place} r={4} fill={palette.ink} />
            </G>
          ))}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // The phone runs on down behind the list of parts.
  centre: { alignItems: 'center', marginBottom: -12 },
});
