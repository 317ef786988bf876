import { Screen } from '@/components/ui/screen';
import { ScreenHead } from '@/components/ui/screen-head';

export function HomeScreen() {
  return <Screen head={<ScreenHead title="Onceover" />}>{null}</Screen>;
}
