import { useStore } from 'zustand';

import { TextDialog } from '@/components/ui/text-dialog';
import { NOTE_MAX_LENGTH } from '@/constants/limits';
import { useApp } from '@/contexts/app-context';
import { checkById } from '@/data/checks';
import { noteOf } from '@/lib/runner/create-runner';
import type { CheckId } from '@/lib/scan/check';
import type { Scan } from '@/lib/scan/scan';

interface NoteDialogProps {
  scan: Scan;
  checkId: CheckId;
  onClose(): void;
}

export function NoteDialog({ scan, checkId, onClose }: NoteDialogProps) {
  const { runner } = useApp();
  const note = useStore(runner.store, ({ drafts }) => noteOf(scan, drafts, checkId));

  return (
    <TextDialog
      multiline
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
