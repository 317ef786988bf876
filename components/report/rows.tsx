import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Target } from '@/components/ui/target';
import { Text, type TextProps } from '@/components/ui/text';
import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/palettes';
import { space, stroke, TOUCH_TARGET } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';
import { useStacked } from '@/hooks/use-stacked';
import { type CheckLine, STATUSES } from '@/lib/report/check-line';
import type { Entry, ListId } from '@/lib/report/lists';

import { Quote } from './quote';

interface Mark {
  icon: IconName;
  tone: Tone;
}

const MARKS: Partial<Record<ListId, Mark>> = {
  failed: STATUSES.fail,
  flawed: { icon: 'alert', tone: 'warning' },
  disowned: { icon: 'account-voice', tone: 'ink' },
};

interface RowProps {
  /** A row without one is a quiet one. */
  mark?: Mark;
  title: string;
  /** Beside the title, or under it where there is no room. */
  tag?: ReactNode;
  onPress?(): void;
  testID: string;
  children: ReactNode;
}

function Row({ mark, title, tag, onPress, testID, children }: RowProps) {
  const palette = usePalette();
  const stacked = useStacked();
  const style = [styles.row, !mark && styles.quiet, { borderColor: palette.line }];
  const icon = mark && <Icon name={mark.icon} tone={mark.tone} />;
  const chevron = onPress && <Icon name="chevron-right" tone="muted" />;

  const content = (
    <>
      {!stacked && icon}
      <View style={styles.words}>
        <View style={[styles.head, mark && styles.besideIcon, stacked && styles.tight]}>
          <Text
            variant={mark ? 'strong' : 'smallStrong'}
            style={stacked ? styles.wideTitle : styles.title}
          >
            {title}
          </Text>
          {stacked ? icon : tag}
          {stacked && chevron}
        </View>
        {stacked && <View style={styles.under}>{tag}</View>}
        {children}
      </View>
      {!stacked && chevron}
    </>
  );

  return onPress ? (
    <Target
      role="button"
      testID={testID}
      onPress={onPress}
      style={({ pressed }) => [style, pressed && { backgroundColor: palette.brandWash }]}
    >
      {content}
    </Target>
  ) : (
    <View accessible testID={testID} style={style}>
      {content}
    </View>
  );
}

/** Each line that has any words. */
function Lines({ lines, ...rest }: TextProps & { lines: (string | null)[] }) {
  return lines.filter(Boolean).map((line, index) => (
    <Text key={index} variant="small" {...rest}>
      {line}
    </Text>
  ));
}

export function EntryRow({
  list,
  entry,
  onPress,
}: {
  list: ListId;
  entry: Entry;
  onPress?(): void;
}) {
  const { id, title, badge, evidence, advice, notes } = entry;
  return (
    <Row
      testID={`${list}-${id}`}
      mark={MARKS[list]}
      title={title}
      tag={badge && <Badge small {...badge} />}
      onPress={onPress}
    >
      <Lines lines={[evidence]} tone={list === 'untested' ? 'muted' : 'ink'} />
      <Lines lines={[advice]} tone="muted" />
      {notes.map((note) => (
        <Quote key={note.tag} {...note} />
      ))}
    </Row>
  );
}

export function OutcomeRow({ line }: { line: CheckLine }) {
  const { check, status, flaws, readings, parts, basis, note } = line;
  const outcome = STATUSES[status];
  const stacked = useStacked();
  return (
    <Row
      testID={`outcome-${check.id}`}
      mark={flaws.length > 0 && status !== 'fail' ? MARKS.flawed : outcome}
      title={check.title}
      tag={
        <Text variant="smallStrong" tone={outcome.tone} style={!stacked && styles.status}>
          {outcome.title}
        </Text>
      }
    >
      <Lines lines={flaws} variant="smallStrong" tone={status === 'fail' ? 'fail' : 'warning'} />
      <Lines lines={[...readings, ...parts]} />
      <Lines lines={[basis]} tone="muted" />
      {note !== null && <Quote tag="Note" text={note} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    gap: space.sm,
    paddingVertical: space.sm,
    borderTopWidth: stroke.quiet,
  },
  quiet: { alignItems: 'center', paddingVertical: space.xs },
  words: { flex: 1, gap: 2 },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  besideIcon: { minHeight: 24 },
  tight: { columnGap: 0 },
  title: { flexShrink: 1 },
  wideTitle: { flex: 1, minWidth: 0 },
  under: { alignItems: 'flex-start' },
  status: { marginLeft: 'auto' },
});
