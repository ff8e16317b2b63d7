import { shareAsync } from 'expo-sharing';
import { temporaryFile } from './temporaryFiles';
import type { SharedFile } from './types';

export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const file = temporaryFile(name);
  file.create({ overwrite: true });
  await file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
