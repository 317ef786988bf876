import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { ChoiceRow } from '@/components/ui/choice-row';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { IconName } from '@/constants/icons';
import { space, stroke } from '@/constants/tokens';
import { useApp } from '@/contexts/app-context';
import { usePalette } from '@/hooks/use-palette';
import type { Appearance } from '@/lib/model/prefs';

const OPTIONS: { value: Appearance; title: string; icon: IconName }[] = [
  { value: 'system', title: 'System', icon: 'cellphone-cog' },
  { value: 'light', title: 'Light', icon: 'white-balance-sunny' },
  { value: 'dark', title: 'Dark', icon: 'weather-night' },
];

export function AppearanceChoice() {
  const palette = usePalette();
  const { appearance, unsaved, choose, save } = useStore(useApp().prefs);
  const divided = { borderTopWidth: stroke.quiet, borderColor: palette.line };

  return (
    <View style={styles.block}>
      <Card lead role="radiogroup" aria-label="Appearance" style={styles.card}>
        {OPTIONS.map(({ value, title, icon }, index) => (
          <ChoiceRow
            key={value}
            role="radio"
            label={title}
            checked={value === appearance}
            onPress={() => choose(value)}
            style={[styles.row, index > 0 && divided]}
          >
            <Text variant="strong" style={styles.title}>
              {title}
            </Text>
            <Icon name={icon} tone={value === appearance ? 'brand' : 'muted'} />
          </ChoiceRow>
        ))}
      </Card>
      {unsaved && (
        <Banner
          role="alert"
          icon="alert"
          tone="warning"
          title="Couldn’t save your choice"
          detail="It lasts until you close the app. If the phone is full, free some space."
          actions={[{ label: 'Try again', onPress: save }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.md },
  card: { padding: 0 },
  row: { padding: space.md },
  title: { flex: 1 },
});
