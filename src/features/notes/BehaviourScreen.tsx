import { plural, t } from '@lingui/core/macro';
import { memo, type ReactElement, useCallback, useState } from 'react';
import { Button } from '@/components/Button';
import { InfoDialog } from '@/components/dialogs/Dialog';
import { openDialog } from '@/components/dialogs/openDialog';
import type { Option } from '@/components/fields/Select';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { CheckRow } from '@/components/rows';
import { Table } from '@/components/Table';
import { useClassId, useClassTitle } from '@/features/classes/useClass';
import { NoStudents } from '@/features/students/NoStudents';
import { studentOptions } from '@/features/students/StudentName';
import { useStudents } from '@/features/students/useStudents';
import { idsOf, toggled } from '@/lib/collections';
import { BehaviourLabels } from './BehaviourLabels';
import { useLogBehaviour } from './useLogBehaviour';

interface RowProps extends Option<string> {
  isChecked: boolean;
  onToggle: (studentId: string) => void;
}

const StudentCheckRow = memo(function StudentCheckRow({
  value,
  label,
  hint,
  isChecked,
  onToggle,
}: RowProps): ReactElement {
  return <CheckRow label={label} hint={hint} checked={isChecked} onChange={() => onToggle(value)} />;
});

export function BehaviourScreen(): ReactElement {
  const classId = useClassId();
  const query = useStudents(classId);
  const log = useLogBehaviour();
  const [chosen, setChosen] = useState<string[]>([]);
  const students = query.data?.filter(({ active }) => active) ?? [];
  const count = chosen.length;
  const counted = plural(count, { one: '# student', other: '# students' });

  const toggleStudent = useCallback((studentId: string) => setChosen((ids) => toggled(ids, studentId)), []);

  async function pickLabel(): Promise<void> {
    const isLogged = await openDialog<true>((close) => (
      <InfoDialog title={counted} icon="smile" onClose={close}>
        <BehaviourLabels onPick={async (behaviour) => (await log(chosen, behaviour)) && close(true)} />
      </InfoDialog>
    ));
    if (isLogged) setChosen([]);
  }

  return (
    <Page
      title={t`Log behaviour`}
      subtitle={useClassTitle(classId)}
      scroll={false}
      footer={
        <Button
          label={t`Choose a label`}
          icon="smile"
          disabled={count === 0}
          onPress={() => void pickLabel()}
          grow
        />
      }
    >
      <Loaded query={query} as="body">
        {() => (
          <Table
            items={studentOptions(students)}
            keyOf={({ value }) => value}
            head={[t`Tick the students`, counted]}
            header={
              students.length === 0 ? (
                <NoStudents classId={classId} />
              ) : (
                <CheckRow
                  label={t`Select all`}
                  checked={count === students.length}
                  onChange={(all) => setChosen(all ? idsOf(students) : [])}
                />
              )
            }
            renderRow={(option) => (
              <StudentCheckRow
                {...option}
                isChecked={chosen.includes(option.value)}
                onToggle={toggleStudent}
              />
            )}
          />
        )}
      </Loaded>
    </Page>
  );
}
