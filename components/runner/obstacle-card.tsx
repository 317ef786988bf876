import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { useApp } from '@/contexts/app-context';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useSettingsLink } from '@/hooks/use-settings-link';
import type { SetupStep } from '@/lib/availability/verdict';
import type { CheckDef } from '@/lib/scan/check';

export function SetupCard({ check, setup }: { check: CheckDef; setup: SetupStep }) {
  const link = useSettingsLink(setup.destination ?? 'appSettings');
  useAnnouncement(setup.title);

  return (
    <Card lead testID="setup-step">
      <EmptyState icon={check.icon} title={setup.title} detail={link.failure ?? setup.remedy}>
        {setup.destination && <Button {...link.button} />}
      </EmptyState>
    </Card>
  );
}

export function MissingCard({ reason, retried }: { reason: string; retried: boolean }) {
  const { host } = useApp().runner;
  const title = retried ? 'Still not answering' : 'This part isn’t answering';
  useAnnouncement(title);

  return (
    <Card lead testID="missing-step">
      <EmptyState icon="alert-rhombus-outline" tone="warning" title={title} detail={reason}>
        <Button kind="outline" icon="refresh" label="Retry" onPress={host.start} />
      </EmptyState>
    </Card>
  );
}
