import { Banner } from '@/components/ui/banner';
import { useApp } from '@/contexts/app-context';
import { checkById } from '@/data/checks';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useSettingsLink } from '@/hooks/use-settings-link';
import type { Scan } from '@/lib/model/scan';
import type { Interruption } from '@/lib/scan/leave-check';
import { type Notice, noticesOf } from '@/lib/scan/notices';

const WORDS: Record<Interruption, string> = {
  permission_denied: 'skipped (permission denied)',
  timeout: 'skipped (timeout)',
  unavailable: 'unavailable on this phone',
};

const SILENCE = 'No reading came in time. If you know that the part is dead, go back and fail it.';

/** Names the checks that the runner moved on from by itself: the `fresh` ones, or the older ones. */
export function Notices({ scan, fresh }: { scan: Scan; fresh: boolean }) {
  return noticesOf(scan)
    .filter((notice) => notice.fresh === fresh)
    .map((notice) => <NoticeBanner key={notice.interruption} {...notice} />);
}

function NoticeBanner({ interruption, checkIds, fresh }: Notice) {
  const { runner } = useApp();
  const settings = useSettingsLink('appSettings');
  const title = `${checkIds.map((id) => checkById(id).title).join(', ')}: ${WORDS[interruption]}`;
  const tryAgain = { label: 'Try again', onPress: () => runner.tryAgain(checkIds) };
  useAnnouncement(fresh ? title : undefined);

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
