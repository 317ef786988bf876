import { ActivityIndicator, StyleSheet } from 'react-native';

import { space } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

export function LoadingScans() {
  const palette = usePalette();
  return (
    <ActivityIndicator
      size="large"
      color={palette.brand}
      aria-label="Loading scans"
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: space.lg },
});
