import { type Account, type Metadata, randomKey } from './accounts';
import { describeFile } from './files';
import { type Answer, driveError, json, type Question } from './messages';

const MULTIPART_LIMIT = 5 * 1024 * 1024;
const CHUNK_UNIT = 256 * 1024;

function objection(account: Account, { id, appProperties = {} }: Metadata): Answer | undefined {
  if (account.files.some((file) => file.id === id))
    return driveError(409, 'fileIdInUse', 'A file already exists with the provided ID.');
  if (id && !account.reservedIds.has(id)) return driveError(400, 'fileIdNotUsable');
  const isBad = ([key, value]: [string, unknown]): boolean =>
    typeof value !== 'string' || Buffer.byteLength(key + value) > 124;
  if (Object.entries(appProperties).some(isBad)) return driveError(400, 'invalid', 'Invalid appProperties');
}

export function addFile(account: Account, metadata: Metadata, content: Buffer): Answer {
  const file = {
    createdTime: new Date().toISOString(),
    trashed: false,
    id: randomKey(),
    ...metadata,
    content,
  };
  account.reservedIds.delete(file.id);
  account.files.push(file);
  return json(describeFile(file));
}

function createMultipart(account: Account, { headers, body }: Question): Answer {
  const boundary = /^multipart\/related; boundary=(.{1,70})$/.exec(headers['content-type'] ?? '')?.[1];
  const [opening, ...parts] = `\r\n${body.toString()}`.split(`\r\n--${boundary}`);
  const closing = parts.pop();
  const [head, content] = parts.map((part) => /^\r\nContent-Type: [^\r]+\r\n\r\n(.*)$/s.exec(part)?.[1]);
  if (opening || closing?.trim() !== '--' || parts.length !== 2 || !head || content === undefined)
    return driveError(400, 'badContent', 'Malformed multipart body.');
  if (Buffer.byteLength(content) > MULTIPART_LIMIT) return driveError(413, 'uploadTooLarge');
  const metadata = JSON.parse(head) as Metadata;
  return objection(account, metadata) ?? addFile(account, metadata, Buffer.from(content));
}

export function createFile(account: Account, question: Question): Answer {
  const type = question.query.get('uploadType');
  if (type === 'multipart') return createMultipart(account, question);
  if (type !== 'resumable') return driveError(400, 'invalid', 'Invalid uploadType');

  const metadata = JSON.parse(question.body.toString()) as Metadata;
  const id = randomKey();
  account.uploads.set(id, { metadata, content: Buffer.alloc(0) });
  const Location = `http://${question.headers.host}/google${question.path}?uploadType=resumable&upload_id=${id}`;
  return objection(account, metadata) ?? { status: 200, headers: { Location } };
}

export function receiveChunk(account: Account, { query, headers, body }: Question): Answer {
  const upload = account.uploads.get(query.get('upload_id') ?? '');
  if (!upload) return driveError(404, 'notFound');
  if (upload.finished) return upload.finished;
  const [, first, last, total] = (
    /^bytes (?:(\d+)-(\d+)|\*)\/(\d+)$/.exec(headers['content-range'] ?? '') ?? []
  ).map(Number);
  if (!total) return driveError(400, 'badContent', 'Failed to parse Content-Range header.');

  if (body.length) {
    const end = upload.content.length + body.length;
    if (first !== upload.content.length || last !== end - 1 || (end !== total && body.length % CHUNK_UNIT))
      return driveError(400, 'badContent', 'The chunk does not match its Content-Range.');
    upload.content = Buffer.concat([upload.content, body]);
  }
  const arrived = upload.content.length;
  if (arrived < total) return { status: 308, headers: arrived ? { Range: `bytes=0-${arrived - 1}` } : {} };
  upload.finished = objection(account, upload.metadata) ?? addFile(account, upload.metadata, upload.content);
  return upload.finished;
}
