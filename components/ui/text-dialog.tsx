import { useState } from 'react';

import { blankToNull, fitsLimit } from '@/utils/user-text';

import { Dialog } from './dialog';
import { Text } from './text';
import { TextField } from './text-field';

interface TextDialogProps {
  title: string;
  label: string;
  placeholder: string;
  limit: number;
  initial: string | null;
  multiline?: boolean;
  /** Back keeps what was typed, so that only Cancel drops it. */
  keptOnBack?: boolean;
  /** Why the last attempt to keep the text failed. */
  error?: string;
  /** Blank text arrives as null. */
  onSubmit(text: string | null): void;
  onCancel(): void;
}

/** Edits one label or note, clear of the keyboard. */
export function TextDialog({
  title,
  initial,
  error,
  keptOnBack,
  onSubmit,
  onCancel,
  ...field
}: TextDialogProps) {
  const [text, setText] = useState(initial ?? '');
  const fits = fitsLimit(text, field.limit);
  const submit = () => {
    if (fits) onSubmit(blankToNull(text));
  };

  return (
    <Dialog
      title={title}
      onDismiss={keptOnBack ? submit : onCancel}
      actions={[
        { label: 'OK', onPress: submit, disabled: !fits },
        { label: 'Cancel', kind: 'link', onPress: onCancel },
      ]}
    >
      <TextField
        autoFocus
        value={text}
        onChangeText={setText}
        onSubmitEditing={submit}
        {...field}
      />
      {error !== undefined && (
        <Text variant="small" tone="fail" role="alert">
          {error}
        </Text>
      )}
    </Dialog>
  );
}
