import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { space, stroke } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';
import { useStacked } from '@/hooks/use-stacked';
import { type CheckLine, STATUSES } from '@/lib/report/check-line';

import { Quote } from './quote';

interface CheckRowProps {
  line: CheckLine;
  /** Beside the title, or under it when text is large. */
  tag: ReactNode;
  remark: string | null;
  testID: string;
}

/** One check with its readings and the user's note, read out as a whole. */
export function CheckRow({ line, tag, remark, testID }: CheckRowProps) {
  const palette = usePalette();
  const stacked = useStacked();
  const { icon, tone } = STATUSES[line.status];

  return (
    <View accessible testID={testID} style={[styles.row, { borderColor: palette.line }]}>
      {!stacked && <Icon name={icon} tone={tone} />}
      <View style={styles.words}>
        <View style={stacked ? styles.stackedHead : styles.head}>
          <Text variant="strong" style={styles.title}>
            {line.check.title}
          </Text>
          {tag}
        </View>
        {line.readings.map((reading) => (
          <Text key={reading} variant="small">
            {reading}
          </Text>
        ))}
        {remark !== null && (
          <Text variant="small" tone="muted">
            {remark}
          </Text>
        )}
        {line.note !== null && <Quote tag="Note" text={line.note} />}
      </View>
    </View>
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
