import { t } from '@lingui/core/macro';
import { type ReactElement, type ReactNode, useState } from 'react';
import { type DialogHeading, FormDialog } from '@/components/dialogs/Dialog';
import { TextField } from '@/components/fields/TextField';
import { fold, tidyLine } from '@/lib/text';

interface Props extends Omit<DialogHeading, 'tone'> {
  /** What must be typed, in any letter case. */
  word: string;
  action: string;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function TypedConfirmation({ word, action, onConfirm, children, ...dialog }: Props): ReactElement {
  const [typed, setTyped] = useState('');
  return (
    <FormDialog
      {...dialog}
      tone="danger"
      submitLabel={action}
      canSubmit={fold(tidyLine(typed)) === fold(word)}
      onSubmit={onConfirm}
    >
      {children}
      <TextField
        label={t`Type ${word} to confirm`}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormDialog>
  );
}
