import { phoneBackup } from './backup/phone';
import { phoneCore } from './core/phone';
import { phoneOutput } from './output/phone';
import { phoneReading } from './reading/phone';
import type { Devices } from './types';

export const phoneDevices: Devices = { ...phoneCore, ...phoneReading, ...phoneOutput, ...phoneBackup };
