import { t } from '@lingui/core/macro';
import { UserError } from '@/lib/errors';

export type DriveProblem =
  | 'unanswered'
  | 'rateLimited'
  | 'unavailable'
  | 'refused'
  | 'full'
  | 'policy'
  | 'dailyLimit'
  | 'forbidden'
  | 'rejected'
  | 'missing';

export function describeProblem(problem: DriveProblem): string {
  switch (problem) {
    case 'unanswered':
      return t`Google Drive didn't answer. Check your connection.`;
    case 'rateLimited':
      return t`Google Drive is getting too many requests right now.`;
    case 'unavailable':
      return t`Google Drive is having trouble right now.`;
    case 'refused':
      return t`Google refused access to your Drive. Connect again and allow it.`;
    case 'full':
      return t`Your Google Drive is full. Free some space there, or save a backup file.`;
    case 'policy':
      return t`This account's administrator doesn't allow Drive apps. Connect another account, or save a backup file.`;
    case 'dailyLimit':
      return t`Çetele has reached Google's limit for today. Try tomorrow, or save a backup file.`;
    case 'forbidden':
      return t`Google doesn't let Çetele open this file. Download it in the Drive app, then restore from the file.`;
    case 'rejected':
      return t`Google Drive rejected the request. Update the app, or save a backup file.`;
    case 'missing':
      return t`This backup is no longer in Google Drive.`;
  }
}

export class DriveError extends UserError {
  readonly problem: DriveProblem;

  constructor(problem: DriveProblem) {
    super(describeProblem(problem));
    this.problem = problem;
  }
}

export function problemOf(error: unknown): DriveProblem | null {
  return error instanceof DriveError ? error.problem : null;
}
