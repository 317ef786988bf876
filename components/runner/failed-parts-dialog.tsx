import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChoiceRow } from '@/components/ui/choice-row';
import { Dialog } from '@/components/ui/dialog';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/tokens';
import { PART_TITLES, type PartId } from '@/lib/model/check';

interface FailedPartsDialogProps {
  parts: PartId[];
  onConfirm(failed: PartId[]): void;
  onCancel(): void;
}

/** A report blames only the parts that the user names. */
export function FailedPartsDialog({ parts, onConfirm, onCancel }: FailedPartsDialogProps) {
  const [failed, setFailed] = useState<PartId[]>([]);
  const toggle = (toggled: PartId) =>
    setFailed(parts.filter((part) => (part === toggled) !== failed.includes(part)));

  return (
    <Dialog
      title="Which part failed?"
      message="Tick each one that didn’t work."
      onDismiss={onCancel}
      actions={[
        {
          label: 'Record failure',
          kind: 'danger',
          disabled: failed.length === 0,
          onPress: () => onConfirm(failed),
        },
        { label: 'Cancel', kind: 'link', onPress: onCancel },
      ]}
    >
      <View>
        {parts.map((part) => (
          <ChoiceRow
            key={part}
            label={PART_TITLES[part]}
            checked={failed.includes(part)}
            onPress={() => toggle(part)}
          >
            <Text variant="strong" style={styles.label}>
              {PART_TITLES[part]}
            </Text>
          </ChoiceRow>
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, paddingVertical: space.sm },
});
