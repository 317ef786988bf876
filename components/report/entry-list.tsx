import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { space, stroke } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';
import { type Entry, LIST_TITLES, type ListId, runOn } from '@/lib/report/lists';
import type { Report } from '@/lib/report/report';

import { EntryRow } from './rows';

function LeftOut({ strong, plain }: { strong: string; plain: string }) {
  const palette = usePalette();
  return (
    <View testID="left-out" style={[styles.leftOut, { borderColor: palette.line }]}>
      <Text variant="small" tone="muted">
        <Text variant="smallStrong">{strong}</Text>
        {plain}
      </Text>
    </View>
  );
}

export interface EntryListProps {
  report: Report;
  list: ListId;
  /** Given while a row may still open its check. */
  onOpen?(entry: Entry, list: ListId): void;
  underEntry?(entry: Entry): ReactNode;
  /** Beside the heading, so that a long list cannot push it out of sight. */
  action?: ReactNode;
}

export function EntryList({ report, list, onOpen, underEntry, action }: EntryListProps) {
  const entries = report.lists[list];
  const leftOut = list === 'untested' && runOn(report.leftOut);
  if (entries.length === 0 && !leftOut) return null;
  const names = leftOut && <LeftOut {...leftOut} />;
  const namesKeyParts = report.leftOut.key.length > 0;

  // What the user disowned is opened to take that back. What the phone lacks has nothing to open.
  const opener = (entry: Entry) =>
    onOpen && (list === 'disowned' || entry.checkIds.length > 0)
      ? () => onOpen(entry, list)
      : undefined;

  return (
    <View style={styles.list}>
      <View style={styles.head}>
        <View style={styles.title}>
          <Section title={LIST_TITLES[list]}>{null}</Section>
        </View>
        {action}
      </View>
      {namesKeyParts && names}
      {entries.map((entry) => (
        <Fragment key={entry.id}>
          <EntryRow list={list} entry={entry} onPress={opener(entry)} />
          {underEntry?.(entry)}
        </Fragment>
      ))}
      {!namesKeyParts && names}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginBottom: -space.sm },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  title: { flexShrink: 1, marginBottom: space.sm },
  leftOut: { paddingVertical: space.sm, borderTopWidth: stroke.quiet },
});
