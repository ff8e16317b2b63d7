import { fold } from '@/lib/text';
import type { SchoolClass } from './repository';

/** "7-A Science": the name, with the subject unless the name already has it. */
export function classTitle({ name, subject }: Pick<SchoolClass, 'name' | 'subject'>): string {
  return fold(name).includes(fold(subject)) ? name : `${name} ${subject}`;
}
