import { t } from '@lingui/core/macro';
import { LIMITS } from '@/config/limits';
import { UserError } from '@/lib/errors';
import { formatNumber } from '@/lib/numbers';

export function formatSize(bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1024);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${formatNumber(Math.round(kilobytes / 102.4) / 10)} MB`;
}

export function checkSize(bytes: number): void {
  const limit = formatSize(LIMITS.backupBytes);
  if (bytes > LIMITS.backupBytes) throw new UserError(t`A backup can be at most ${limit}.`);
}
