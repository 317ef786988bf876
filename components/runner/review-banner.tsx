import { Banner } from '@/components/ui/banner';
import { useApp } from '@/contexts/app-context';
import { type CheckLine, STATUSES } from '@/lib/report/check-line';

export function ReviewBanner({ line }: { line: CheckLine }) {
  const { host } = useApp().runner;
  const facts = [line.basis ?? [], line.readings].flat();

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
