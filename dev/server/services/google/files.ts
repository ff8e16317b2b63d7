import { type Account, type DriveFile, randomKey } from './accounts';
import { type Answer, driveError, json, type Question } from './messages';

// Drive may send fewer files than were asked for. This one always does.
const PAGE_SIZE = 4;

/** Only the fields that were asked for. */
export function describeFile({ content, ...file }: DriveFile, fields?: string | null): object {
  const wanted = (fields ?? 'kind,id,name,mimeType').split(',');
  const all = { kind: 'drive#file', ...file, size: String(content.length) };
  return Object.fromEntries(Object.entries(all).filter(([name]) => wanted.includes(name)));
}

export function generateIds(account: Account, { query }: Question): Answer {
  const ids = Array.from({ length: Math.min(Number(query.get('count') ?? 10), 1000) }, randomKey);
  ids.forEach((id) => account.reservedIds.add(id));
  return json({ kind: 'drive#generatedIds', space: 'drive', ids });
}

export function listFiles(account: Account, { query }: Question): Answer {
  const search =
    /^(trashed ?= ?false)?(?: and )?(?:appProperties has \{ key='(\w+)' and value='(\w+)' \})?$/.exec(
      query.get('q') ?? '',
    );
  if (!search) return driveError(400, 'invalid', 'Invalid Value');
  const [, skipTrash, key, value] = search;
  const found = account.files.filter(
    (file) => !(skipTrash && file.trashed) && (!key || file.appProperties?.[key] === value),
  );
  if (query.get('orderBy') === 'createdTime desc') found.reverse();

  const fields = query.get('fields') ?? 'nextPageToken';
  const start = Number(query.get('pageToken') ?? 0);
  const end = start + PAGE_SIZE;
  return json({
    nextPageToken: end < found.length && fields.includes('nextPageToken') ? String(end) : undefined,
    files: found.slice(start, end).map((file) => describeFile(file, /files\((.*)\)/.exec(fields)?.[1])),
  });
}

function withFile(account: Account, { path }: Question, work: (file: DriveFile) => Answer): Answer {
  const file = account.files.find(({ id }) => path.endsWith(`/${id}`));
  return file ? work(file) : driveError(404, 'notFound', 'File not found');
}

export function getFile(account: Account, question: Question): Answer {
  return withFile(account, question, (file) => json(describeFile(file, question.query.get('fields'))));
}

export function downloadFile(account: Account, question: Question): Answer {
  return withFile(account, question, ({ content }) => {
    const range = /^bytes=(\d+)-(\d+)$/.exec(question.headers.range ?? '');
    if (!range) return { status: 200, body: content };
    const start = Number(range[1]);
    const body = content.subarray(start, Number(range[2]) + 1);
    if (!body.length) return driveError(416, 'requestedRangeNotSatisfiable');
    return {
      status: 206,
      headers: { 'Content-Range': `bytes ${start}-${start + body.length - 1}/${content.length}` },
      body,
    };
  });
}

export function deleteFile(account: Account, question: Question): Answer {
  return withFile(account, question, (file) => {
    account.files = account.files.filter((other) => other !== file);
    return { status: 204 };
  });
}
