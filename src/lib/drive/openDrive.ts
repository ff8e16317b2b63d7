import type { GoogleSetup, SecretStore } from '@/lib/device/backup/types';
import { googleAccount } from './account';
import { driveApi } from './api';
import { driveStore } from './driveStore';
import type { Drive } from './types';

export function openDrive(google: GoogleSetup, secrets: SecretStore): Drive {
  const account = googleAccount(google, secrets);
  return { account, store: driveStore(driveApi(google.apiUrl, account)) };
}
