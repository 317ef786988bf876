import { Screen } from '@/components/ui/screen';
import { ScreenHead } from '@/components/ui/screen-head';

export function ScanDetailScreen() {
  return <Screen head={<ScreenHead title="Scan" />}>{null}</Screen>;
}
