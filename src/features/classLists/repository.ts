import { sql } from 'drizzle-orm';
import {
  type ClassFields,
  createClass,
  getClass,
  listClasses,
  type SchoolClass,
} from '@/features/classes/repository';
import { getActiveYear } from '@/features/schoolYear/repository';
import {
  addStudents,
  listStudents,
  reorderStudents,
  setLeftOn,
  updateStudents,
} from '@/features/students/repository';
import { bySchoolNo, numberKey, type Student, type StudentFields } from '@/features/students/student';
import { groupBy, idsOf } from '@/lib/collections';
import type { Day } from '@/lib/dates';
import { isAmong } from '@/lib/db/bulk';
import type { Db } from '@/lib/db/database';
import {
  assessments,
  attendance,
  behaviour,
  notes,
  participation,
  students,
  taskProgress,
} from '@/lib/db/schema';
import { UserError } from '@/lib/errors';
import type { Comparison, Enrolled, Match } from './compare';
import { sizeRefusal } from './limit';
import { nameKey } from './similarNames';

export interface ClassWithRoll extends SchoolClass {
  roll: Enrolled[];
}

export interface ImportTargets {
  schoolYear: string;
  /** The class being imported into or, from Home, every class of the year. */
  classes: ClassWithRoll[];
}

export interface ClassImport extends Comparison {
  /** An existing class's id, or the class to create. */
  target: string | ClassFields;
  /** The missing students whom the teacher marked as left. */
  leaverIds: string[];
  /** The students of the same class in other subjects. */
  classmates: Student[];
}

const RECORDS = [assessments, participation, taskProgress, attendance, notes, behaviour];

export async function loadTargets(db: Db, classId?: string): Promise<ImportTargets> {
  const own = classId ? await getClass(db, classId) : undefined;
  const schoolYear = own?.schoolYear ?? (await getActiveYear(db)).name;
  const classes = own ? [own] : await listClasses(db, schoolYear);
  const anyRecord = sql.join(
    RECORDS.map((table) => sql`exists (select 1 from ${table} where studentId = same.id)`),
    sql` or `,
  );
  const rows = await db
    .select({
      student: students,
      hasRecords:
        sql`exists (select 1 from ${students} same where same.personId = ${students}.personId and (${anyRecord}))`.mapWith(
          Boolean,
        ),
    })
    .from(students)
    .where(isAmong(students.classId, idsOf(classes)))
    .orderBy(students.orderIndex);
  const rolls = groupBy(
    rows.map(({ student, hasRecords }) => ({ ...student, hasRecords })),
    (student) => student.classId,
  );
  return { schoolYear, classes: classes.map((found) => ({ ...found, roll: rolls.get(found.id) ?? [] })) };
}

const identity = (person: StudentFields): string => `${numberKey(person.schoolNo)} ${nameKey(person)}`;

/** A newcomer whom another subject already has is the same person. A class kept in number order stays so. */
async function addNewcomers(
  db: Db,
  classId: string,
  newcomers: StudentFields[],
  classmates: Student[],
): Promise<Student[]> {
  const roll = await listStudents(db, classId);
  const people = new Map(
    classmates
      .filter(({ schoolNo, personId }) => schoolNo && !roll.some((own) => own.personId === personId))
      .map((student) => [identity(student), student.personId]),
  );
  const added = await addStudents(
    db,
    classId,
    newcomers.map((fields) => ({ ...fields, personId: people.get(identity(fields)) })),
  );
  const active = roll.filter((student) => student.active);
  const wasInOrder =
    active.length > 0 && [...active].sort(bySchoolNo).every((student, index) => student === active[index]);
  if (wasInOrder && added.length > 0)
    await reorderStudents(db, classId, idsOf([...roll, ...added].sort(bySchoolNo)));
  return added;
}

/** Gives the class, and the students who joined it, left it or came back. */
export async function saveImport(
  db: Db,
  list: ClassImport,
  today: Day,
): Promise<{ classId: string; movedIds: string[] }> {
  const refusal = sizeRefusal(list.matches.length);
  if (refusal) throw new UserError(refusal);
  if (list.matches.some(({ status }) => status === 'unsure')) throw new Error('A row is still in doubt');

  const known = (wanted: Match['status']): (StudentFields & { id: string })[] =>
    list.matches.flatMap(({ status, student, fields }) =>
      student && status === wanted ? { id: student.id, ...fields } : [],
    );
  const leaverIds = idsOf(
    list.missing.filter((student) => list.displaced.includes(student) || list.leaverIds.includes(student.id)),
  );
  const [returners, edits] = [known('returning'), [...known('updated'), ...known('returning')]];
  const newcomers = list.matches.filter(({ status }) => status === 'new').map(({ fields }) => fields);

  // In this order, each step frees the numbers that the next may need.
  const classId = typeof list.target === 'string' ? list.target : await createClass(db, list.target);
  if (leaverIds.length > 0) await setLeftOn(db, leaverIds, today);
  if (edits.length > 0) await updateStudents(db, edits);
  if (returners.length > 0) await setLeftOn(db, idsOf(returners), null);
  const added = await addNewcomers(db, classId, newcomers, list.classmates);
  return { classId, movedIds: [...leaverIds, ...idsOf(returners), ...idsOf(added)] };
}
