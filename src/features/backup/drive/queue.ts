import { type DriveProblem, problemOf } from '@/lib/drive/problems';
import type { BackupStore } from '@/lib/drive/types';
import { createStore, type Store } from '@/lib/store';
import { isEmpty } from '../file/counts';
import { backUpOnce, isWeeklyDue, type Records } from './backUpOnce';

/** Time, or connecting again, cures these. Any other problem ends the job. */
const PASSING: DriveProblem[] = ['unanswered', 'rateLimited', 'unavailable', 'refused'];

const NO_JOB = { backupQueued: false, backupAttempt: null, driveProblem: null };

export type Outcome = 'done' | 'queued' | 'failed' | 'cancelled' | 'empty';

export interface Link {
  isOnline: () => Promise<boolean>;
  withStore: (work: (store: BackupStore) => Promise<void>) => Promise<void>;
}

/** Holds at most one job, in the stored settings, and runs one backup at a time. */
export interface BackupQueue {
  /** From 0 to 1 while a backup runs, else null. */
  progress: Store<number | null>;
  /** Queues a backup, and runs it if it can. */
  request: () => Promise<Outcome>;
  /** Runs the queued backup, if there is one. */
  resume: () => Promise<void>;
  /** The same, or asks for the weekly backup when that is due. */
  catchUp: () => Promise<void>;
  cancel: () => Promise<void>;
}

export function createQueue(records: Records, link: Link): BackupQueue {
  const { database, settings } = records;
  const progress = createStore<number | null>(null);
  let running: { outcome: Promise<Outcome>; stop: AbortController } | undefined;
  // A full Drive is tried once a launch, not at every return to the app.
  let hasGivenUp = false;

  async function run(signal: AbortSignal): Promise<Outcome> {
    try {
      progress.set(0);
      if (await database.read(isEmpty)) {
        await settings.update({ ...NO_JOB, changedSince: null });
        return 'empty';
      }
      await link.withStore((store) => backUpOnce(records, store, { signal, onProgress: progress.set }));
      return 'done';
    } catch (error) {
      const driveProblem = problemOf(error);
      if (signal.aborted) return 'cancelled';
      if (!driveProblem) throw error;
      hasGivenUp = !PASSING.includes(driveProblem);
      await settings.update({ ...(hasGivenUp && NO_JOB), driveProblem });
      return hasGivenUp ? 'failed' : 'queued';
    } finally {
      running = undefined;
      progress.set(null);
    }
  }

  async function start(isOnline: boolean): Promise<Outcome> {
    const { backupQueued, driveConnected } = settings.get();
    if (!running && isOnline && backupQueued && driveConnected) {
      const stop = new AbortController();
      running = { outcome: run(stop.signal), stop };
    }
    return running?.outcome ?? 'queued';
  }

  async function request(): Promise<Outcome> {
    const isOnline = await link.isOnline();
    hasGivenUp = false;
    const driveProblem = settings.get().driveProblem === 'refused' ? 'refused' : null;
    // Both begin in one tick, so that "queued" does not flash before the progress bar.
    const [, outcome] = await Promise.all([
      settings.update({ backupQueued: true, driveProblem }),
      start(isOnline),
    ]);
    return outcome;
  }

  async function resume(): Promise<void> {
    if (settings.get().backupQueued) await start(await link.isOnline());
  }

  async function catchUp(): Promise<void> {
    const { autoBackup, backupQueued, driveConnected } = settings.get();
    if (backupQueued) return resume();
    if (!autoBackup || !driveConnected || hasGivenUp || (await database.read(isEmpty))) return;
    if (await database.read(isWeeklyDue)) await request();
  }

  function cancel(): Promise<void> {
    running?.stop.abort();
    return settings.update(NO_JOB);
  }

  return { progress, request, resume, catchUp, cancel };
}
