import { About } from '@/components/settings/about';
import { AppearanceChoice } from '@/components/settings/appearance-choice';
import { DeleteHistory } from '@/components/settings/delete-history';
import { Screen } from '@/components/ui/screen';
import { ScreenHead } from '@/components/ui/screen-head';
import { Section } from '@/components/ui/section';

export function SettingsScreen() {
  return (
    <Screen head={<ScreenHead title="Settings" />}>
      <Section title="Appearance">
        <AppearanceChoice />
      </Section>
      <Section title="Your scans">
        <DeleteHistory />
      </Section>
      <Section title="About">
        <About />
      </Section>
    </Screen>
  );
}
