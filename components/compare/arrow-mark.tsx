import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useTypeStyle } from '@/hooks/use-type-style';
import { hasMoved, type Trend } from '@/lib/compare/compare-parts';
import type { Arrow } from '@/lib/compare/compare-scans';
import { speakArrow } from '@/lib/compare/wording';

const LOOKS = {
  up: { name: 'arrow-up-bold', tone: 'pass' },
  down: { name: 'arrow-down-bold', tone: 'fail' },
  level: { name: 'arrow-right-bold', tone: 'muted' },
  mixed: { name: 'swap-vertical-bold', tone: 'warning' },
} as const;

export function ArrowMark({ arrow, large }: { arrow: Arrow; large?: boolean }) {
  const { way, points } = arrow;
  const { fontSize } = useTypeStyle(large ? 'reading' : 'section');

  return (
    <View
      accessible
      role="img"
      aria-label={speakArrow(arrow)}
      style={[styles.mark, !large && styles.inline]}
    >
      {points !== 0 && <Icon {...LOOKS[way]} size={fontSize} />}
      {points !== null && (
        <Text variant={large ? 'section' : 'smallStrong'} tone={LOOKS[way].tone}>
          {points || '='}
        </Text>
      )}
    </View>
  );
}

/** Only a part that changed has one. */
export function TrendMark({ trend }: { trend?: Trend }) {
  const { fontSize } = useTypeStyle('section');
  if (!hasMoved(trend)) return null;
  return <Icon {...LOOKS[trend === 'worse' ? 'down' : 'up']} size={fontSize} />;
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center' },
  inline: { flexDirection: 'row' },
});
