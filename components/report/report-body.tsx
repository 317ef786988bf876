import { Section } from '@/components/ui/section';
import type { Scan } from '@/lib/model/scan';
import { buildReport } from '@/lib/report/report';

import { CategoryBar } from './category-bar';
import { FailureRow, WarningRow } from './rows';
import { ScorePanel } from './score-panel';

/** What Result and Scan detail both show of a concluded scan. */
export function ReportBody({ scan }: { scan: Scan }) {
  const report = buildReport(scan);
  const { failures, warnings, categories } = report;

  return (
    <>
      <ScorePanel report={report} />
      {failures.length > 0 && (
        <Section title="Failed checks">
          {failures.map((failure) => (
            <FailureRow key={failure.check.id} failure={failure} />
          ))}
        </Section>
      )}
      {warnings.length > 0 && (
        <Section title="Worth knowing">
          {warnings.map((warning) => (
            <WarningRow key={warning.id} warning={warning} />
          ))}
        </Section>
      )}
      <Section title="By category">
        {categories.map((category) => (
          <CategoryBar key={category.id} category={category} />
        ))}
      </Section>
    </>
  );
}
