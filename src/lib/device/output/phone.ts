import type { OutputDevices } from './types';

export const phoneOutput: OutputDevices = {};
