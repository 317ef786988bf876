import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { ScreenHead } from '@/components/ui/screen-head';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/tokens';
import { useApp } from '@/contexts/app-context';
import { tally } from '@/lib/availability/describe';
import { partsNotAnswering } from '@/lib/availability/to-dos';
import type { Availability } from '@/lib/model/verdict';
import { countOf } from '@/utils/format';

export function TestsHead({ availability }: { availability: Availability | null }) {
  const { picked, clear } = useStore(useApp().selection);
  if (!availability) return <ScreenHead title="Tests" subtitle="Checking this phone…" />;

  const { available, total, suspect } = tally(Object.values(availability));
  const suspectParts = suspect + partsNotAnswering(availability).length;
  const clearButton = picked.length > 0 && (
    <Button slim kind="link" label="Clear" spokenLabel="Clear selection" onPress={clear} />
  );

  return (
    <>
      <ScreenHead
        title="Tests"
        subtitle={`${available} of ${total} available`}
        trailing={clearButton}
      />
      {suspectParts > 0 && (
        <View style={styles.warning}>
          <Icon name="alert" tone="warning" size={20} />
          <Text variant="captionStrong" tone="warning">
            {countOf(suspectParts, 'suspect part')}
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  warning: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginTop: 2 },
});
