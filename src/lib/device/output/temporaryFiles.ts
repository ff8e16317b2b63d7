import { Directory, File, Paths } from 'expo-file-system';

const EXPORTS = 'Exports';
// Where Expo's modules leave their own files in the cache.
const MODULE_FOLDERS = ['Print', 'DocumentPicker', 'Camera', 'ImageManipulator'];
// The receiving app or the printer may read a file well after its sheet has closed.
const KEPT_MS = 60 * 60 * 1000;

/** A place for a file that is about to be handed over. Older ones are deleted on the way. */
export function temporaryFile(name: string): File {
  const now = Date.now();
  const folder = new Directory(Paths.cache, EXPORTS, String(now));
  folder.create({ intermediates: true, idempotent: true });
  for (const earlier of new Directory(Paths.cache, EXPORTS).list())
    if (now - Number(earlier.name) > KEPT_MS) earlier.delete();
  return new File(folder, name);
}

export async function clearTemporaryFiles(): Promise<void> {
  for (const name of [EXPORTS, ...MODULE_FOLDERS]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
