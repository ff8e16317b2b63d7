import type { BackupDevices } from '@/lib/device/backup/types';

export const browserBackup: BackupDevices = {};
