import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Target } from '@/components/ui/target';
import { Text } from '@/components/ui/text';
import { space, TOUCH_TARGET } from '@/constants/tokens';
import { CATEGORIES } from '@/data/categories';
import { usePalette } from '@/hooks/use-palette';
import { useStacked } from '@/hooks/use-stacked';
import { useTypeStyle } from '@/hooks/use-type-style';
import { tally } from '@/lib/availability/describe';
import type { Category } from '@/lib/model/check';
import type { CheckVerdict } from '@/lib/model/verdict';

const ICON_ROOM = 24 + space.md;
/** "Connectivity", the longest word in a title, is this many times as wide as its font size. */
const WIDEST_WORD = 8.9;

interface CategoryHeadProps {
  category: Category;
  verdicts: CheckVerdict[];
  selected: number;
  expanded: boolean;
  onPress(): void;
}

export function CategoryHead({
  category,
  verdicts,
  selected,
  expanded,
  onPress,
}: CategoryHeadProps) {
  const palette = usePalette();
  const stacked = useStacked();
  const { width } = useWindowDimensions();
  const room = width - 2 * (space.page + space.lg) - (stacked ? 1 : 2) * ICON_ROOM;
  const titleStyle = useTypeStyle('section', room / WIDEST_WORD);
  const { title, icon } = CATEGORIES[category];
  const { total, available, needingSetup, notReported, suspect } = tally(verdicts);

  const counts = [
    available === total ? `${total} available` : `${available} of ${total} available`,
    needingSetup > 0 && `${needingSetup} ${needingSetup === 1 ? 'needs' : 'need'} set-up`,
    selected > 0 && `${selected} selected`,
  ].filter(Boolean);
  const warnings = [
    notReported > 0 && `${notReported} not reported`,
    suspect > 0 && `${suspect} suspect`,
  ].filter(Boolean);
  const between = stacked ? '\n' : ' · ';

  return (
    <Target
      role="button"
      aria-label={[title, ...counts, ...warnings].join(', ')}
      aria-expanded={expanded}
      onPress={onPress}
      style={({ pressed }) => [styles.head, pressed && { backgroundColor: palette.brandWash }]}
    >
      {!stacked && <Icon name={icon} />}
      <View style={styles.words}>
        <Text style={titleStyle}>{title}</Text>
        <Text variant="small" tone="muted">
          {counts.join(between)}
        </Text>
        {warnings.length > 0 && (
          <Text variant="smallStrong" tone="warning">
            {warnings.join(between)}
          </Text>
        )}
      </View>
      <Icon name={expanded ? 'chevron-up' : 'chevron-down'} tone="ink" />
    </Target>
  );
}

const styles = StyleSheet.create({
  head: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
  },
  words: { flex: 1 },
});
