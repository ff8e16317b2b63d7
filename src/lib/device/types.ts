import type { BackupDevices } from './backup/types';
import type { CoreDevices } from './core/types';
import type { OutputDevices } from './output/types';
import type { ReadingDevices } from './reading/types';

/** All that the app needs from a phone. The entry point hands these to the app root. */
export type Devices = CoreDevices & ReadingDevices & OutputDevices & BackupDevices;
