import { Text } from '@/components/ui/text';
import { describeCoverage, type ScanSummary } from '@/lib/scan/summary';

interface CoverageProps {
  summary: ScanSummary;
  centred?: boolean;
  /** Gives each fact its own line, for a column too narrow to hold them all. */
  narrow?: boolean;
}

/** "2 failed · 35 of 40 tested · Partial" */
export function Coverage({ summary, centred, narrow }: CoverageProps) {
  const { failed, tested, qualifiers } = describeCoverage(summary);
  return (
    <Text variant="small" tone="muted" centred={centred}>
      <Text variant="smallStrong" tone={summary.failedCount > 0 ? 'fail' : 'muted'}>
        {failed}
      </Text>
      {['', tested, ...qualifiers].join(narrow ? '\n' : ' · ')}
    </Text>
  );
}
