import { googleSetup } from './google';
import { phoneLock } from './phoneLock';
import { secrets } from './secrets';
import type { BackupDevices } from './types';

export const phoneBackup: BackupDevices = { google: googleSetup(), secrets, phoneLock };
