import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { confirmDelete } from '@/components/dialogs/prompts';
import { Loaded } from '@/components/Loaded';
import { useServices } from '@/hooks/useServices';
import { useWrite } from '@/hooks/useWrite';
import { goHome } from '@/lib/navigation';
import { ClassForm } from './ClassForm';
import { classTitle } from './classTitle';
import { countClassLoss, deleteClass } from './removal';
import { updateClass } from './repository';
import { useClass, useClassId } from './useClass';

export function EditClassScreen(): ReactElement {
  const classId = useClassId();
  const { database } = useServices();
  const write = useWrite();

  async function remove(name: string): Promise<boolean> {
    const { students, scales, tasks, marks, notes } = await database.read((db) =>
      countClassLoss(db, classId),
    );
    const loss = [
      plural(students, { one: '# student', other: '# students' }),
      plural(scales, { one: '# scale', other: '# scales' }),
      plural(tasks, { one: '# task', other: '# tasks' }),
      plural(marks, { one: '# mark', other: '# marks' }),
      plural(notes, { one: '# note', other: '# notes' }),
    ].join(', ');
    const sure = await confirmDelete(
      t`Delete ${name}?`,
      t`Its plan and all its records go with it: ${loss}. This cannot be undone.`,
    );
    return sure && (await write((db) => deleteClass(db, classId))) !== null;
  }

  return (
    <Loaded query={useClass(classId)} as="page">
      {({ name, subject, gradeLevel, schoolYear }) => (
        <ClassForm
          title={t`Edit class`}
          initial={{ name, subject, gradeLevel, schoolYear }}
          onSave={async (fields, leave) => {
            if (await write((db) => updateClass(db, classId, fields))) leave();
          }}
          renderExtra={(leave) => (
            <Button
              label={t`Delete class`}
              kind="dangerOutlined"
              icon="trash-2"
              onPress={async () => (await remove(classTitle({ name, subject }))) && leave(goHome)}
            />
          )}
        />
      )}
    </Loaded>
  );
}
