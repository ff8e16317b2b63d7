import { t } from '@lingui/core/macro';
import { pickMany } from '@/components/dialogs/pickers';
import { inform } from '@/components/dialogs/prompts';
import { idsOf } from '@/lib/collections';
import type { Database } from '@/lib/db/database';
import { classTitle } from './classTitle';
import { getClass, listClasses } from './repository';

/** Asks which other classes of the year get a copy. Those of the same grade and subject start ticked. */
export async function pickOtherClasses(
  database: Database,
  classId: string,
  message: string,
): Promise<string[] | undefined> {
  const source = await database.read((db) => getClass(db, classId));
  const all = await database.read((db) => listClasses(db, source.schoolYear));
  const others = all.filter(({ id }) => id !== classId);
  const title = t`Copy to other classes`;
  if (others.length === 0) {
    await inform({ title, message: t`This school year has no other class yet.` });
    return undefined;
  }
  return pickMany({
    title,
    message,
    icon: 'copy',
    action: t`Copy`,
    options: others.map((other) => ({ value: other.id, label: classTitle(other) })),
    ticked: idsOf(
      others.filter((other) => other.gradeLevel === source.gradeLevel && other.subject === source.subject),
    ),
  });
}
