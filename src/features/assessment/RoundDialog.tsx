import { zodResolver } from '@hookform/resolvers/zod';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormDialog } from '@/components/dialogs/Dialog';
import type { Close } from '@/components/dialogs/openDialog';
import { FormDate, FormText } from '@/components/fields/formFields';
import { LIMITS } from '@/config/limits';
import { useWrite } from '@/hooks/useWrite';
import { optionalLine } from '@/lib/fields';
import { type Round, saveRound } from './repository';

const schema = z.object({ title: optionalLine(LIMITS.subject), date: z.string() });

export function RoundDialog({
  heading,
  round,
  close,
}: {
  heading: string;
  round: Round;
  close: Close<true>;
}): ReactElement {
  const write = useWrite();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { title: round.title ?? '', date: round.date },
  });

  const save = handleSubmit(async ({ title, date }) => {
    if (await write(async (db) => saveRound(db, { ...round, title: title || null, date }))) close(true);
  });

  return (
    <FormDialog
      title={heading}
      message={t`A round is one use of the scale. Each keeps its own marks.`}
      icon="calendar"
      onSubmit={save}
      onCancel={close}
    >
      <FormDate control={control} name="date" label={t`Date`} />
      <FormText control={control} name="title" label={t`Title (optional)`} />
    </FormDialog>
  );
}
