import type { Call } from './api';
import { patiently } from './http';
import { DriveError } from './problems';
import type { NewBackup, Transfer } from './types';

/** A multiple of 256 KB that a slow line carries within a call's deadline. */
export const CHUNK_BYTES = 512 * 1024;

const UPLOAD_PATH = '/upload/drive/v3/files';
const JSON_TYPE = 'application/json; charset=UTF-8';

const INCOMPLETE = 308;
const SESSION_GONE = 404;
const ALREADY_THERE = 409;

function metadataOf({ id, name, schemaVersion }: NewBackup): string {
  const appProperties = { kind: 'backup', schemaVersion: String(schemaVersion) };
  return JSON.stringify({ id, name, mimeType: 'application/json', appProperties });
}

async function sendWhole(call: Call, backup: NewBackup, { signal }: Transfer): Promise<void> {
  // A boundary counts only after a CRLF, and JSON writes those as escapes.
  const boundary = `cetele-${backup.id}`;
  const part = (json: string): string => `--${boundary}\r\nContent-Type: ${JSON_TYPE}\r\n\r\n${json}\r\n`;
  const request = {
    method: 'POST',
    url: UPLOAD_PATH,
    params: { uploadType: 'multipart' },
    headers: { 'Content-Type': `multipart/related; boundary=${boundary}` },
    data: `${part(metadataOf(backup))}${part(backup.text)}--${boundary}--`,
    signal,
  };
  await patiently(() => call(request, ALREADY_THERE));
}

/** False if Drive dropped the session. */
async function sendInChunks(
  call: Call,
  backup: NewBackup,
  { signal, onProgress }: Transfer,
): Promise<boolean> {
  const size = backup.text.length;
  const opening = {
    method: 'POST',
    url: UPLOAD_PATH,
    params: { uploadType: 'resumable' },
    headers: { 'Content-Type': JSON_TYPE, 'X-Upload-Content-Length': size },
    data: metadataOf(backup),
    signal,
  };
  const session = await patiently(() => call(opening, ALREADY_THERE));
  if (session.status === ALREADY_THERE) return true;
  const url: unknown = session.headers.location;
  if (typeof url !== 'string') return false;

  let sent = 0;
  for (let stalls = 0; stalls < 5;) {
    const reply = await patiently((isRetry) => {
      // After a failure, an empty request asks how much has arrived.
      const data = isRetry ? '' : backup.text.slice(sent, sent + CHUNK_BYTES);
      const range = data ? `${sent}-${sent + data.length - 1}` : '*';
      const headers = { 'Content-Type': JSON_TYPE, 'Content-Range': `bytes ${range}/${size}` };
      return call({ method: 'PUT', url, headers, data, signal }, INCOMPLETE, SESSION_GONE, ALREADY_THERE);
    });
    if (reply.status !== INCOMPLETE) return reply.status !== SESSION_GONE;
    const arrived = Number(/^bytes=0-(\d+)$/.exec(String(reply.headers.range))?.[1] ?? -1) + 1;
    stalls = arrived > sent ? 0 : stalls + 1;
    sent = arrived;
    onProgress?.(sent / size);
  }
  return false;
}

/** Resolves once Drive holds a file with the backup's id, from this attempt or an earlier one. */
export async function sendBackup(call: Call, backup: NewBackup, transfer: Transfer): Promise<void> {
  if (backup.text.length <= CHUNK_BYTES) return sendWhole(call, backup, transfer);
  const isStored =
    (await sendInChunks(call, backup, transfer)) || (await sendInChunks(call, backup, transfer));
  if (!isStored) throw new DriveError('unavailable');
}
