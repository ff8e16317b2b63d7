import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from '@/lib/device/reading/types';
import { checkFileSize } from '@/lib/tables/refusals';

export async function pickFile(maxBytes: number): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
  const asset = assets?.[0];
  if (!asset?.file) return null;
  URL.revokeObjectURL(asset.uri);
  checkFileSize(asset.file.size, maxBytes);
  return { name: asset.name, bytes: new Uint8Array(await asset.file.arrayBuffer()) };
}
