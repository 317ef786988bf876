import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { space } from '@/constants/tokens';
import { useHistory } from '@/hooks/use-history';
import { countOf } from '@/utils/format';

export function SelectionActions({ selected }: { selected: string[] }) {
  const remove = useHistory((state) => state.remove);
  const clearSelection = useHistory((state) => state.clearSelection);

  return (
    <View style={styles.actions}>
      <IconButton
        icon="delete-outline"
        tone="fail"
        label={`Delete ${countOf(selected.length, 'selected scan')}`}
        onPress={() => selected.forEach((id) => remove(id))}
      />
      <IconButton icon="close" label="Clear selection" onPress={clearSelection} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginRight: -space.md },
});
