import { useStore } from 'zustand';

import { Banner } from '@/components/ui/banner';
import { useApp } from '@/contexts/app-context';
import { checkById } from '@/data/checks';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useSettingsLink } from '@/hooks/use-settings-link';
import type { Interruption } from '@/lib/runner/step';
import type { CheckId } from '@/lib/scan/check';

const ENDINGS: Record<Interruption, string> = {
  permission_denied: 'skipped (permission denied)',
  timeout: 'skipped (timeout)',
  unavailable: 'unavailable on this phone',
};

const SILENCE = 'No reading came in time. If you know that the part is dead, go back and fail it.';

/** Names the checks that the runner moved on from by itself. */
export function Notices() {
  const notices = useStore(useApp().runner.store, (state) => state.notices);
  const interruptions = new Set(notices.map(({ interruption }) => interruption));

  return [...interruptions].map((interruption) => (
    <Notice
      key={interruption}
      interruption={interruption}
      checkIds={notices
        .filter((each) => each.interruption === interruption)
        .map((each) => each.checkId)}
    />
  ));
}

function Notice({ interruption, checkIds }: { interruption: Interruption; checkIds: CheckId[] }) {
  const { runner } = useApp();
  const settings = useSettingsLink('appSettings');
  const title = `${checkIds.map((id) => checkById(id).title).join(', ')}: ${ENDINGS[interruption]}`;
  const tryAgain = { label: 'Try again', onPress: () => runner.tryAgain(checkIds) };
  useAnnouncement(title);

  return (
    <Banner
      testID="notice"
      icon="skip-next-circle"
      tone="warning"
      title={title}
      detail={interruption === 'timeout' ? SILENCE : settings.failure}
      actions={interruption === 'permission_denied' ? [settings.button, tryAgain] : [tryAgain]}
    />
  );
}
