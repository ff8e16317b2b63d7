import type { Database } from '@/lib/db/database';
import { forgetTokens } from '@/lib/drive/tokens';
import type { Services } from '@/providers/services';
import { isOnline, withDrive } from './connection';
import { type BackupQueue, createQueue } from './queue';

const queues = new WeakMap<Database, BackupQueue>();

export function queueOf(services: Services): BackupQueue {
  const queue =
    queues.get(services.database) ??
    createQueue(services, { isOnline, withStore: (work) => withDrive(services, ({ store }) => work(store)) });
  queues.set(services.database, queue);
  return queue;
}

export async function disconnectDrive(services: Services): Promise<void> {
  await queueOf(services).cancel();
  await services.settings.update({ driveConnected: false });
  await forgetTokens(services.devices.secrets);
}
