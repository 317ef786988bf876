import { Text } from '@/components/ui/text';
import { describeCoverage, type ScanSummary } from '@/lib/scan/summary';

/** "2 failed · 35 of 40 tested · Partial" */
export function Coverage({ summary, centred }: { summary: ScanSummary; centred?: boolean }) {
  const { failed, tested, qualifiers } = describeCoverage(summary);
  return (
    <Text variant="small" tone="muted" centred={centred}>
      <Text variant="smallStrong" tone={summary.failedCount > 0 ? 'fail' : 'muted'}>
        {failed}
      </Text>
      {['', tested, ...qualifiers].join(' · ')}
    </Text>
  );
}
