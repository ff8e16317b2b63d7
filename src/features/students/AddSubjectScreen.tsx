import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Loaded } from '@/components/Loaded';
import { ClassForm } from '@/features/classes/ClassForm';
import { classTitle } from '@/features/classes/classTitle';
import { useClass, useClassId } from '@/features/classes/useClass';
import { useWrite } from '@/hooks/useWrite';
import { toast } from '@/lib/toast';
import { addSubject } from './transfers';

export function AddSubjectScreen(): ReactElement {
  const classId = useClassId();
  const write = useWrite();
  return (
    <Loaded query={useClass(classId)} as="page">
      {(source) => (
        <ClassForm
          title={t`Add another subject`}
          initial={{
            name: source.name,
            subject: '',
            gradeLevel: source.gradeLevel,
            schoolYear: source.schoolYear,
          }}
          onSave={async (fields, leave) => {
            if (!(await write((db) => addSubject(db, classId, fields)))) return;
            const name = classTitle(fields);
            toast(t`${name} was added.`);
            leave();
          }}
        />
      )}
    </Loaded>
  );
}
