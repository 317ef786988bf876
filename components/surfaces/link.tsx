import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { fills } from '@/constants/palettes';
import { usePalette } from '@/hooks/use-palette';

import { Caption, LEAST_HEIGHT } from './stage';
import type { SurfaceProps } from './surface-props';
import { Token, TOKEN_SIZE } from './token';

const DASHES = [0, 1, 2, 3];
/** With room for the ripple. A stage is much taller, and would shrink it needlessly. */
const SIZE = { width: 256, height: 104 };

/** The wire lights a dash at a time as a connection holds, and then closes up. */
export function Link({ contact, partner, caption, held, flawed }: SurfaceProps<'link'>) {
  const palette = usePalette();
  const [scale, setScale] = useState(1);
  const found = contact === 'found';
  const share = held ?? (found ? 1 : 0);
  const whole = found && share === 1 && !flawed;
  const lit = flawed ? fills.amber : palette.brand;

  return (
    <>
      <View
        aria-hidden
        style={styles.room}
        onLayout={({ nativeEvent: { layout } }) =>
          setScale(Math.min(layout.width / SIZE.width, layout.height / SIZE.height))
        }
      >
        <View style={[styles.row, { transform: [{ scale }] }]}>
          <Token icon="cellphone" lit ripple={contact === 'seeking' && TOKEN_SIZE * 1.5} />
          <View style={[styles.wire, whole ? { backgroundColor: lit } : styles.broken]}>
            {DASHES.map((dash) => (
              <View
                key={dash}
                style={[
                  styles.dash,
                  { backgroundColor: dash < share * DASHES.length ? lit : palette.line },
                ]}
              />
            ))}
          </View>
          <Token icon={partner} lit={found} flawed={flawed} />
        </View>
      </View>
      <Caption>{caption}</Caption>
    </>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, minHeight: LEAST_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center' },
  wire: { width: 72, flexDirection: 'row' },
  broken: { gap: 6, paddingHorizontal: 6 },
  dash: { flex: 1, height: 6 },
});
