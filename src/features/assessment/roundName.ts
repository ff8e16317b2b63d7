import { formatDay } from '@/lib/dates';
import { dotted } from '@/lib/text';
import type { Round } from './repository';

export function roundName({ title, date }: Round): string {
  return dotted(title, formatDay(date));
}
