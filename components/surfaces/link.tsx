import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/use-palette';

import { Caption, Stage } from './stage';
import type { SurfaceProps } from './surface-props';
import { Token, TOKEN_SIZE } from './token';

const DASHES = [0, 1, 2, 3];

export function Link({ contact, partner, caption }: SurfaceProps<'link'>) {
  const palette = usePalette();
  const found = contact === 'found';

  return (
    <>
      <Stage>
        <View style={styles.row}>
          <Token icon="cellphone" lit ripple={contact === 'seeking' && TOKEN_SIZE * 1.5} />
          <View style={[styles.wire, !found && styles.broken]}>
            {DASHES.map((dash) => (
              <View
                key={dash}
                style={[styles.dash, { backgroundColor: found ? palette.brand : palette.line }]}
              />
            ))}
          </View>
          <Token icon={partner} lit={found} />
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
