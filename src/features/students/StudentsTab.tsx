import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '@/components/layout';
import { Loaded } from '@/components/Loaded';
import { Table } from '@/components/Table';
import { useClassId } from '@/features/classes/useClass';
import { useRead } from '@/hooks/useRead';
import { listStudents } from './repository';
import { StudentName } from './StudentName';

export function StudentsTab(): ReactElement {
  const classId = useClassId();
  return (
    <Loaded query={useRead(['students', classId], (db) => listStudents(db, classId))} as="body">
      {(students) => (
        <Table
          items={students}
          keyOf={({ id }) => id}
          head={[t`Students`]}
          renderRow={(student, index) => (
            <View style={layout.row}>
              <StudentName student={student} position={index + 1} />
            </View>
          )}
        />
      )}
    </Loaded>
  );
}
