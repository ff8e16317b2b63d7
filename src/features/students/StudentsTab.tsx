import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { showMenu } from '@/components/dialogs/prompts';
import { EmptyState } from '@/components/EmptyState';
import { Choices } from '@/components/fields/Choices';
import { SearchField } from '@/components/fields/TextField';
import { layout } from '@/components/layout';
import { Loaded } from '@/components/Loaded';
import { PageBody } from '@/components/Page';
import { Table } from '@/components/Table';
import { useClassId } from '@/features/classes/useClass';
import { useWrite } from '@/hooks/useWrite';
import { idsOf } from '@/lib/collections';
import { NoStudents } from './NoStudents';
import { reorderStudents } from './repository';
import { byName, bySchoolNo, fullName, matchesStudent, type Student } from './student';
import { StudentLink } from './StudentLink';
import { useStudentActions } from './useStudentActions';
import { useStudents } from './useStudents';

function Roll({ classId, students }: { classId: string; students: Student[] }): ReactElement {
  const write = useWrite();
  const { add, showActions } = useStudentActions();
  const [search, setSearch] = useState('');
  const [group, setGroup] = useState<'active' | 'left'>('active');
  const importList = (): void => router.push(`/import?classId=${classId}`);

  if (students.length === 0) {
    return (
      <PageBody>
        <NoStudents classId={classId} />
      </PageBody>
    );
  }

  const left = students.filter(({ active }) => !active).length;
  const present = students.length - left;
  const showsLeft = group === 'left' && left > 0;
  const shown = students.filter((student) =>
    search.trim() ? matchesStudent(student, search) : student.active !== showsLeft,
  );
  const count = shown.length;
  const sort = (order: typeof byName): unknown =>
    write((db) => reorderStudents(db, classId, idsOf([...students].sort(order))));

  const showListActions = (): unknown =>
    showMenu(t`Class list`, [
      { label: t`Sort by number`, icon: 'hash', onPress: () => sort(bySchoolNo) },
      { label: t`Sort by name`, icon: 'type', onPress: () => sort(byName) },
      { label: t`Reorder`, icon: 'move', onPress: () => router.push(`/class/${classId}/reorder`) },
      {
        label: t`Log behaviour`,
        hint: t`For several students at once`,
        icon: 'smile',
        onPress: () => router.push(`/class/${classId}/behaviour`),
      },
      {
        label: t`Add another subject`,
        hint: t`A new class with the same students`,
        icon: 'layers',
        onPress: () => router.push(`/class/${classId}/subject`),
      },
    ]);

  function renderRow(student: Student, index: number): ReactElement {
    const name = fullName(student);
    return (
      <View style={layout.tightRow}>
        <StudentLink student={student} position={index + 1} />
        <IconButton
          icon="more-vertical"
          label={t`Actions for ${name}`}
          onPress={() => showActions(student)}
        />
      </View>
    );
  }

  return (
    <PageBody
      scroll={false}
      footer={
        <>
          <Button label={t`Import list`} icon="upload" kind="outlined" onPress={importList} grow />
          <Button label={t`Add student`} icon="user-plus" onPress={() => void add(classId)} grow />
        </>
      }
    >
      <Table
        items={shown}
        keyOf={({ id }) => id}
        head={[plural(count, { one: '# student', other: '# students' })]}
        renderRow={renderRow}
        header={
          <>
            <View style={layout.row}>
              <View style={layout.fill}>
                <SearchField label={t`Name or number`} value={search} onChangeText={setSearch} />
              </View>
              <IconButton icon="sliders" label={t`Class list`} onPress={showListActions} />
            </View>
            {left > 0 && (
              <Choices
                label={t`Students`}
                hideLabel
                value={group}
                onChange={setGroup}
                options={[
                  { value: 'active', label: t`Active (${present})` },
                  { value: 'left', label: t`Left (${left})` },
                ]}
              />
            )}
          </>
        }
        footer={
          count === 0 && (
            <EmptyState
              icon="search"
              title={t`No student found`}
              message={t`Try a part of the name, or the school number.`}
            />
          )
        }
      />
    </PageBody>
  );
}

export function StudentsTab(): ReactElement {
  const classId = useClassId();
  return (
    <Loaded query={useStudents(classId)} as="body">
      {(students) => <Roll classId={classId} students={students} />}
    </Loaded>
  );
}
