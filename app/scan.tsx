import { Screen } from '@/components/ui/screen';
import { ScreenHead } from '@/components/ui/screen-head';

export function ScanScreen() {
  return <Screen head={<ScreenHead title="Scan" />}>{null}</Screen>;
}
