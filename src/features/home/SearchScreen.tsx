import { plural, t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/fields/TextField';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { SwitchRow } from '@/components/rows';
import { Table } from '@/components/Table';
import { classTitle } from '@/features/classes/classTitle';
import { listClasses, listClassYears } from '@/features/classes/repository';
import { getYearOrActive } from '@/features/schoolYear/repository';
import { listYearStudents } from '@/features/students/repository';
import { byName, matchesStudent, type Student } from '@/features/students/student';
import { StudentLink } from '@/features/students/StudentLink';
import { useRead } from '@/hooks/useRead';
import { byId } from '@/lib/collections';
import type { Db } from '@/lib/db/database';
import { found } from '@/lib/errors';
import { dotted } from '@/lib/text';

interface Child {
  student: Student;
  place: string;
}

/** Each child once, in their latest class; the profile leads to the others. */
async function listChildren(db: Db, years: string[]): Promise<Child[]> {
  const children = new Map<string, Child>();
  for (const year of [...years].sort()) {
    const classes = byId(await listClasses(db, year));
    const students = (await listYearStudents(db, year)).sort((a, b) => Number(a.active) - Number(b.active));
    for (const student of students)
      children.set(student.personId, {
        student,
        place: dotted(classTitle(found(classes.get(student.classId))), years.length > 1 && year),
      });
  }
  return [...children.values()].sort((a, b) => byName(a.student, b.student));
}

export function SearchScreen(): ReactElement {
  const { year } = useLocalSearchParams<{ year?: string }>();
  const [search, setSearch] = useState('');
  const [everyYear, setEveryYear] = useState(false);
  const years = useRead(['classYears'], listClassYears).data ?? [];
  const query = useRead(['children', year, everyYear], async (db) =>
    listChildren(db, everyYear ? await listClassYears(db) : [(await getYearOrActive(db, year)).name]),
  );

  const typed = search.trim();
  const isExact = ({ student }: Child): number => Number(typed !== '' && student.schoolNo === typed);
  const matches = (query.data ?? [])
    .filter(({ student }) => !typed || matchesStudent(student, typed))
    .sort((a, b) => isExact(b) - isExact(a));
  const count = matches.length;

  return (
    <Page title={t`Find a student`} subtitle={t`In all your classes`} scroll={false}>
      <Table
        items={matches}
        initialItemCount={16}
        keyOf={({ student }) => student.id}
        head={[plural(count, { one: '# student', other: '# students' })]}
        renderRow={({ student, place }) => <StudentLink student={student} detail={place} />}
        header={
          <>
            <SearchField label={t`Name or number`} value={search} onChangeText={setSearch} autoFocus />
            {years.length > 1 && (
              <SwitchRow label={t`Search every year`} checked={everyYear} onChange={setEveryYear} />
            )}
          </>
        }
        footer={
          <Loaded query={query}>
            {() =>
              count === 0 && (
                <EmptyState
                  icon="search"
                  title={t`No student found`}
                  message={t`Try a part of the name, or the school number.`}
                />
              )
            }
          </Loaded>
        }
      />
    </Page>
  );
}
