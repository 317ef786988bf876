import { View } from 'react-native';

import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { DISCLAIMER } from '@/constants/wording';
import { useStacked } from '@/hooks/use-stacked';
import type { CheckId } from '@/lib/model/check';
import type { Report } from '@/lib/report/report';

import { RetestButton } from './next-steps';
import { Quote } from './quote';
import { ReportBody } from './report-body';
import { OutcomeRow } from './rows';

/** The phone that was scanned, its result, and then every check. */
export function FullReport({
  report,
  onRetest,
}: {
  report: Report;
  onRetest(checkIds: CheckId[]): void;
}) {
  const { phone, systemAndDate, label, categories, toRetest } = report;
  // With large text it would push the headline off the screen.
  const stacked = useStacked();
  const identity = (
    <View accessible testID="scanned-phone">
      <Text variant="strong">{phone}</Text>
      <Text variant="small" tone="muted">
        {systemAndDate}
      </Text>
      {label !== null && <Quote tag="Label" text={label} />}
    </View>
  );

  return (
    <>
      {!stacked && identity}
      <ReportBody
        report={report}
        underScore={stacked && identity}
        underLists={<RetestButton checkIds={toRetest} onPress={onRetest} />}
      />
      {categories.map(({ id, title, lines }) => (
        <Section key={id} title={title}>
          <View>
            {lines.map((line) => (
              <OutcomeRow key={line.check.id} line={line} />
            ))}
          </View>
        </Section>
      ))}
      <Text variant="small" tone="muted">
        {DISCLAIMER}
      </Text>
    </>
  );
}
