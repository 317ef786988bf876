import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useCoverScreens } from '@/hooks/use-cover-screens';
import { usePalette } from '@/hooks/use-palette';
import { useSystemBack } from '@/hooks/use-system-back';

/** Takes the whole screen, edge to edge, and the system's Back with it. */
export function Cover({ onBack, children }: { onBack(): void; children: ReactNode }) {
  const palette = usePalette();
  useSystemBack(onBack);
  useCoverScreens();

  return (
    <Portal>
      <View style={[StyleSheet.absoluteFill, styles.centre, { backgroundColor: palette.ground }]}>
        {children}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
});
