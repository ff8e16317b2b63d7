import { t } from '@lingui/core/macro';
import { confirm } from '@/components/dialogs/prompts';
import { formatMoment } from '@/lib/dates';
import { problemOf } from '@/lib/drive/problems';
import { toast, toastError } from '@/lib/toast';
import type { Services } from '@/providers/services';
import { isEmpty } from '../file/counts';
import { restoreFromDrive } from '../restore/restoreFlows';
import { saving } from '../saving';
import { disconnectDrive, queueOf } from './appQueue';
import { connectDrive, isOnline, withDrive } from './connection';

export function sayNothingToBackUp(): void {
  toast(t`There is nothing to back up yet.`, 'warning');
}

async function offerNewest(services: Services): Promise<void> {
  const [newest] = await withDrive(services, ({ store }) => store.list());
  if (!newest) return toast(t`This Google account has no backups.`, 'warning');
  const moment = formatMoment(newest.createdAt);
  const message = t`Your newest backup is from ${moment}. Bring it to this phone?`;
  if (await confirm({ icon: 'download-cloud', title: t`Backup found`, message, action: t`Restore` }))
    await restoreFromDrive(services, newest);
}

async function request(services: Services): Promise<void> {
  const outcome = await queueOf(services).request();
  if (outcome === 'done') toast(t`Backed up to Google Drive`);
  if (outcome === 'empty') sayNothingToBackUp();
  // The band that says more may be scrolled out of sight.
  if (outcome === 'queued') toast(t`Backup queued`, 'warning');
  if (outcome === 'failed') toast(t`Couldn't back up`, 'danger');
}

function reportConnectionError(error: unknown): void {
  // StatusPanel already shows a refusal.
  if (problemOf(error) !== 'refused') toastError(error, t`Couldn't connect to Google Drive. Try again.`);
}

/** Signs in. An empty app is then offered its newest backup; any other runs the backup that waits. */
export async function connect(services: Services, thenBackUp = false): Promise<void> {
  try {
    if (!(await connectDrive(services))) return;
    if (await services.database.read(isEmpty)) {
      await queueOf(services).cancel();
      await offerNewest(services);
    } else if (thenBackUp || services.settings.get().backupQueued) await request(services);
  } catch (error) {
    reportConnectionError(error);
  }
}

/** Offers the newest Drive backup to an empty app, after signing in if necessary. */
export async function restoreNewest(services: Services): Promise<void> {
  if (!services.settings.get().driveConnected) return connect(services);
  await offerNewest(services).catch(reportConnectionError);
}

export async function backUpNow(services: Services): Promise<void> {
  try {
    if (!services.settings.get().driveConnected && (await isOnline())) await connect(services, true);
    else await request(services);
  } catch (error) {
    toastError(error, t`Couldn't back up`);
  }
}

export async function disconnect(services: Services): Promise<void> {
  const message = t`Your backups stay in Drive, and your records stay on this phone. Weekly backups stop.`;
  if (
    await confirm({ icon: 'cloud-off', title: t`Disconnect Google Drive?`, message, action: t`Disconnect` })
  )
    await saving(disconnectDrive(services));
}
