import { t } from '@lingui/core/macro';
import { eq, getTableColumns } from 'drizzle-orm';
import { LIMITS } from '@/config/limits';
import { byId, idsOf } from '@/lib/collections';
import type { Day } from '@/lib/dates';
import { insertRows, isAmong, upsertRows } from '@/lib/db/bulk';
import type { Db } from '@/lib/db/database';
import { classes, students } from '@/lib/db/schema';
import { found, UserError } from '@/lib/errors';
import { newId } from '@/lib/ids';
import { fullName, numberKey, type Student, type StudentFields } from './student';

/** In the teacher's order, with those who left. */
export function listStudents(db: Db, classId: string): Promise<Student[]> {
  return db.select().from(students).where(eq(students.classId, classId)).orderBy(students.orderIndex).all();
}

export function listYearStudents(db: Db, schoolYear: string): Promise<Student[]> {
  return db
    .select(getTableColumns(students))
    .from(classes)
    .innerJoin(students, eq(students.classId, classes.id))
    .where(eq(classes.schoolYear, schoolYear))
    .all();
}

export async function getStudent(db: Db, studentId: string): Promise<Student> {
  return found(await db.select().from(students).where(eq(students.id, studentId)).get());
}

/** Refuses a class list that is too long or gives one number to two children. */
function checkRoll(roll: Student[]): void {
  const active = roll.filter((student) => student.active);
  const [count, limit] = [active.length, LIMITS.studentsPerClass];
  if (count > limit)
    throw new UserError(t`A class holds at most ${limit} students. This would make ${count}.`);

  const holders = new Map<string, string>();
  for (const student of active.filter(({ schoolNo }) => schoolNo)) {
    const number = numberKey(student.schoolNo);
    const name = holders.get(number);
    if (name) throw new UserError(t`Number ${number} already belongs to ${name}.`);
    holders.set(number, fullName(student));
  }
}

/** Adds to the end of the list. A `personId` makes the new row another class's child. */
export async function addStudents(
  db: Db,
  classId: string,
  newcomers: (StudentFields & { personId?: string })[],
): Promise<Student[]> {
  const roll = await listStudents(db, classId);
  const next = (roll.at(-1)?.orderIndex ?? -1) + 1;
  const rows = newcomers.map(({ schoolNo, firstName, lastName, personId = newId() }, index) => ({
    id: newId(),
    classId,
    personId,
    schoolNo,
    firstName,
    lastName,
    orderIndex: next + index,
    active: true,
    leftOn: null,
  }));
  checkRoll([...roll, ...rows]);
  await insertRows(db, students, rows);
  return rows;
}

async function saveChecked(db: Db, changed: Student[]): Promise<void> {
  const isChanged = byId(changed);
  for (const classId of new Set(changed.map((student) => student.classId))) {
    const kept = (await listStudents(db, classId)).filter(({ id }) => !isChanged.has(id));
    checkRoll([...kept, ...changed.filter((student) => student.classId === classId)]);
  }
  // Blanked first, so that two students can swap numbers.
  await db
    .update(students)
    .set({ schoolNo: '' })
    .where(isAmong(students.id, idsOf(changed)));
  await upsertRows(db, students, [students.id], changed);
}

/** A corrected name reaches the child in every class; a corrected number, wherever they had the old one. */
export async function updateStudents(db: Db, edits: (StudentFields & { id: string })[]): Promise<void> {
  const before = await db
    .select()
    .from(students)
    .where(isAmong(students.id, idsOf(edits)));
  const everywhere = await db
    .select()
    .from(students)
    .where(
      isAmong(
        students.personId,
        before.map(({ personId }) => personId),
      ),
    );
  const editOf = byId(edits);
  const changed = everywhere.map((row) => {
    const source = found(before.find(({ personId }) => personId === row.personId));
    const { schoolNo, firstName, lastName } = found(editOf.get(source.id));
    return {
      ...row,
      firstName,
      lastName,
      schoolNo: row.schoolNo === source.schoolNo ? schoolNo : row.schoolNo,
    };
  });
  await saveChecked(db, changed);
}

/** Marks students as left from that day on or, with null, as back in the class. */
export async function setLeftOn(db: Db, studentIds: string[], leftOn: Day | null): Promise<void> {
  const rows = await db.select().from(students).where(isAmong(students.id, studentIds));
  await saveChecked(
    db,
    rows.map((row) => ({ ...row, leftOn, active: leftOn === null })),
  );
}

/** Students who are not named keep their order, after the others. */
export async function reorderStudents(db: Db, classId: string, orderedIds: string[]): Promise<void> {
  const roll = await listStudents(db, classId);
  const order = [...new Set([...orderedIds, ...idsOf(roll)])];
  await upsertRows(
    db,
    students,
    [students.id],
    roll.map((row) => ({ ...row, orderIndex: order.indexOf(row.id) })),
  );
}
