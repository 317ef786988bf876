import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Target } from '@/components/ui/target';
import { Text } from '@/components/ui/text';
import { space, stroke } from '@/constants/tokens';
import { useFreshAvailability } from '@/hooks/use-fresh-availability';
import { usePalette } from '@/hooks/use-palette';
import { useStacked } from '@/hooks/use-stacked';
import { type Ticked, tickOff } from '@/lib/availability/to-dos';
import { capitalise, joinList } from '@/utils/format';
import { isSameData } from '@/utils/same-data';

import { ToDoDialog } from './to-do-dialog';
import { progressOf, TO_DO_LISTS, type ToDoList } from './to-do-lists';

const isPending = ({ mended }: Ticked) => !mended;

interface RowProps {
  list: ToDoList;
  toDos: Ticked[];
  ruled: boolean;
  onPress(): void;
}

function Row({ list, toDos, ruled, onPress }: RowProps) {
  const palette = usePalette();
  const stacked = useStacked();
  const names = new Set(toDos.filter(isPending).map(({ name }) => name));
  const progress = progressOf(list, toDos);

  return (
    <Target
      role="button"
      onPress={onPress}
      style={({ pressed }) => [
        styles.row,
        ruled && { borderTopWidth: stroke.quiet, borderColor: palette.line },
        pressed && { backgroundColor: palette.brandWash },
      ]}
    >
      <View style={styles.head}>
        <Icon name={list.icon} tone={list.tone} />
        <Text variant="strong" style={styles.title}>
          {list.title}
        </Text>
        <Icon name="chevron-right" tone="muted" />
      </View>
      <View style={!stacked && styles.indented}>
        <Text variant="small" tone="muted">
          {capitalise(joinList([...names])) + list.afterNames}
        </Text>
        {progress !== undefined && (
          <Text variant="smallStrong" tone="pass">
            {progress}
          </Text>
        )}
      </View>
    </Target>
  );
}

/** What detection already knows, before any scan. It is there only while something is left to do. */
export function ToDoPanel() {
  const availability = useFreshAvailability() ?? {};
  const [open, setOpen] = useState<ToDoList>();
  const [shown, setShown] = useState<{ toDos: Ticked[] }[]>([]);

  const lists = TO_DO_LISTS.map((list, index) => {
    const pending = list.find(availability);
    const remembers = pending.length > 0 || list === open;
    const earlier = (remembers && shown[index]?.toDos) || [];
    return { list, toDos: tickOff(earlier, pending, availability) };
  });
  if (!isSameData(lists, shown)) setShown(lists);

  const rows = lists.filter(({ toDos }) => toDos.some(isPending));
  const opened = lists.find(({ list }) => list === open);

  return (
    <>
      {rows.length > 0 && (
        <Card testID="to-do-panel" style={styles.card}>
          {rows.map((row, index) => (
            <Row
              key={row.list.title}
              {...row}
              ruled={index > 0}
              onPress={() => setOpen(row.list)}
            />
          ))}
        </Card>
      )}
      {opened && <ToDoDialog {...opened} onClose={() => setOpen(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, paddingHorizontal: space.md },
  row: { paddingVertical: 10 },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
  indented: { paddingLeft: 24 + space.sm },
});
