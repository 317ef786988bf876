import { StyleSheet, View } from 'react-native';

import { fills } from '@/constants/palettes';
import { usePalette } from '@/hooks/use-palette';

import { Caption, Stage } from './stage';
import type { SurfaceProps } from './surface-props';
import { Token, TOKEN_SIZE } from './token';

const DASHES = [0, 1, 2, 3];

/** The wire lights a dash at a time as a connection holds, and then closes up. */
export function Link({ contact, partner, caption, held, flawed }: SurfaceProps<'link'>) {
  const palette = usePalette();
  const found = contact === 'found';
  const share = held ?? (found ? 1 : 0);
  const whole = found && share === 1 && !flawed;
  const lit = flawed ? fills.amber : palette.brand;

  return (
    <>
      <Stage>
        <View style={styles.row}>
          <Token icon="cellphone" lit ripple={contact === 'seeking' && TOKEN_SIZE * 1.5} />
          <View style={[styles.wire, !whole && styles.broken]}>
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
      </Stage>
      <Caption>{caption}</Caption>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wire: { width: 72, flexDirection: 'row' },
  broken: { gap: 6, paddingHorizontal: 6 },
  dash: { flex: 1, height: 6 },
});
