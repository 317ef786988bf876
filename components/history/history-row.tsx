import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { UserText } from '@/components/report/user-text';
import { Coverage } from '@/components/score/coverage';
import { GradeBadge } from '@/components/score/grade-badge';
import { HeadlineLine } from '@/components/score/headline';
import { Card } from '@/components/ui/card';
import { ChoiceRow } from '@/components/ui/choice-row';
import { Target } from '@/components/ui/target';
import { Text } from '@/components/ui/text';
import { radius, space, stroke } from '@/constants/tokens';
import { useHistory } from '@/hooks/use-history';
import { usePalette } from '@/hooks/use-palette';
import { useStacked } from '@/hooks/use-stacked';
import { nameOf, speakName, speakSummary } from '@/lib/history/wording';
import type { ScanSummary } from '@/lib/scan/summary';
import { formatDateTime } from '@/utils/format';

import { SwipeToDelete } from './swipe-to-delete';

/** A screen reader cannot swipe, so it gets this among the row's actions. */
const SPOKEN_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface ScanCardProps {
  summary: ScanSummary;
  swiping: boolean;
  onDelete(): void;
}

function ScanCard({ summary, swiping, onDelete }: ScanCardProps) {
  const { id, score } = summary;
  const navigation = useNavigation();
  const palette = usePalette();
  const stacked = useStacked();
  const selected = useHistory((state) => state.selected.includes(id));
  const toggleSelected = useHistory((state) => state.toggleSelected);
  const figure = score !== null && <Text variant="reading">{score}</Text>;

  return (
    <Card testID="history-row" lead={selected} style={[styles.card, !selected && styles.quiet]}>
      <ChoiceRow
        label={`Select ${speakName(summary)}`}
        checked={selected}
        onPress={() => !swiping && toggleSelected(id)}
        style={styles.choice}
      />
      <Target
        role="button"
        disabled={swiping}
        aria-label={speakSummary(summary)}
        accessibilityActions={SPOKEN_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' && onDelete()
        }
        onPress={() => navigation.navigate('ScanDetail', { scanId: id })}
        style={({ pressed }) => [styles.body, pressed && { backgroundColor: palette.brandWash }]}
      >
        <View style={styles.line}>
          <UserText variant="strong" style={styles.name}>
            {nameOf(summary)}
          </UserText>
          {!stacked && figure}
        </View>
        <View style={[styles.line, styles.wrapping]}>
          <Text variant="small" tone="muted" style={stacked && styles.wholeLine}>
            {formatDateTime(summary.startedAt)}
          </Text>
          {stacked && figure}
          <GradeBadge grade={summary.grade} />
        </View>
        <HeadlineLine headline={summary.headline} />
        <Coverage summary={summary} narrow={stacked} />
      </Target>
    </Card>
  );
}

export function HistoryRow({ summary }: { summary: ScanSummary }) {
  const remove = useHistory((state) => state.remove);
  const onDelete = () => remove(summary.id);

  return (
    <SwipeToDelete onDelete={onDelete}>
      {(swiping) => <ScanCard summary={summary} swiping={swiping} onDelete={onDelete} />}
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 0 },
  // Makes up for the thinner outline, so that selecting a row moves nothing.
  quiet: { padding: stroke.lead - stroke.quiet },
  choice: { justifyContent: 'center', borderRadius: radius.control },
  body: {
    flex: 1,
    paddingTop: space.xs,
    paddingBottom: space.sm,
    paddingRight: space.md,
    borderRadius: radius.control,
  },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: space.sm },
  wrapping: { flexWrap: 'wrap', justifyContent: 'space-between', marginBottom: 2 },
  name: { flex: 1, minWidth: 0, alignSelf: 'flex-end', textAlign: 'left' },
  wholeLine: { width: '100%' },
});
