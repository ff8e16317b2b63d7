import { File, Paths } from 'expo-file-system';

export function createCacheFile(relativePath, content = '%PDF') {
  const file = new File(Paths.cache, relativePath);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  file.create({ overwrite: true });
  file.write(content);
  return file;
}
