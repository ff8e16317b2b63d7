import type { TextSize } from '@/theme/type';
import type { DriveProblem } from './drive/problems';
import type { Language } from './i18n';
import { createStore, type Store } from './store';

/** These belong to the device: no backup holds them. */
export interface Settings {
  locale: Language | 'system';
  textSize: TextSize;
  appLock: boolean;
  driveConnected: boolean;
  autoBackup: boolean;
  lastBackupAt: number | null;
  /** When the oldest change that no backup holds was made. */
  changedSince: number | null;
  backupQueued: boolean;
  /** The file that the queued backup has tried to send, for as long as the data stays the same. */
  backupAttempt: { fileId: string; createdAt: number } | null;
  driveProblem: DriveProblem | null;
  /** Whether an export has already asked for the school's names. */
  askedForNames: boolean;
}

export const DEFAULTS: Settings = {
  locale: 'system',
  textSize: 'normal',
  appLock: false,
  driveConnected: false,
  autoBackup: true,
  lastBackupAt: null,
  changedSince: null,
  backupQueued: false,
  backupAttempt: null,
  driveProblem: null,
  askedForNames: false,
};

const KEY = 'settings';

/** The part of async storage that the app uses. */
export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface SettingsStore extends Omit<Store<Settings>, 'set'> {
  /** Takes effect at once, and is taken back if it cannot be stored. */
  update: (change: Partial<Settings>) => Promise<void>;
}

export async function openSettings(storage: KeyValueStorage): Promise<SettingsStore> {
  const stored = JSON.parse((await storage.getItem(KEY)) ?? '{}') as Partial<Settings>;
  const { get, set, subscribe } = createStore<Settings>({ ...DEFAULTS, ...stored });

  async function update(change: Partial<Settings>): Promise<void> {
    const before = get();
    const after = { ...before, ...change };
    set(after);
    try {
      await storage.setItem(KEY, JSON.stringify(after));
    } catch (error) {
      if (get() === after) set(before);
      throw error;
    }
  }

  return { get, subscribe, update };
}
