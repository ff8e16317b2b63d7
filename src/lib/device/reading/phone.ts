import type { ReadingDevices } from './types';

export const phoneReading: ReadingDevices = {};
