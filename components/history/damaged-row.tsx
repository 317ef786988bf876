import { Banner } from '@/components/ui/banner';
import { useHistory } from '@/hooks/use-history';
import type { DamagedScan } from '@/lib/storage/repository';
import { isTime } from '@/lib/storage/shapes';
import { formatDateTime } from '@/utils/format';

/** Stands in for a scan that cannot be read. It shows no score, since none could be backed up. */
export function DamagedRow({
  scan,
  title = 'This scan is damaged',
}: {
  scan: DamagedScan;
  title?: string;
}) {
  const { id, label, deviceModel, startedAt } = scan;
  const remove = useHistory((state) => state.remove);
  const name = [label ?? deviceModel, ...(isTime(startedAt) ? [formatDateTime(startedAt)] : [])];

  return (
    <Banner
      testID="damaged-scan"
      icon="file-alert"
      tone="warning"
      title={title}
      detail={`${name.join(', ')}\nIt can’t be opened.`}
      actions={[{ label: 'Delete it', onPress: () => remove(id) }]}
    />
  );
}
