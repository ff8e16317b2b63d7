import { zodResolver } from '@hookform/resolvers/zod';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { FormDialog } from '@/components/dialogs/Dialog';
import type { Close } from '@/components/dialogs/openDialog';
import { FormText } from '@/components/fields/formFields';
import { toast } from '@/lib/toast';
import { fullName, numberKey, type Student, type StudentFields } from './student';
import { studentSchema } from './studentSchema';

interface Props {
  /** Left out for a new student. */
  student?: Student;
  loadRoll: () => Promise<Student[]>;
  onSave: (fields: StudentFields) => Promise<unknown>;
  close: Close;
}

const BLANK: StudentFields = { schoolNo: '', firstName: '', lastName: '' };

export function StudentDialog({ student, loadRoll, onSave, close }: Props): ReactElement {
  const { control, handleSubmit, reset, setError, setFocus } = useForm({
    resolver: zodResolver(studentSchema),
    defaultValues: student ?? BLANK,
  });

  const saveThen = (next: (name: string) => void): (() => Promise<unknown>) =>
    handleSubmit(async (fields) => {
      const number = numberKey(fields.schoolNo);
      const holder = (await loadRoll()).find(
        (other) => other.active && other.id !== student?.id && numberKey(other.schoolNo) === number,
      );
      if (number && holder && student?.active !== false) {
        const name = fullName(holder);
        setError('schoolNo', { message: t`Number ${number} already belongs to ${name}.` });
      } else if (await onSave(fields)) next(fullName(fields));
    });

  function startAnother(name: string): void {
    toast(t`${name} was added.`);
    setFocus('schoolNo');
    reset(BLANK);
  }

  return (
    <FormDialog
      title={student ? t`Edit student` : t`Add student`}
      icon="user"
      onSubmit={saveThen(() => close())}
      onCancel={close}
    >
      <FormText
        control={control}
        name="schoolNo"
        label={t`School number`}
        inputMode="numeric"
        autoFocus={!student}
      />
      <FormText
        control={control}
        name="firstName"
        label={t`First name`}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormText
        control={control}
        name="lastName"
        label={t`Last name`}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {!student && (
        <Button
          label={t`Save and add another`}
          kind="outlined"
          icon="plus"
          onPress={saveThen(startAnother)}
        />
      )}
    </FormDialog>
  );
}
