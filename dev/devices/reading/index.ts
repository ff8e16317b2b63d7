import type { ReadingDevices } from '@/lib/device/reading/types';
import { toast } from '@/lib/toast';
import { serviceUrl } from '../../servicesUrl';
import { HiddenFrame } from './HiddenFrame';
import { pickFile } from './pickFile';

async function recogniseText(photoUri: string): Promise<string[]> {
  const photo = await (await fetch(photoUri)).blob();
  return (await fetch(serviceUrl('recognise'), { method: 'POST', body: photo })).json();
}

export const browserReading: ReadingDevices = {
  pickFile,
  HiddenPage: HiddenFrame,
  recogniseText,
  // A browser's photo is a data address, so there is no file.
  deletePhoto: async () => {},
  openSystemSettings: async () => toast('In a browser, allow the camera from the address bar.', 'primary'),
};
