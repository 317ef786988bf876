import { Banner } from '@/components/ui/banner';
import { useApp } from '@/contexts/app-context';
import { useAnnouncement } from '@/hooks/use-announcement';
import { STARTING } from '@/lib/runner/check-host';
import type { Finding } from '@/lib/runner/trial';

const LOOKS = {
  waiting: { icon: 'timer-sand', tone: 'muted' },
  doubt: { icon: 'alert', tone: 'warning' },
  error: { icon: 'alert', tone: 'warning' },
  judge: { icon: 'help-circle', tone: 'brand' },
  pass: { icon: 'check-circle', tone: 'pass' },
  fail: { icon: 'close-circle', tone: 'fail' },
} as const;

const PREFILLS: Partial<Record<Finding['stance'], string>> = {
  pass: ' Pass is pre-filled.',
  fail: ' Fail is pre-filled.',
};

export function FindingBanner({ finding }: { finding: Finding }) {
  const { host } = useApp().runner;
  const { stance, title, detail, again } = finding;
  const actions = finding.actions?.filter(({ part }) => !part) ?? [];
  useAnnouncement(finding === STARTING ? undefined : `${title}.${PREFILLS[stance] ?? ''}`);

  return (
    <Banner
      testID={`finding-${stance}`}
      {...LOOKS[stance]}
      title={title}
      detail={detail}
      actions={again ? [...actions, { label: again, onPress: host.start }] : actions}
    />
  );
}
