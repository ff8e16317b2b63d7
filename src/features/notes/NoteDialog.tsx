import { zodResolver } from '@hookform/resolvers/zod';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { FormDialog } from '@/components/dialogs/Dialog';
import type { Close } from '@/components/dialogs/openDialog';
import { FormChoices, FormDate, FormText } from '@/components/fields/formFields';
import { confirmDiscard } from '@/components/useLeaveGuard';
import { LIMITS } from '@/config/limits';
import { fullName, type Student } from '@/features/students/student';
import { useWrite } from '@/hooks/useWrite';
import { today } from '@/lib/dates';
import { tidyText } from '@/lib/text';
import { type Note, saveNote } from './repository';
import { NOTE_KINDS, noteKindName } from './wording';

const limit = LIMITS.note;

const schema = z.object({
  kind: z.enum(NOTE_KINDS),
  date: z.string(),
  body: z
    .string()
    .overwrite(tidyText)
    .min(1, { error: () => t`Fill this in.` })
    .max(limit, { error: () => t`Use at most ${limit} characters.` }),
});

/** A form dialog, so that no back gesture can close it over a half-written note. */
export function NoteDialog({
  student,
  note,
  close,
}: {
  student: Student;
  note?: Note;
  close: Close;
}): ReactElement {
  const write = useWrite();
  const { control, handleSubmit, getValues } = useForm<z.infer<typeof schema>>({
    resolver: zodResolver(schema),
    defaultValues: note ?? { kind: 'development', date: today(), body: '' },
  });

  const save = handleSubmit(async (fields) => {
    if (
      await write((db) => saveNote(db, { id: note?.id, studentId: note?.studentId ?? student.id, ...fields }))
    )
      close();
  });

  async function cancel(): Promise<void> {
    if (getValues('body') === (note?.body ?? '') || (await confirmDiscard())) close();
  }

  return (
    <FormDialog title={fullName(student)} icon="edit-3" onSubmit={save} onCancel={() => void cancel()}>
      <FormChoices
        control={control}
        name="kind"
        label={t`Type`}
        hideLabel
        options={NOTE_KINDS.map((value) => ({ value, label: noteKindName(value) }))}
      />
      <FormText control={control} name="body" label={t`Note`} multiline autoFocus style={styles.body} />
      <FormDate control={control} name="date" label={t`Date`} />
    </FormDialog>
  );
}

const styles = StyleSheet.create({ body: { height: 140 } });
