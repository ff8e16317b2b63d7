import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { checkFileSize } from '@/lib/tables/refusals';
import type { PickedFile } from './types';

export async function pickFile(maxBytes: number): Promise<PickedFile | null> {
  // Android's providers label CSV files inconsistently, so a type filter would grey some out.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return null;
  const copy = new File(asset.uri);
  try {
    checkFileSize(copy.size, maxBytes);
    return { name: asset.name, bytes: await copy.bytes() };
  } finally {
    if (copy.exists) copy.delete();
  }
}
