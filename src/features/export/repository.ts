import { desc, eq, getTableColumns } from 'drizzle-orm';
import { listClasses } from '@/features/classes/repository';
import type { Note } from '@/features/notes/repository';
import type { PlanRow } from '@/features/plan/plan';
import { listPlanRows } from '@/features/plan/repository';
import { type ClassRecord, loadClassRecord } from '@/features/reports/classRecord';
import type { SchoolYear } from '@/features/schoolYear/calendar';
import { getActiveYear, getYear } from '@/features/schoolYear/repository';
import { isAmong } from '@/lib/db/bulk';
import type { Db } from '@/lib/db/database';
import { notes, students } from '@/lib/db/schema';
import type { OnProgress } from '@/lib/documents/steps';

/** All that a class's documents are made from. */
export interface Material extends ClassRecord {
  plan: PlanRow[];
  /** Newest first, each with its child, whichever class it was written in. */
  notes: (Note & { personId: string })[];
}

export async function loadMaterial(db: Db, classId: string): Promise<Material> {
  const record = await loadClassRecord(db, classId);
  const [plan, written] = await Promise.all([
    listPlanRows(db, classId),
    db
      .select({ ...getTableColumns(notes), personId: students.personId })
      .from(students)
      .innerJoin(notes, eq(notes.studentId, students.id))
      .where(
        isAmong(
          students.personId,
          record.students.map(({ personId }) => personId),
        ),
      )
      .orderBy(desc(notes.date), desc(notes.updatedAt)),
  ]);
  return { ...record, plan, notes: written };
}

export interface YearRecords {
  year: SchoolYear;
  records: ClassRecord[];
}

/** Every class of that year, or of the active one. */
export async function loadYearRecords(
  db: Db,
  name: string | undefined,
  onProgress?: OnProgress,
): Promise<YearRecords> {
  const year = await (name ? getYear(db, name) : getActiveYear(db));
  const classes = await listClasses(db, year.name);
  const records: ClassRecord[] = [];
  for (const { id } of classes) {
    records.push(await loadClassRecord(db, id));
    onProgress?.(records.length / classes.length);
  }
  return { year, records };
}
