import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Target } from '@/components/ui/target';
import { Text } from '@/components/ui/text';
import { radius, space } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';
import { BEYOND_TITLE, type Report } from '@/lib/report/report';

export function BeyondAnyApp({ beyond }: Pick<Report, 'beyond'>) {
  const palette = usePalette();
  const [open, setOpen] = useState(false);

  return (
    <Card testID="beyond-any-app" style={styles.card}>
      <Target
        role="button"
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={({ pressed }) => [styles.head, pressed && { backgroundColor: palette.brandWash }]}
      >
        <View style={styles.words}>
          <Text variant="strong">{BEYOND_TITLE}</Text>
          <Text variant="small" tone="muted">
            Battery wear, locks and swapped parts
          </Text>
        </View>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} tone="ink" />
      </Target>
      {open &&
        beyond.map(({ title, where }) => (
          <View key={title} accessible style={styles.item}>
            <Text variant="smallStrong">{title}</Text>
            <Text variant="small" tone="muted">
              {where}
            </Text>
          </View>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, marginTop: space.sm },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.control,
  },
  words: { flex: 1 },
  item: { paddingHorizontal: space.md, paddingBottom: space.md },
});
