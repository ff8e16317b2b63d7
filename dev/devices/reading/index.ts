import type { ReadingDevices } from '@/lib/device/reading/types';
import { pickFile } from './pickFile';

export const browserReading: ReadingDevices = { pickFile };
