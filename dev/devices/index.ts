import type { Devices } from '@/lib/device/types';
import { browserBackup } from './backup';
import { browserCore } from './core';
import { browserOutput } from './output';
import { browserReading } from './reading';

export const browserDevices: Devices = {
  ...browserCore,
  ...browserReading,
  ...browserOutput,
  ...browserBackup,
};
