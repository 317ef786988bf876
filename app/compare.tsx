import { Screen } from '@/components/ui/screen';
import { ScreenHead } from '@/components/ui/screen-head';

export function CompareScreen() {
  return <Screen head={<ScreenHead title="Compare" />}>{null}</Screen>;
}
