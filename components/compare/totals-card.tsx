import { StyleSheet, type TextStyle, useWindowDimensions, View } from 'react-native';

import { Coverage } from '@/components/score/coverage';
import { GradeBadge } from '@/components/score/grade-badge';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { space, stroke } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';
import { useStacked } from '@/hooks/use-stacked';
import { useTypeStyle } from '@/hooks/use-type-style';
import type { Comparison } from '@/lib/compare/compare-scans';
import { describeOverlap } from '@/lib/compare/wording';
import { nameOf, speakSummary } from '@/lib/history/wording';
import type { ScanSummary } from '@/lib/scan/summary';
import { formatDateTime } from '@/utils/format';

import { ChangeMark } from './change-mark';
import { NOTHING, SIDES } from './table';

/** The largest score, as a share of the screen's width, that leaves room for an arrow between two. */
const SCORE_SHARE = 0.15;

interface SideProps {
  title: string;
  summary: ScanSummary;
  scoreStyle: TextStyle;
}

function Side({ title, summary, scoreStyle }: SideProps) {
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
        <Text variant="smallStrong" centred style={styles.name}>
          {nameOf(summary)}
        </Text>
        <Text variant="small" tone="muted" centred>
          {formatDateTime(summary.startedAt)}
        </Text>
      </View>
    </View>
  );
}

export function TotalsCard({ comparison }: { comparison: Comparison }) {
  const { summaries, change, checks } = comparison;
  const palette = usePalette();
  const stacked = useStacked();
  const scoreStyle = useTypeStyle('score', useWindowDimensions().width * SCORE_SHARE);
  const levelWithScores = { top: useTypeStyle('label').lineHeight, height: scoreStyle.lineHeight };
  const overlap = describeOverlap(checks);

  return (
    <Card lead testID="compare-totals" style={styles.card}>
      <View style={stacked ? styles.stack : styles.row}>
        <Side title={SIDES[0]} summary={summaries[0]} scoreStyle={scoreStyle} />
        {change && (
          <View style={[styles.change, !stacked && [styles.between, levelWithScores]]}>
            <ChangeMark change={change} large />
          </View>
        )}
        <Side title={SIDES[1]} summary={summaries[1]} scoreStyle={scoreStyle} />
      </View>
      <View style={[styles.overlap, { borderColor: palette.line }]}>
        <Text variant="strong" centred>
          {overlap.title}
        </Text>
        <Text variant="small" tone="muted" centred>
          {overlap.detail}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  row: { flexDirection: 'row', gap: space.xl },
  stack: { gap: space.md },
  side: { alignItems: 'center' },
  half: { flex: 1 },
  words: { alignSelf: 'stretch', marginTop: space.xs },
  name: { marginTop: space.xs },
  change: { alignItems: 'center', justifyContent: 'center' },
  between: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  overlap: { borderTopWidth: stroke.quiet, paddingTop: space.sm },
});
