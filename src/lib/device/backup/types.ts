export type BackupDevices = object;
