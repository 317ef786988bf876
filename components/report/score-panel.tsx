import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { GradeBadge } from '@/components/score/grade-badge';
import { HeadlineBand } from '@/components/score/headline';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/tokens';
import { NOT_ENOUGH_TESTS } from '@/constants/wording';
import { HEADLINES } from '@/data/headlines';
import { useCountUp } from '@/hooks/use-count-up';
import { useStacked } from '@/hooks/use-stacked';
import type { Report } from '@/lib/report/report';

/** With less room than this beside the score, the grade goes under it. */
const VERDICT_WIDTH = 110;

/** The final figure is there from the start, to hold its room and to be read out. */
function CountingScore({ score }: { score: number }) {
  const shown = useCountUp(score);
  const counting = shown !== score;
  return (
    <View>
      <Text variant="score" testID="score" style={counting && styles.unseen}>
        {score}
      </Text>
      {counting && (
        <Text variant="score" aria-hidden style={styles.counter}>
          {shown}
        </Text>
      )}
    </View>
  );
}

export function ScorePanel({ report }: { report: Report }) {
  const { headline, score, grade, coverage, lists } = report;
  const { fontScale } = useWindowDimensions();
  const stacked = useStacked() || score === null;
  return (
    <Card lead testID="score-panel" style={styles.card}>
      <HeadlineBand testID="headline" {...HEADLINES[headline.kind]} detail={headline.detail} />
      <View style={[styles.body, stacked ? styles.stack : styles.row]}>
        {score === null ? (
          <>
            <Text variant="reading">{NOT_ENOUGH_TESTS}</Text>
            <Text tone="muted">A score needs at least one check passed or failed.</Text>
          </>
        ) : (
          <CountingScore score={score} />
        )}
        <View
          style={[
            styles.verdict,
            !stacked && { flexGrow: 1, flexBasis: VERDICT_WIDTH * fontScale },
          ]}
        >
          {grade !== null && <GradeBadge grade={grade} />}
          <View style={styles.coverage}>
            <Text variant="strong" tone={lists.failed.length > 0 ? 'fail' : 'ink'}>
              {coverage.failed}
            </Text>
            <Text variant="small" tone="muted">
              {coverage.extent}
            </Text>
          </View>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  body: { padding: space.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.lg },
  stack: { alignItems: 'flex-start', gap: space.xs },
  verdict: { maxWidth: '100%', alignItems: 'flex-start', gap: space.sm },
  coverage: { alignSelf: 'stretch' },
  unseen: { color: 'transparent' },
  counter: { position: 'absolute', right: 0 },
});
