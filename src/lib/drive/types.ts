export interface StoredBackup {
  id: string;
  createdAt: number;
  sizeBytes: number;
  schemaVersion: number;
}

export interface NewBackup {
  /** From `reserveId`. */
  id: string;
  name: string;
  schemaVersion: number;
  /** ASCII only, so that a character is a byte and the text can be cut anywhere. */
  text: string;
}

export interface Transfer {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Where backups are kept. A call that fails throws a DriveError. */
export interface BackupStore {
  reserveId: (transfer?: Transfer) => Promise<string>;
  /** Gives what the store holds under that id afterwards. A repeated id makes no second file. */
  upload: (backup: NewBackup, transfer?: Transfer) => Promise<StoredBackup>;
  /** The app's own backups, newest first. */
  list: (transfer?: Transfer) => Promise<StoredBackup[]>;
  download: (backup: StoredBackup, transfer?: Transfer) => Promise<string>;
  delete: (id: string, transfer?: Transfer) => Promise<void>;
}

/** All that the app knows of signing in, so that Play services could take it over. */
export interface DriveAccount {
  /** False if the teacher left without answering. */
  signIn: () => Promise<boolean>;
  /** With `renew`, never the token that was given before. */
  accessToken: (renew: boolean, signal?: AbortSignal) => Promise<string>;
}

export interface Drive {
  account: DriveAccount;
  store: BackupStore;
}
