import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { space, stroke } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import { UserText } from './user-text';

/** The user's own words, tagged and set apart so that they cannot pass for the app's. */
export function Quote({ tag, text }: { tag: string; text: string }) {
  const palette = usePalette();
  return (
    <View style={[styles.quote, { borderColor: palette.brand }]}>
      <Text variant="label" tone="muted">
        {tag}
      </Text>
      <UserText>{text}</UserText>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: { marginVertical: space.xs, paddingLeft: space.sm, borderLeftWidth: stroke.button },
});
