import { StyleSheet, View } from 'react-native';

import { SettingsLink } from '@/components/tests/settings-link';
import { Dialog } from '@/components/ui/dialog';
import { Icon } from '@/components/ui/icon';
import { HoldPresses } from '@/components/ui/target';
import { Text } from '@/components/ui/text';
import { space, stroke } from '@/constants/tokens';
import { useAnnouncement } from '@/hooks/use-announcement';
import { usePalette } from '@/hooks/use-palette';
import { useStacked } from '@/hooks/use-stacked';
import type { Ticked } from '@/lib/availability/to-dos';
import { capitalise } from '@/utils/format';

import { progressOf, type ToDoList } from './to-do-lists';

function Item({ toDo, list }: { toDo: Ticked; list: ToDoList }) {
  const { name, title, remedy, destination, mended } = toDo;
  const palette = usePalette();
  const stacked = useStacked();
  const link = !mended && destination;

  return (
    <View
      role="listitem"
      style={[
        styles.item,
        !stacked && styles.row,
        !link && styles.plain,
        { borderColor: palette.line },
      ]}
    >
      {mended ? <Icon name="check-bold" tone="pass" /> : <Icon name={list.icon} tone={list.tone} />}
      <View style={!stacked && styles.words}>
        <View accessible>
          <Text variant="strong">{mended ? capitalise(name) : title}</Text>
          <Text variant="small" tone={mended ? 'pass' : 'muted'}>
            {mended ? capitalise(list.whenMended) : remedy}
          </Text>
        </View>
        {link && <SettingsLink destination={link} />}
      </View>
    </View>
  );
}

interface ToDoDialogProps {
  list: ToDoList;
  toDos: Ticked[];
  onClose(): void;
}

export function ToDoDialog({ list, toDos, onClose }: ToDoDialogProps) {
  const progress = progressOf(list, toDos);
  useAnnouncement(progress);

  return (
    <Dialog
      title={list.title}
      message={progress}
      actions={[{ label: 'Close', kind: 'outline', onPress: onClose }]}
      onDismiss={onClose}
    >
      {/* A row that ticks off shrinks, and moves the links below it. */}
      <HoldPresses since={progress}>
        <View role="list">
          {toDos.map((toDo) => (
            <Item key={toDo.title} toDo={toDo} list={list} />
          ))}
        </View>
      </HoldPresses>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  item: { paddingTop: space.md, borderTopWidth: stroke.quiet },
  plain: { paddingBottom: space.md },
  row: { flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
});
