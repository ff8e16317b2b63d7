import { t } from '@lingui/core/macro';
import { pickMany } from '@/components/dialogs/pickers';
import { classTitle } from '@/features/classes/classTitle';
import type { Write } from '@/hooks/useWrite';
import type { Database } from '@/lib/db/database';
import { listSubjectsBehind, mirrorStudents } from './transfers';

/** After students joined, left or came back, offers the same to the class's other subjects. Silent if it has none. */
export async function offerToOtherSubjects(
  database: Database,
  write: Write,
  classId: string,
  studentIds: string[],
  exceptClassId?: string,
): Promise<void> {
  const { children, subjects } = await database.read((db) => listSubjectsBehind(db, classId, studentIds));
  const options = subjects
    .filter(({ id }) => id !== exceptClassId)
    .map((subject) => ({ value: subject.id, label: classTitle(subject) }));
  if (options.length === 0) return;

  const chosen = await pickMany({
    title: t`Do the same in the other subjects?`,
    message: t`These classes have the same students.`,
    icon: 'users',
    action: t`Apply`,
    options,
    ticked: options.map(({ value }) => value),
  });
  if (!chosen) return;
  await write(async (db) => {
    for (const otherId of chosen) await mirrorStudents(db, children, otherId);
  });
}
