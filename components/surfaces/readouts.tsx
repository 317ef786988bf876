import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { Tone } from '@/constants/palettes';
import { space } from '@/constants/tokens';
import { useStacked } from '@/hooks/use-stacked';
import type { Vector } from '@/lib/model/hardware';
import type { Readout } from '@/lib/trials/readout';
import { formatNumber } from '@/utils/format';

export const isNumeric = ({ figure }: Readout) => !/[a-z]/i.test(figure);

export const AXES = [
  { axis: 'x', tone: 'brand', dashes: undefined },
  { axis: 'y', tone: 'warning', dashes: '8 5' },
  { axis: 'z', tone: 'ink', dashes: '2 5' },
] as const;

export const axisReadouts = (vector: Vector | null | undefined, unit: string) =>
  AXES.map(({ axis, tone }) => ({
    label: `${axis} · ${unit}`,
    figure: vector ? formatNumber(vector[axis], 2) : '–',
    unit: '',
    tone,
  }));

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
