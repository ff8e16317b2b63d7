import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { LIMITS } from '@/config/limits';
import { UserError } from '@/lib/errors';

const MB = 1024 * 1024;

/** `advice` names the cause, or what to try instead. */
export function unreadable(advice: string): UserError {
  return new UserError(`${t`Couldn't read this file`}. ${advice}`);
}

export function damaged(): UserError {
  return unreadable(t`It is damaged, or is not an Excel, CSV, Word or PDF file. Ask for a new copy.`);
}

export function passwordProtected(): UserError {
  return unreadable(t`It is protected by a password. Save a copy without one.`);
}

export function checkFileSize(bytes: number, maxBytes: number): void {
  const megabytes = Math.round(maxBytes / MB);
  if (bytes > maxBytes) throw new UserError(t`This file is larger than the limit of ${megabytes} MB.`);
}

export function checkUnpackedSize(bytes: number): void {
  const megabytes = LIMITS.unpackedBytes / MB;
  if (bytes > LIMITS.unpackedBytes)
    throw new UserError(t`This file unpacks to more than the limit of ${megabytes} MB.`);
}

export function checkRowCount(count: number): void {
  if (count <= LIMITS.fileRows) return;
  const limit = i18n.number(LIMITS.fileRows);
  throw new UserError(t`This file has more than the limit of ${limit} rows.`);
}

export function checkColumnCount(count: number): void {
  const limit = LIMITS.fileColumns;
  if (count > limit) throw new UserError(t`This file has more than the limit of ${limit} columns.`);
}

export function checkPageCount(count: number): void {
  const limit = LIMITS.pdfPages;
  if (count > limit) throw new UserError(t`This file has more than the limit of ${limit} pages.`);
}
