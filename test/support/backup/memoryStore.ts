import { DriveError } from '@/lib/drive/problems';

/** A BackupStore in memory. `before[call]` is a problem for that call to fail with, or a function that runs first. */
export function memoryStore() {
  let count = 0;
  const files = new Map();
  const before = {};
  const call =
    (name, work) =>
    async (...args) => {
      if (typeof before[name] === 'string') throw new DriveError(before[name]);
      await before[name]?.(...args);
      return work(...args);
    };
  return {
    files,
    before,
    reserveId: call('reserveId', () => `file-${++count}`),
    upload: call('upload', ({ id, text, schemaVersion }) => {
      if (!files.has(id))
        files.set(id, { text, stored: { id, schemaVersion, createdAt: Date.now(), sizeBytes: text.length } });
      return files.get(id).stored;
    }),
    list: call('list', () => [...files.values()].map((file) => file.stored).reverse()),
    download: call('download', ({ id }) => files.get(id).text),
    delete: call('delete', (id) => void files.delete(id)),
  };
}
