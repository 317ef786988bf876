import { Screen } from '@/components/ui/screen';
import { ScreenHead } from '@/components/ui/screen-head';

export function SettingsScreen() {
  return <Screen head={<ScreenHead title="Settings" />}>{null}</Screen>;
}
