import { StyleSheet, View } from 'react-native';

import { ON_FILL } from '@/constants/palettes';
import { space, stroke } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import { Text } from './text';

/** With no fill it is a quiet outline. */
export function Badge({ label, fill, small }: { label: string; fill?: string; small?: boolean }) {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.badge,
        small && styles.small,
        { backgroundColor: fill, borderColor: fill ? ON_FILL : palette.line },
      ]}
    >
      <Text variant="badge" centred style={{ color: fill ? ON_FILL : palette.muted }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderWidth: stroke.quiet,
    borderRadius: 3,
  },
  small: { paddingHorizontal: space.xs, paddingVertical: 0 },
});
