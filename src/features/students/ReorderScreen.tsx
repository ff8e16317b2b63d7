import type { ReactElement } from 'react';
import { Loaded } from '@/components/Loaded';
import { ReorderPage } from '@/components/ReorderPage';
import { useClassId } from '@/features/classes/useClass';
import { useWrite } from '@/hooks/useWrite';
import { idsOf } from '@/lib/collections';
import { reorderStudents } from './repository';
import { fullName } from './student';
import { useStudents } from './useStudents';

export function ReorderScreen(): ReactElement {
  const classId = useClassId();
  const write = useWrite();
  return (
    <Loaded query={useStudents(classId)} as="page">
      {(students) => (
        <ReorderPage
          items={students
            .filter(({ active }) => active)
            .map((student) => ({ id: student.id, label: fullName(student) }))}
          onChange={(items) => write((db) => reorderStudents(db, classId, idsOf(items)))}
        />
      )}
    </Loaded>
  );
}
