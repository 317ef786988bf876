import type { FallbackProps } from 'react-error-boundary';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { space } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

/** Stands in for every screen when one of them could not be drawn. */
export function Crash({ resetErrorBoundary }: FallbackProps) {
  const palette = usePalette();
  const { top, bottom } = useSafeAreaInsets();

  return (
    <ScrollView
      style={{ backgroundColor: palette.ground }}
      contentContainerStyle={[styles.page, { paddingTop: top, paddingBottom: bottom }]}
    >
      <EmptyState
        icon="alert"
        tone="warning"
        title="That screen broke"
        detail="It is the app’s fault, and says nothing about the phone. Your scans are safe, and one in progress can be resumed."
      >
        <Button label="Go to Home" icon="home-variant" onPress={resetErrorBoundary} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingHorizontal: space.page },
});
