import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { space } from '@/constants/tokens';

export function LoadingScans() {
  return <ActivityIndicator aria-label="Loading scans" style={styles.spinner} />;
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: space.lg },
});
