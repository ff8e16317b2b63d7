import { t } from '@lingui/core/macro';
import { toast } from '@/lib/toast';

/** Whether a form's list can take one more. If not, it tells the teacher the limit. */
export function hasRoom(count: number, limit: number): boolean {
  if (count >= limit) toast(t`You can add at most ${limit}.`, 'warning');
  return count < limit;
}
