import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { extractTextFromImage } from 'expo-text-extractor';
import { Platform } from 'react-native';

export function deletePhoto(uri: string): void {
  const photo = new File(uri);
  if (photo.exists) photo.delete();
}

/** The iOS recogniser ignores a photo's orientation tag. Rendering applies it to the pixels, at full size. */
async function uprightCopy(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const image = await context.renderAsync().finally(() => context.release());
  const saved = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: 1 })
    .finally(() => image.release());
  return saved.uri;
}

export async function recogniseText(photoUri: string): Promise<string[]> {
  const copy = await uprightCopy(photoUri);
  try {
    // Android opens the address as a plain path, without decoding it.
    return await extractTextFromImage(Platform.OS === 'android' ? decodeURIComponent(copy) : copy);
  } finally {
    deletePhoto(copy);
  }
}
