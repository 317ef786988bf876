import { Screen } from '@/components/ui/screen';
import { ScreenHead } from '@/components/ui/screen-head';

export function HistoryScreen() {
  return <Screen head={<ScreenHead title="History" />}>{null}</Screen>;
}
