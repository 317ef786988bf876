import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { cardStyle } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Target } from '@/components/ui/target';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import { RenameDialog } from './rename-dialog';
import { UserText } from './user-text';

const EXAMPLE = 'Such as “Seller’s phone”';

interface LabelFieldProps {
  label: string | null;
  onChange(label: string | null): void;
}

/** Typed in a dialog, because this far down the page the keyboard would cover a field. */
export function LabelField({ label, onChange }: LabelFieldProps) {
  const palette = usePalette();
  const [editing, setEditing] = useState(false);

  return (
    <>
      <Target
        role="button"
        aria-label={`Label: ${label ?? 'none'}`}
        onPress={() => setEditing(true)}
        style={({ pressed }) => [
          cardStyle(palette),
          styles.row,
          pressed && { backgroundColor: palette.brandWash },
        ]}
      >
        <View style={styles.words}>
          <Text variant="label" tone="muted">
            Label (optional)
          </Text>
          <UserText tone={label === null ? 'muted' : 'ink'}>{label ?? EXAMPLE}</UserText>
        </View>
        <Icon name="pencil" />
      </Target>
      {editing && (
        <RenameDialog
          title="Label this phone"
          label={label}
          rename={async (text) => onChange(text)}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
  words: { flex: 1, gap: 2 },
});
