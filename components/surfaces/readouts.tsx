import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { Tone } from '@/constants/palettes';
import { space } from '@/constants/tokens';
import { useStacked } from '@/hooks/use-stacked';
import type { Readout } from '@/lib/trials/readout';
import { isSameData } from '@/utils/same-data';

export const isNumeric = ({ figure }: Readout) => !/[a-z]/i.test(figure);

type Toned = Readout & { tone?: Tone };

/** Narrower than this, three large figures do not fit side by side. */
const NARROW_BELOW = 365;

function FigureText({ readout, small }: { readout: Toned; small?: boolean }) {
  return (
    <View accessible style={styles.figure}>
      <Text variant="label" tone={readout.tone ?? 'muted'} centred>
        {readout.label}
      </Text>
      <Text variant={isNumeric(readout) && !small ? 'reading' : 'strong'} centred>
        {readout.figure}
        {readout.unit !== '' && <Text variant="smallStrong">{`\u00A0${readout.unit}`}</Text>}
      </Text>
    </View>
  );
}

/** Text is the dearest part of a surface, so it is redrawn only when its words change. */
export const Figure = memo(FigureText, isSameData);

export function Readouts({ readouts }: { readouts: Toned[] }) {
  const stacked = useStacked();
  const { width } = useWindowDimensions();
  const small = !stacked && width < NARROW_BELOW && readouts.length === 3;
  if (readouts.length === 0) return null;

  return (
    <View style={stacked ? styles.stack : styles.row}>
      {readouts.map((readout) => (
        <View key={readout.label} style={[!stacked && styles.column, small && styles.third]}>
          <Figure readout={readout} small={small} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm },
  stack: { gap: space.sm },
  column: { flexGrow: 1, flexBasis: 96 },
  third: { flexBasis: 'auto', minWidth: '33%' },
  figure: { gap: 2 },
});
