import { View } from 'react-native';

import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { DISCLAIMER } from '@/constants/wording';
import type { Scan } from '@/lib/model/scan';
import { buildReport } from '@/lib/report/report';

import { Quote } from './quote';
import { ReportBody } from './report-body';
import { OutcomeRow } from './rows';

/** The phone that was scanned, its result, and then every check. */
export function FullReport({ scan }: { scan: Scan }) {
  const { deviceModel, systemAndDate, label, categories } = buildReport(scan);

  return (
    <>
      <View accessible testID="scanned-phone">
        <Text variant="strong">{deviceModel}</Text>
        <Text variant="small" tone="muted">
          {systemAndDate}
        </Text>
        {label !== null && <Quote tag="Label" text={label} />}
      </View>
      <ReportBody scan={scan} />
      {categories.map(({ id, title, lines }) => (
        <Section key={id} title={title}>
          {lines.map((line) => (
            <OutcomeRow key={line.check.id} line={line} />
          ))}
        </Section>
      ))}
      <Text variant="small" tone="muted">
        {DISCLAIMER}
      </Text>
    </>
  );
}
