import type { ReactNode } from 'react';

import { Section } from '@/components/ui/section';
import { LIST_IDS } from '@/lib/report/lists';

import { BeyondAnyApp } from './beyond-any-app';
import { CategoryBar } from './category-bar';
import { EntryList, type EntryListProps } from './entry-list';
import { ScorePanel } from './score-panel';

interface ReportBodyProps extends Pick<EntryListProps, 'report' | 'onOpen' | 'underEntry'> {
  underScore: ReactNode;
  besideUntested?: ReactNode;
  underLists: ReactNode;
}

/** What Result and Scan detail both show of a concluded scan. */
export function ReportBody({
  report,
  onOpen,
  underEntry,
  underScore,
  besideUntested,
  underLists,
}: ReportBodyProps) {
  return (
    <>
      <ScorePanel report={report} />
      {underScore}
      {LIST_IDS.map((list) => (
        <EntryList
          key={list}
          report={report}
          list={list}
          onOpen={onOpen}
          underEntry={underEntry}
          action={list === 'untested' && besideUntested}
        />
      ))}
      {underLists}
      <Section title="By category">
        {report.categories.map((category) => (
          <CategoryBar key={category.id} category={category} />
        ))}
      </Section>
      <BeyondAnyApp beyond={report.beyond} />
    </>
  );
}
