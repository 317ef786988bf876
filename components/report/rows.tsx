import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { IconName } from '@/constants/icons';
import { fills, type Tone } from '@/constants/palettes';
import { space, stroke } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';
import { useStacked } from '@/hooks/use-stacked';
import { type CheckLine, STATUSES } from '@/lib/report/check-line';
import type { Failure } from '@/lib/report/report';
import type { Warning } from '@/lib/report/warnings';

import { Quote } from './quote';

interface RowProps {
  mark: { icon: IconName; tone: Tone };
  title: string;
  /** Beside the title, or under it when text is large. */
  tag?: ReactNode;
  facts: string[];
  note?: string | null;
  remark: string | null;
  testID: string;
}

function Row({ mark, title, tag, facts, note = null, remark, testID }: RowProps) {
  const palette = usePalette();
  const stacked = useStacked();

  return (
    <View accessible testID={testID} style={[styles.row, { borderColor: palette.line }]}>
      {!stacked && <Icon name={mark.icon} tone={mark.tone} />}
      <View style={styles.words}>
        <View style={stacked ? styles.stackedHead : styles.head}>
          <Text variant="strong" style={styles.title}>
            {title}
          </Text>
          {tag}
        </View>
        {facts.map((fact) => (
          <Text key={fact} variant="small">
            {fact}
          </Text>
        ))}
        {remark !== null && (
          <Text variant="small" tone="muted">
            {remark}
          </Text>
        )}
        {note !== null && <Quote tag="Note" text={note} />}
      </View>
    </View>
  );
}

export function FailureRow({ failure }: { failure: Failure }) {
  const { check, isKeyPart, readings, note, nextStep } = failure;
  return (
    <Row
      testID={`failed-${check.id}`}
      mark={STATUSES.fail}
      title={check.title}
      tag={isKeyPart && <Badge label="Key part" fill={fills.red} />}
      facts={readings}
      remark={nextStep}
      note={note}
    />
  );
}

export function WarningRow({ warning: { id, title, names, meaning } }: { warning: Warning }) {
  return (
    <Row
      testID={`warning-${id}`}
      mark={{ icon: 'alert', tone: 'warning' }}
      title={title}
      facts={[names.join(', ')]}
      remark={meaning}
    />
  );
}

export function OutcomeRow({
  line: { check, status, readings, basis, note },
}: {
  line: CheckLine;
}) {
  const outcome = STATUSES[status];
  return (
    <Row
      testID={`outcome-${check.id}`}
      mark={outcome}
      title={check.title}
      tag={
        <Text variant="smallStrong" tone={outcome.tone}>
          {outcome.title}
        </Text>
      }
      facts={readings}
      remark={basis}
      note={note}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md, paddingTop: space.sm, borderTopWidth: stroke.quiet },
  words: { flex: 1, gap: 2 },
  head: {
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  stackedHead: { alignItems: 'flex-start', gap: space.xs },
  title: { flexShrink: 1 },
});
