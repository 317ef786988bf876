import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { fills, ON_FILL } from '@/constants/palettes';
import { radius, space, stroke } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';
import type { Direction, MotionFigures } from '@/lib/trials/sensors/scenes';

import { Readouts } from './readouts';

export const AXIS_TONES = ['brand', 'warning', 'ink'] as const;

/** Fills as the move is made, and turns green with a tick. */
const DirectionChip = memo(function DirectionChip({ label, icon, progress }: Direction) {
  const palette = usePalette();
  const done = progress === 1;
  const colour = done ? ON_FILL : palette.ink;

  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${done ? 'done' : 'still wanted'}`}
      style={[
        styles.chip,
        done
          ? { backgroundColor: fills.green, borderColor: ON_FILL }
          : { borderColor: palette.line },
      ]}
    >
      {!done && (
        <View
          style={[styles.fill, { width: `${100 * progress}%`, backgroundColor: palette.brandWash }]}
        />
      )}
      <View>
        <Icon name={done ? 'check-bold' : icon} size={18} colour={done ? colour : undefined} />
      </View>
      <Text variant="badge" style={{ color: colour }}>
        {label}
      </Text>
    </View>
  );
});

/** Memoised, so that a sample redraws the picture and no text. */
export const Figures = memo(function Figures({ readouts, directions }: MotionFigures) {
  const byAxis = readouts.length === AXIS_TONES.length;
  return (
    <>
      <View style={styles.chips}>
        {directions.map((direction) => (
          <DirectionChip key={direction.label} {...direction} />
        ))}
      </View>
      <Readouts
        readouts={
          byAxis
            ? readouts.map((readout, axis) => ({ ...readout, tone: AXIS_TONES[axis] }))
            : readouts
        }
      />
    </>
  );
});

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minWidth: '30%',
    padding: space.xs,
    borderWidth: stroke.quiet,
    borderRadius: radius.control,
  },
  fill: { position: 'absolute', top: 0, bottom: 0, left: 0 },
});
