import type { BackupDevices } from './types';

export const phoneBackup: BackupDevices = {};
