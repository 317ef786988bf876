import { useState } from 'react';

import { TextDialog } from '@/components/ui/text-dialog';
import { LABEL_MAX_LENGTH } from '@/constants/limits';

interface RenameDialogProps {
  title: string;
  label: string | null;
  rename(label: string | null): Promise<void>;
  onClose(): void;
}

/** Stays open, with what was typed, until the label is stored. */
export function RenameDialog({ title, label, rename, onClose }: RenameDialogProps) {
  const [error, setError] = useState<string>();

  function submit(text: string | null) {
    setError(undefined);
    rename(text).then(onClose, () =>
      setError('Couldn’t save the label. Storage may be full: free some space, then try again.'),
    );
  }

  return (
    <TextDialog
      title={title}
      label="Label"
      placeholder="Seller’s phone"
      limit={LABEL_MAX_LENGTH}
      initial={label}
      error={error}
      onSubmit={submit}
      onCancel={onClose}
    />
  );
}
