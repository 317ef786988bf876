import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useFilling } from '@/components/ui/bar';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/tokens';
import { type Segment, SEGMENTS } from '@/data/segments';
import { useStacked } from '@/hooks/use-stacked';
import type { CategoryReport } from '@/lib/report/report';

import { Segments } from './segments';

const TITLE_WIDTH = 100;
const FIGURE_WIDTH = 38;

/** "4 passed", "2 not tested" */
const tally = (segments: Segment[]) =>
  [...new Set(segments)].map(
    (kind) => `${segments.filter((each) => each === kind).length} ${SEGMENTS[kind].title}`,
  );

export function CategoryBar({ category }: { category: CategoryReport }) {
  const { id, icon, shortTitle, tested, bar } = category;
  const { fontScale } = useWindowDimensions();
  const stacked = useStacked();
  const filled = useFilling(1);
  const growing = useAnimatedStyle(() => ({ transform: [{ scaleX: filled.get() }] }));
  const spoken = bar ? [`score ${bar.figure}`, ...tally(bar.segments)] : [tested];

  return (
    <View
      accessible
      role="group"
      aria-label={[shortTitle, ...spoken].join(', ')}
      testID={`category-${id}`}
      style={!stacked && styles.row}
    >
      <View style={styles.row}>
        {!stacked && <Icon name={icon} size={22} />}
        <View style={!stacked && { minWidth: TITLE_WIDTH * fontScale }}>
          <Text variant="strong">{shortTitle}</Text>
          <Text variant="small" tone="muted">
            {tested}
          </Text>
        </View>
      </View>
      {bar && (
        <View style={[styles.row, !stacked && styles.fill]}>
          <Animated.View style={[styles.fill, styles.fromLeft, growing]}>
            <Segments segments={bar.segments} scale={stacked ? 1.4 : 1} />
          </Animated.View>
          <Text variant="section" style={[styles.figure, { minWidth: FIGURE_WIDTH * fontScale }]}>
            {bar.figure}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
  fromLeft: { transformOrigin: 'left' },
  figure: { textAlign: 'right' },
});
