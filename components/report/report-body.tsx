import { Badge } from '@/components/ui/badge';
import { Section } from '@/components/ui/section';
import { fills } from '@/constants/palettes';
import { buildReport } from '@/lib/report/report';
import type { Scan } from '@/lib/scan/scan';

import { CategoryBar } from './category-bar';
import { CheckRow } from './check-row';
import { ScorePanel } from './score-panel';
import { WarningCard } from './warning-card';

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
            <CheckRow
              key={failure.check.id}
              testID={`failed-${failure.check.id}`}
              line={failure}
              tag={failure.isKeyPart && <Badge label="Key part" fill={fills.red} />}
              remark={failure.check.advice}
            />
          ))}
        </Section>
      )}
      {warnings.length > 0 && (
        <Section title="Worth knowing">
          {warnings.map((warning) => (
            <WarningCard key={warning.id} warning={warning} />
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
