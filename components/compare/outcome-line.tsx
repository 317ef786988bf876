import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/tokens';
import { useTypeStyle } from '@/hooks/use-type-style';
import type { Side, Trend } from '@/lib/compare/compare-parts';
import { mapPair, type Pair } from '@/lib/compare/pair';

import { TrendMark } from './arrow-mark';
import { Columns, NOTHING, speakPair } from './table';

const WORDS = { pass: 'Pass', fail: 'Fail' };

function speakSide({ outcome, standing }: Side) {
  const word = outcome ? WORDS[outcome] : standing === 'absent' ? 'unavailable' : 'not tested';
  return standing === 'flawed' ? `${word} with signs of a fault` : word;
}

export const speakOutcomes = (title: string, sides: Pair<Side>) =>
  speakPair(title, mapPair(sides, speakSide));

interface OutcomeLineProps {
  title: string;
  sides: Pair<Side>;
  trend?: Trend;
  /** For a part under its check. */
  minor?: boolean;
}

export function OutcomeLine({ title, sides, trend, minor }: OutcomeLineProps) {
  const { fontSize } = useTypeStyle('section');
  const values = mapPair(sides, ({ outcome, standing }) => (
    <View style={styles.cell}>
      {standing === 'flawed' && <Icon name="alert" tone="warning" size={fontSize} />}
      <Text variant={minor ? 'small' : 'strong'} tone={outcome ?? 'muted'}>
        {outcome ? WORDS[outcome] : NOTHING}
      </Text>
    </View>
  ));

  return <Columns title={title} minor={minor} values={values} mark={<TrendMark trend={trend} />} />;
}

const styles = StyleSheet.create({
  cell: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xs },
});
