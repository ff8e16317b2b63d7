import type { ReadingDevices } from './types';

export const phoneReading: ReadingDevices = {
  pickFile: async (maxBytes) => (await import('./pickFile')).pickFile(maxBytes),
};
