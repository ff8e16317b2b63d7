import type { ReadingDevices } from '@/lib/device/reading/types';

export const browserReading: ReadingDevices = {};
