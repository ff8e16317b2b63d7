import { t } from '@lingui/core/macro';
import { toastError } from '@/lib/toast';

/** Tells the teacher if a change to the device's own settings fails. */
export function saving(change: Promise<void>): Promise<void> {
  return change.catch((error: unknown) => toastError(error, t`Couldn't save. That change was not made.`));
}
