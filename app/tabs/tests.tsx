import { Screen } from '@/components/ui/screen';
import { ScreenHead } from '@/components/ui/screen-head';

export function TestsScreen() {
  return <Screen head={<ScreenHead title="Tests" />}>{null}</Screen>;
}
