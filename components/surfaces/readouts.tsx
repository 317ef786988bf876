import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { Tone } from '@/constants/palettes';
import { space } from '@/constants/tokens';
import { useStacked } from '@/hooks/use-stacked';
import type { Readout } from '@/lib/trials/readout';

export const isNumeric = ({ figure }: Readout) => !/[a-z]/i.test(figure);

export function Figure({ readout }: { readout: Readout & { tone?: Tone } }) {
  return (
    <View accessible style={styles.figure}>
      <Text variant="label" tone={readout.tone ?? 'muted'} centred>
        {readout.label}
      </Text>
      <Text variant={isNumeric(readout) ? 'reading' : 'strong'} centred>
        {readout.figure}
        {readout.unit !== '' && <Text variant="smallStrong">{`\u00A0${readout.unit}`}</Text>}
      </Text>
    </View>
  );
}

export function Readouts({ readouts }: { readouts: (Readout & { tone?: Tone })[] }) {
  const stacked = useStacked();
  if (readouts.length === 0) return null;

  return (
    <View style={stacked ? styles.stack : styles.row}>
      {readouts.map((readout) => (
        <View key={readout.label} style={!stacked && styles.column}>
          <Figure readout={readout} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm },
  stack: { gap: space.sm },
  column: { flexGrow: 1, flexBasis: 96 },
  figure: { gap: 2 },
});
