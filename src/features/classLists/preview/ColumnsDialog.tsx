import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import { FormDialog } from '@/components/dialogs/Dialog';
import { type Close, openDialog } from '@/components/dialogs/openDialog';
import { type Option, Select } from '@/components/fields/Select';
import { tidyLine } from '@/lib/text';
import { isNationalId, share } from '../reading/cells';
import { isNameHeading } from '../reading/headings';
import type { ListTable, Role } from '../reading/types';

const isWholeName = (role: Role): boolean => role === 'fullName' || role === 'surnameFirst';

/** A role belongs to one column, and a name is either whole or in two parts. */
function clashes(a: Role, b: Role): boolean {
  return a === b || (isNameHeading(a) && isNameHeading(b) && (isWholeName(a) || isWholeName(b)));
}

function ColumnsDialog({ table, close }: { table: ListTable; close: Close<Role[]> }): ReactElement {
  const options: Option<Role>[] = [
    { value: 'schoolNo', label: t`School number` },
    { value: 'firstName', label: t`First name` },
    { value: 'lastName', label: t`Last name` },
    { value: 'fullName', label: t`Full name` },
    { value: 'surnameFirst', label: t`Full name, surname first` },
    { value: 'other', label: t`Not imported` },
  ];
  const [roles, setRoles] = useState(() =>
    table.roles.map((role) => (options.some(({ value }) => value === role) ? role : 'other')),
  );
  const assign = (column: number, role: Role): void =>
    setRoles(roles.map((other, index) => (index === column ? role : clashes(role, other) ? 'other' : other)));

  return (
    <FormDialog
      title={t`Which column is which?`}
      message={t`The rows are read again, without your corrections.`}
      icon="columns"
      submitLabel={t`Apply`}
      canSubmit={roles.some(isNameHeading)}
      onSubmit={() => close(roles)}
      onCancel={close}
    >
      {roles.map((role, column) => {
        const values = table.rows.flatMap(({ cells }) => cells[column] || []);
        if (share(values, isNationalId) > 0.5) return null;
        const label = `${tidyLine(values.slice(0, 3).join(', ')).slice(0, 60)}…`;
        return (
          <Select
            key={column}
            label={label}
            options={options}
            value={role}
            onChange={(next) => assign(column, next)}
          />
        );
      })}
    </FormDialog>
  );
}

export function askForColumns(table: ListTable): Promise<Role[] | undefined> {
  return openDialog<Role[]>((close) => <ColumnsDialog table={table} close={close} />);
}
