import { t } from '@lingui/core/macro';

/** An error whose message is written for the teacher, in their language. */
export class UserError extends Error {}

function isDiskFull(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return /disk is full|SQLITE_FULL|ENOSPC|no space left/i.test(error.message) || isDiskFull(error.cause);
}

/** Words for any error. `fallback` says what failed when the error itself cannot. */
export function describeError(error: unknown, fallback: string): string {
  if (error instanceof UserError) return error.message;
  if (isDiskFull(error)) return t`The phone's storage is full. Free some space, then try again.`;
  return fallback;
}

/** For a record that a screen was opened on. */
export function found<T>(record: T | undefined): T {
  if (record === undefined) throw new UserError(t`This record no longer exists.`);
  return record;
}
