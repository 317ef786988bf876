import { TextDialog } from '@/components/ui/text-dialog';
import { NOTE_MAX_LENGTH } from '@/constants/limits';
import { useApp } from '@/contexts/app-context';
import { checkById } from '@/data/checks';
import type { CheckRecord } from '@/lib/model/record';

export function NoteDialog({ record, onClose }: { record: CheckRecord; onClose(): void }) {
  const { runner } = useApp();
  const { checkId, note } = record;

  return (
    <TextDialog
      multiline
      keptOnBack
      title={checkById(checkId).title}
      label="Note"
      placeholder="What did you notice?"
      limit={NOTE_MAX_LENGTH}
      initial={note}
      onCancel={onClose}
      onSubmit={(text) => {
        runner.setNote(checkId, text);
        onClose();
      }}
    />
  );
}
