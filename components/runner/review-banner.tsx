import { Banner } from '@/components/ui/banner';
import { useApp } from '@/contexts/app-context';
import { type CheckLine, STATUSES } from '@/lib/report/check-line';
import type { Interruption } from '@/lib/runner/step';

const RERUNS: Record<Interruption, string> = {
  permission_denied: 'This time, permission was denied.',
  timeout: 'This time, no reading came.',
  unavailable: 'This time, the phone didn’t offer the part.',
};

export function ReviewBanner({ line, rerun }: { line: CheckLine; rerun?: Interruption }) {
  const { host } = useApp().runner;
  const facts = [line.basis ?? [], line.readings, rerun ? RERUNS[rerun] : []].flat();

  return (
    <Banner
      testID="review"
      {...STATUSES[line.status]}
      title={`Recorded: ${STATUSES[line.status].title}`}
      detail={[...facts, 'Answer below to keep or change it.'].join('\n')}
      actions={[{ label: 'Run again', onPress: host.start }]}
    />
  );
}
