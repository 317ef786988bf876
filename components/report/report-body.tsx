import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { space, stroke } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';
import { type Entry, LIST_IDS, LIST_TITLES, type ListId, runOn } from '@/lib/report/lists';
import type { Report } from '@/lib/report/report';

import { BeyondAnyApp } from './beyond-any-app';
import { CategoryBar } from './category-bar';
import { EntryRow } from './rows';
import { ScorePanel } from './score-panel';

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

interface ReportBodyProps {
  report: Report;
  /** Given while a row may still open its check. */
  onOpen?(entry: Entry, list: ListId): void;
  underScore: ReactNode;
  underLists: ReactNode;
}

/** What Result and Scan detail both show of a concluded scan. */
export function ReportBody({ report, onOpen, underScore, underLists }: ReportBodyProps) {
  const { lists, categories, beyond } = report;

  return (
    <>
      <ScorePanel report={report} />
      {underScore}
      {LIST_IDS.map((list) => {
        const leftOut = list === 'untested' && runOn(report.leftOut);
        if (lists[list].length === 0 && !leftOut) return null;
        return (
          <Section key={list} title={LIST_TITLES[list]}>
            <View style={styles.rows}>
              {leftOut && <LeftOut {...leftOut} />}
              {lists[list].map((entry) => (
                <EntryRow
                  key={entry.id}
                  list={list}
                  entry={entry}
                  onPress={
                    onOpen && (list !== 'untested' || entry.checkIds.length > 0)
                      ? () => onOpen(entry, list)
                      : undefined
                  }
                />
              ))}
            </View>
          </Section>
        );
      })}
      {underLists}
      <Section title="By category">
        {categories.map((category) => (
          <CategoryBar key={category.id} category={category} />
        ))}
      </Section>
      <BeyondAnyApp beyond={beyond} />
    </>
  );
}

const styles = StyleSheet.create({
  rows: { marginBottom: -space.sm },
  leftOut: { paddingVertical: space.sm, borderTopWidth: stroke.quiet },
});
