import type { OutputDevices } from '@/lib/device/output/types';

export const browserOutput: OutputDevices = {};
