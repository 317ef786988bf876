import { StyleSheet, View } from 'react-native';
import { G, Path } from 'react-native-svg';

import { Icon } from '@/components/ui/icon';
import { fills } from '@/constants/palettes';
import { usePalette } from '@/hooks/use-palette';
import { useRoom } from '@/hooks/use-room';
import { useStacked } from '@/hooks/use-stacked';
import { clamp } from '@/utils/numbers';

import { Figure, isNumeric, Readouts } from './readouts';
import { pointAt, spoke, Stage, STAGE_HEIGHT } from './stage';
import type { SurfaceProps } from './surface-props';

const RADIUS = 100;
const SWEEP = 236;
/** The arc is open at the bottom, so its centre sits below the stage's. */
const DROP = 27;

const degreesAt = (share: number) => (clamp(share) - 0.5) * SWEEP;

function arcTo(share: number) {
  const [from, to] = [pointAt(RADIUS, degreesAt(0)), pointAt(RADIUS, degreesAt(share))];
  return `M${from.x} ${from.y}A${RADIUS} ${RADIUS} 0 ${share * SWEEP > 180 ? 1 : 0} 1 ${to.x} ${to.y}`;
}

const notch = (share: number, reach: number) =>
  spoke(RADIUS - reach, RADIUS + reach, degreesAt(share));
const SEAMS = Array.from({ length: 19 }, (_, index) => notch((index + 1) / 20, 11)).join('');

export function Gauge({ share, limit, flawed, readouts, icon }: SurfaceProps<'gauge'>) {
  const palette = usePalette();
  const stacked = useStacked();
  const { short } = useRoom();
  const [first, ...rest] = readouts;
  const inside = first && isNumeric(first) && !stacked && !short ? first : undefined;
  const overLimit = limit !== undefined && share > limit;
  const tone = overLimit ? 'fail' : flawed ? 'warning' : undefined;
  const arc = overLimit ? fills.red : flawed ? fills.amber : palette.brand;

  return (
    <>
      <View style={[styles.dial, inside && styles.roomForFigure]}>
        <Stage
          drawing={
            <G transform={`translate(0 ${DROP})`} fill="none" strokeWidth={20}>
              <Path d={arcTo(1)} stroke={palette.line} />
              <Path d={arcTo(share)} stroke={arc} />
              <Path d={SEAMS} stroke={palette.ground} strokeWidth={2} />
              {limit !== undefined && (
                <Path d={notch(limit, 16)} stroke={palette.ink} strokeWidth={4} />
              )}
            </G>
          }
        >
          {!inside && (
            <View style={styles.inside}>
              <Icon name={icon} size={72} tone={tone} />
            </View>
          )}
        </Stage>
        {inside && (
          <View style={[StyleSheet.absoluteFill, styles.inside]}>
            <Icon name={icon} size={40} tone={tone} />
            <Figure readout={inside} />
          </View>
        )}
      </View>
      <Readouts readouts={inside ? rest : readouts} />
    </>
  );
}

const styles = StyleSheet.create({
  dial: { flexGrow: 1 },
  roomForFigure: { minHeight: STAGE_HEIGHT },
  inside: { alignItems: 'center', justifyContent: 'center', gap: 4, paddingTop: DROP + 8 },
});
