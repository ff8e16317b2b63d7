import { t } from '@lingui/core/macro';
import type { IconName } from '@/components/Icon';
import { type Day, daysBetween, formatDay, toDay } from '@/lib/dates';
import { describeProblem } from '@/lib/drive/problems';
import type { Settings } from '@/lib/settings';
import type { Tone } from '@/theme/tokens';

const REMIND_AFTER_DAYS = 14;

export interface Reminder {
  tone: Tone;
  icon: IconName;
  title: string;
  message: string;
}

export function describeChanges(since: number): string {
  const date = formatDay(toDay(since));
  return t`Changes since ${date} are only on this phone.`;
}

function whyQueued({ driveConnected, driveProblem }: Settings): string {
  if (!driveConnected) return t`It will run once you are online and Google Drive is connected.`;
  if (!driveProblem) return t`It will run as soon as you are online.`;
  return `${describeProblem(driveProblem)} ${t`Çetele will try again by itself.`}`;
}

/** The one thing that the teacher should know about backup, if any. */
export function reminderFor(settings: Settings, today: Day): Reminder | null {
  const { backupQueued, changedSince, driveProblem } = settings;
  if (driveProblem === 'refused') {
    const reason = describeProblem(driveProblem);
    const message = backupQueued ? `${reason} ${t`Your backup stays queued.`}` : reason;
    return { tone: 'warning', icon: 'link', title: t`Reconnect Google Drive`, message };
  }
  if (backupQueued)
    return { tone: 'warning', icon: 'cloud-off', title: t`Backup queued`, message: whyQueued(settings) };
  if (driveProblem) {
    const message = describeProblem(driveProblem);
    return { tone: 'danger', icon: 'alert-circle', title: t`Couldn't back up`, message };
  }
  if (changedSince === null || daysBetween(toDay(changedSince), today) < REMIND_AFTER_DAYS) return null;
  const message = describeChanges(changedSince);
  return { tone: 'neutral', icon: 'upload-cloud', title: t`Time for a backup`, message };
}
