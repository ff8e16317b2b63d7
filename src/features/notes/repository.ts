import { desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { insertRows, upsertRows } from '@/lib/db/bulk';
import type { Db } from '@/lib/db/database';
import { behaviour, notes, students } from '@/lib/db/schema';
import { newId } from '@/lib/ids';

export type Note = typeof notes.$inferSelect;
export type BehaviourEntry = typeof behaviour.$inferSelect;
export type Behaviour = Pick<BehaviourEntry, 'kind' | 'label'>;

/** A child's notes from every class, newest first. */
export function listNotes(db: Db, personId: string): Promise<Note[]> {
  return db
    .select(getTableColumns(notes))
    .from(students)
    .innerJoin(notes, eq(notes.studentId, students.id))
    .where(eq(students.personId, personId))
    .orderBy(desc(notes.date), desc(notes.updatedAt))
    .all();
}

export async function saveNote(
  db: Db,
  { id = newId(), ...note }: Omit<Note, 'id' | 'updatedAt'> & { id?: string },
): Promise<void> {
  await upsertRows(db, notes, [notes.id], [{ ...note, id, updatedAt: Date.now() }]);
}

export async function deleteNote(db: Db, noteId: string): Promise<void> {
  await db.delete(notes).where(eq(notes.id, noteId));
}

/** A child's behaviour log from every class, newest first. */
export function listBehaviour(db: Db, personId: string): Promise<BehaviourEntry[]> {
  return db
    .select(getTableColumns(behaviour))
    .from(students)
    .innerJoin(behaviour, eq(behaviour.studentId, students.id))
    .where(eq(students.personId, personId))
    .orderBy(desc(behaviour.date), sql`${behaviour}.rowid desc`)
    .all();
}

export async function logBehaviour(
  db: Db,
  studentIds: string[],
  entry: Omit<BehaviourEntry, 'id' | 'studentId'>,
): Promise<void> {
  await insertRows(
    db,
    behaviour,
    studentIds.map((studentId) => ({ ...entry, id: newId(), studentId })),
  );
}

export async function deleteBehaviour(db: Db, entryId: string): Promise<void> {
  await db.delete(behaviour).where(eq(behaviour.id, entryId));
}
