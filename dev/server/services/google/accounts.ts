import { randomBytes } from 'node:crypto';
import type { Fault, Step } from './faults';
import type { Answer } from './messages';

export interface Metadata {
  id?: string;
  name?: string;
  mimeType?: string;
  appProperties?: Record<string, string>;
}

export interface DriveFile extends Metadata {
  id: string;
  createdTime: string;
  trashed: boolean;
  content: Buffer;
}

export interface Account {
  /** Oldest first. */
  files: DriveFile[];
  reservedIds: Set<string>;
  uploads: Map<string, { metadata: Metadata; content: Buffer; finished?: Answer }>;
  faults: Fault[];
  /** Every step that was asked of this account. */
  log: Step[];
}

const accounts = new Map<string, Account>();

/** Any address is an account, with a Drive of its own that lasts as long as the server. */
export function accountOf(email: string): Account {
  const account = accounts.get(email) ?? {
    files: [],
    reservedIds: new Set(),
    uploads: new Map(),
    faults: [],
    log: [],
  };
  accounts.set(email, account);
  return account;
}

export function randomKey(): string {
  return randomBytes(24).toString('base64url');
}
