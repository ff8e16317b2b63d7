import { z } from 'zod';
import type { Call } from './api';
import { body, patiently } from './http';
import { DriveError } from './problems';
import type { BackupStore, StoredBackup, Transfer } from './types';
import { CHUNK_BYTES, sendBackup } from './upload';

const FILES = '/drive/v3/files';
const FIELDS = 'id,name,size,createdTime,appProperties';
const OUR_BACKUPS = "trashed=false and appProperties has { key='kind' and value='backup' }";

const fileShape = z
  .object({
    id: z.string(),
    size: z.coerce.number(),
    createdTime: z.coerce.date(),
    appProperties: z.object({ kind: z.literal('backup'), schemaVersion: z.coerce.number() }),
  })
  .transform((file): StoredBackup => ({
    id: file.id,
    createdAt: file.createdTime.getTime(),
    sizeBytes: file.size,
    schemaVersion: file.appProperties.schemaVersion,
  }));
const pageShape = z.object({ files: z.array(fileShape), nextPageToken: z.string().optional() });
const idsShape = z.object({ ids: z.tuple([z.string()]) });

export function driveStore(call: Call): BackupStore {
  async function get<T>(url: string, params: object, shape: z.ZodType<T>, transfer?: Transfer): Promise<T> {
    return body(await patiently(() => call({ url, params, signal: transfer?.signal })), shape);
  }

  return {
    reserveId: async (transfer) =>
      (await get(`${FILES}/generateIds`, { count: 1 }, idsShape, transfer)).ids[0],

    async upload(backup, transfer = {}) {
      await sendBackup(call, backup, transfer);
      return get(`${FILES}/${backup.id}`, { fields: FIELDS }, fileShape, transfer);
    },

    async list(transfer) {
      const query = { q: OUR_BACKUPS, orderBy: 'createdTime desc', fields: `nextPageToken,files(${FIELDS})` };
      const backups: StoredBackup[] = [];
      let pageToken: string | undefined;
      do {
        const page: z.infer<typeof pageShape> = await get(
          FILES,
          { ...query, pageToken },
          pageShape,
          transfer,
        );
        backups.push(...page.files);
        pageToken = page.nextPageToken;
      } while (pageToken);
      return backups;
    },

    async download({ id, sizeBytes }, { signal, onProgress } = {}) {
      const chunks: string[] = [];
      for (let start = 0; start < sizeBytes; start += CHUNK_BYTES) {
        const end = Math.min(start + CHUNK_BYTES, sizeBytes);
        const headers = { Range: `bytes=${start}-${end - 1}` };
        const { data } = await patiently(() =>
          call({ url: `${FILES}/${id}`, params: { alt: 'media' }, headers, signal }),
        );
        if (data.length !== end - start) throw new DriveError('unanswered');
        chunks.push(data);
        onProgress?.(end / sizeBytes);
      }
      return chunks.join('');
    },

    async delete(id, { signal } = {}) {
      await patiently(() => call({ method: 'DELETE', url: `${FILES}/${id}`, signal }, 404));
    },
  };
}
