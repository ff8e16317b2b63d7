import { openSettings } from 'expo-linking';
import { lazy } from 'react';
import type { ReadingDevices } from './types';

export const phoneReading: ReadingDevices = {
  pickFile: async (maxBytes) => (await import('./pickFile')).pickFile(maxBytes),
  HiddenPage: lazy(() => import('./HiddenWebView')),
  recogniseText: async (photoUri) => (await import('./photos')).recogniseText(photoUri),
  deletePhoto: async (photoUri) => (await import('./photos')).deletePhoto(photoUri),
  openSystemSettings: () => openSettings(),
};
