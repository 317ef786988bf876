import { Banner } from '@/components/ui/banner';
import { useApp } from '@/contexts/app-context';
import { describeMeasured } from '@/data/measures';
import type { CheckResult } from '@/lib/scan/scan';

const LOOKS = {
  pass: { title: 'Passed', icon: 'check-circle', tone: 'pass' },
  fail: { title: 'Failed', icon: 'close-circle', tone: 'fail' },
  skipped: { title: 'Skipped', icon: 'skip-next-circle', tone: 'muted' },
  unavailable: { title: 'Unavailable', icon: 'cancel', tone: 'muted' },
} as const;

const SKIP_REASONS = { user: '', permission_denied: ' (permission denied)', timeout: ' (timeout)' };

export function ReviewBanner({ result }: { result: CheckResult }) {
  const { host } = useApp().runner;
  const { title, ...look } = LOOKS[result.outcome];
  const readings = describeMeasured(result.measured).map(({ label, text }) => `${label}: ${text}.`);

  return (
    <Banner
      testID="review"
      {...look}
      title={title + SKIP_REASONS[result.skipReason ?? 'user']}
      detail={[...readings, 'Answer below to keep or change that.'].join(' ')}
      actions={[{ label: 'Run again', onPress: host.start }]}
    />
  );
}
