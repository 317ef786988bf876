import { StyleSheet, type TextStyle, useWindowDimensions, View } from 'react-native';

import { UserText } from '@/components/report/user-text';
import { Coverage } from '@/components/score/coverage';
import { GradeBadge } from '@/components/score/grade-badge';
import { HeadlineBand } from '@/components/score/headline';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { fills } from '@/constants/palettes';
import { space } from '@/constants/tokens';
import { useStacked } from '@/hooks/use-stacked';
import { useTypeStyle } from '@/hooks/use-type-style';
import type { Comparison } from '@/lib/compare/compare-scans';
import { describeArrows, leadOf } from '@/lib/compare/wording';
import { nameOf, speakSummary } from '@/lib/history/wording';
import type { ScanSummary } from '@/lib/scan/summary';
import { formatDateTime } from '@/utils/format';

import { ArrowMark } from './arrow-mark';
import { NOTHING, SIDES } from './table';

/** The largest score, as a share of the screen's width, that leaves room for an arrow between two. */
const SCORE_SHARE = 0.15;

const BANDS = {
  worse: { icon: 'arrow-down-bold-box', fill: fills.red },
  better: { icon: 'arrow-up-bold-box', fill: fills.green },
  unsettled: { icon: 'alert', fill: fills.amber },
  same: { icon: 'equal-box', fill: fills.grey },
  apart: { icon: 'help-box', fill: fills.grey },
} as const;

interface TotalProps {
  title: string;
  summary: ScanSummary;
  scoreStyle: TextStyle;
}

function Total({ title, summary, scoreStyle }: TotalProps) {
  const stacked = useStacked();
  return (
    <View
      accessible
      role="group"
      aria-label={`${title}: ${speakSummary(summary)}`}
      style={[styles.side, !stacked && styles.half]}
    >
      <Text variant="label" tone="muted">
        {title}
      </Text>
      <Text tone={summary.score === null ? 'muted' : 'ink'} style={scoreStyle}>
        {summary.score ?? NOTHING}
      </Text>
      <GradeBadge grade={summary.grade} />
      <View style={styles.words}>
        <Coverage summary={summary} centred narrow />
        <UserText variant="smallStrong" centred style={styles.name}>
          {nameOf(summary)}
        </UserText>
        <Text variant="small" tone="muted" centred>
          {formatDateTime(summary.startedAt)}
        </Text>
      </View>
    </View>
  );
}

export function TotalsCard({ comparison }: { comparison: Comparison }) {
  const { summaries, arrow } = comparison;
  const stacked = useStacked();
  const scoreStyle = useTypeStyle('score', useWindowDimensions().width * SCORE_SHARE);
  const levelWithScores = { top: useTypeStyle('label').lineHeight, height: scoreStyle.lineHeight };
  const { kind, ...lead } = leadOf(comparison);

  return (
    <Card lead testID="compare-totals" style={styles.card}>
      <HeadlineBand testID="compare-lead" {...BANDS[kind]} {...lead} />
      <View style={styles.body}>
        <View style={stacked ? styles.stack : styles.row}>
          <Total title={SIDES[0]} summary={summaries[0]} scoreStyle={scoreStyle} />
          {arrow && (
            <View style={[styles.arrow, !stacked && [styles.between, levelWithScores]]}>
              <ArrowMark arrow={arrow} large />
            </View>
          )}
          <Total title={SIDES[1]} summary={summaries[1]} scoreStyle={scoreStyle} />
        </View>
        <Text variant="small" tone="muted" centred>
          {describeArrows(comparison)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  body: { gap: space.sm, padding: space.md },
  row: { flexDirection: 'row', gap: space.xl },
  stack: { gap: space.md },
  side: { alignItems: 'center' },
  half: { flex: 1 },
  words: { flexGrow: 1, alignSelf: 'stretch', marginTop: space.xs },
  name: { marginTop: 'auto', paddingTop: space.xs },
  arrow: { alignItems: 'center', justifyContent: 'center' },
  between: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
});
