import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import { FormDialog } from '@/components/dialogs/Dialog';
import type { Close } from '@/components/dialogs/openDialog';
import { DateField } from '@/components/fields/DateField';
import { type Option, Select } from '@/components/fields/Select';
import { type Day, today } from '@/lib/dates';

export interface Departure {
  day: Day;
  toClassId?: string;
}

interface Props {
  name: string;
  /** Given when the student moves to one of these classes. */
  classes?: Option<string>[];
  close: Close<Departure>;
}

export function LeaveDialog({ name, classes, close }: Props): ReactElement {
  const [day, setDay] = useState(today);
  const [toClassId, setToClassId] = useState<string>();
  return (
    <FormDialog
      title={name}
      message={t`Earlier marks and all notes are kept. From this day on, the student is out of this class's grids, averages and sheets.`}
      icon="log-out"
      submitLabel={classes ? t`Move` : t`Mark as left`}
      canSubmit={!classes || toClassId !== undefined}
      onSubmit={() => close({ day, toClassId })}
      onCancel={close}
    >
      {classes && <Select label={t`Move to`} options={classes} value={toClassId} onChange={setToClassId} />}
      <DateField label={t`Left on`} value={day} onChange={setDay} />
    </FormDialog>
  );
}
