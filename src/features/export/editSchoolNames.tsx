import { zodResolver } from '@hookform/resolvers/zod';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/dialogs/Dialog';
import { type Close, openDialog } from '@/components/dialogs/openDialog';
import { FormText } from '@/components/fields/formFields';
import { LIMITS } from '@/config/limits';
import type { SchoolYear } from '@/features/schoolYear/calendar';
import { saveYear } from '@/features/schoolYear/repository';
import { useWrite } from '@/hooks/useWrite';
import { optionalLine } from '@/lib/fields';
import { nameFields } from './nameFields';

const namesSchema = z.object({
  schoolName: optionalLine(LIMITS.title),
  teacherName: optionalLine(LIMITS.personName),
  branch: optionalLine(LIMITS.subject),
  principalName: optionalLine(LIMITS.personName),
});

interface Props {
  year: SchoolYear;
  cancelLabel: string;
  close: Close;
}

function NamesDialog({ year, cancelLabel, close }: Props): ReactElement {
  const write = useWrite();
  const { control, handleSubmit } = useForm({ resolver: zodResolver(namesSchema), defaultValues: year });
  const save = handleSubmit(async (names) => {
    if (await write((db) => saveYear(db, year.name, names))) close();
  });
  return (
    <Dialog
      icon="edit-3"
      title={t`Names on documents`}
      message={t`All are optional. A name left empty prints as a dotted line.`}
      buttons={
        <>
          <Button label={cancelLabel} kind="neutral" onPress={() => close()} grow />
          <Button label={t`Save`} onPress={save} grow />
        </>
      }
    >
      {nameFields().map((field) => (
        <FormText key={field.name} control={control} autoCapitalize="words" {...field} />
      ))}
    </Dialog>
  );
}

export async function editSchoolNames(year: SchoolYear, cancelLabel: string = t`Cancel`): Promise<void> {
  await openDialog((close) => <NamesDialog year={year} cancelLabel={cancelLabel} close={close} />);
}
