// One child in several classes.
import { eq } from 'drizzle-orm';
import { countStudentLoss, deleteStudents, type StudentLoss } from '@/features/classes/removal';
import {
  type ClassFields,
  createClass,
  getClass,
  listClasses,
  type SchoolClass,
} from '@/features/classes/repository';
import { groupBy } from '@/lib/collections';
import type { Day } from '@/lib/dates';
import { isAmong } from '@/lib/db/bulk';
import type { Db } from '@/lib/db/database';
import { students } from '@/lib/db/schema';
import { found } from '@/lib/errors';
import { fold } from '@/lib/text';
import { addStudents, getStudent, listStudents, listYearStudents, setLeftOn } from './repository';
import { fullName, numberKey, type Student } from './student';

export function countLoss(db: Db, studentId: string): Promise<StudentLoss> {
  return countStudentLoss(db, eq(students.id, studentId));
}

export function deleteStudent(db: Db, studentId: string): Promise<void> {
  return deleteStudents(db, eq(students.id, studentId));
}

/** The child's row in a class: a linked one, or one that was entered there with the same number and name. */
function rowOf(child: Student, roll: Student[]): Student | undefined {
  const isSame = (row: Student): boolean =>
    numberKey(row.schoolNo) === numberKey(child.schoolNo) && fold(fullName(row)) === fold(fullName(child));
  return (
    roll.find(({ personId }) => personId === child.personId) ??
    (child.schoolNo ? roll.find(isSame) : undefined)
  );
}

/** Does nothing if both persons have a row in the same class, since (classId, personId) is unique. */
async function mergePersons(db: Db, sourceId: string, targetId: string): Promise<void> {
  const rows = await db
    .select()
    .from(students)
    .where(isAmong(students.personId, [sourceId, targetId]));
  if (new Set(rows.map(({ classId }) => classId)).size < rows.length) return;
  await db.update(students).set({ personId: targetId }).where(eq(students.personId, sourceId));
}

/** Makes another class agree on whether these children are in it. */
export async function mirrorStudents(db: Db, children: Student[], classId: string): Promise<void> {
  const roll = await listStudents(db, classId);
  const newcomers: Student[] = [];
  for (const child of children) {
    const row = rowOf(child, roll);
    if (!row && child.active) newcomers.push(child);
    if (row && row.personId !== child.personId) await mergePersons(db, row.personId, child.personId);
    if (row && row.active !== child.active) await setLeftOn(db, [row.id], child.leftOn);
  }
  await addStudents(db, classId, newcomers);
}

/** A new class with the same children. */
export async function addSubject(db: Db, fromClassId: string, fields: ClassFields): Promise<string> {
  const classId = await createClass(db, fields);
  await mirrorStudents(db, await listStudents(db, fromClassId), classId);
  return classId;
}

/** The child leaves one class, where their marks stay, and joins another. Gives their new row's id. */
export async function moveStudent(db: Db, studentId: string, toClassId: string, day: Day): Promise<string> {
  const child = await getStudent(db, studentId);
  await mirrorStudents(db, [{ ...child, active: true, leftOn: null }], toClassId);
  await setLeftOn(db, [studentId], child.leftOn ?? day);
  return found(rowOf(child, await listStudents(db, toClassId))).id;
}

/** The class's other subjects, which share most of its children, that disagree about these students. */
export async function listSubjectsBehind(
  db: Db,
  classId: string,
  studentIds: string[],
): Promise<{ children: Student[]; subjects: SchoolClass[] }> {
  const { schoolYear } = await getClass(db, classId);
  const rolls = groupBy(await listYearStudents(db, schoolYear), (student) => student.classId);
  const own = rolls.get(classId) ?? [];
  const persons = new Set(own.map(({ personId }) => personId));
  const children = own.filter(({ id }) => studentIds.includes(id));

  const subjects = (await listClasses(db, schoolYear)).filter(({ id }) => {
    const roll = rolls.get(id) ?? [];
    const shared = roll.filter(({ personId }) => persons.has(personId)).length;
    const isSameGroup = id !== classId && 2 * shared > Math.max(roll.length, own.length - children.length);
    return isSameGroup && children.some((child) => (rowOf(child, roll)?.active ?? false) !== child.active);
  });
  return { children, subjects };
}
