import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Bar } from '@/components/ui/bar';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/tokens';
import { useStacked } from '@/hooks/use-stacked';
import { type CategoryReport, NOT_TESTED } from '@/lib/report/report';

const TITLE_WIDTH = 104;
const FIGURE_WIDTH = 40;

export function CategoryBar({
  category: { id, icon, shortTitle, bar },
}: {
  category: CategoryReport;
}) {
  const { fontScale } = useWindowDimensions();
  const stacked = useStacked();

  return (
    <View accessible testID={`category-${id}`} style={!stacked && styles.row}>
      <View style={styles.row}>
        <Icon name={icon} size={22} />
        <Text variant="strong" style={!stacked && { minWidth: TITLE_WIDTH * fontScale }}>
          {shortTitle}
        </Text>
      </View>
      {bar ? (
        <View style={[styles.row, !stacked && styles.fill]}>
          <Bar share={bar.score / 100} colour={bar.fill} style={styles.fill} />
          <Text variant="section" style={[styles.figure, { minWidth: FIGURE_WIDTH * fontScale }]}>
            {bar.score}
          </Text>
        </View>
      ) : (
        <Text variant="small" tone="muted">
          {NOT_TESTED}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 24, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
  figure: { textAlign: 'right' },
});
