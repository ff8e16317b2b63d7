// A stand-in for Google's consent page, token endpoint and Drive, written from their documentation.
import { buffer } from 'node:stream/consumers';
import type { Service } from '../../startServices';
import type { Account } from './accounts';
import { control } from './control';
import { attempt, type Outcome, type Step } from './faults';
import { deleteFile, downloadFile, generateIds, getFile, listFiles } from './files';
import { type Answer, driveError, type Question } from './messages';
import { authorize, bearerOf, issueTokens } from './oauth';
import { createFile, receiveChunk } from './uploads';

const DRIVE_CALLS: [RegExp, Step, (account: Account, question: Question) => Answer][] = [
  [/^GET \/drive\/v3\/files\?/, 'list', listFiles],
  [/^GET \/drive\/v3\/files\/generateIds\?/, 'generateIds', generateIds],
  [/^GET \/drive\/v3\/files\/.*[?&]alt=media/, 'download', downloadFile],
  [/^GET \/drive\/v3\/files\//, 'get', getFile],
  [/^DELETE \/drive\/v3\/files\//, 'delete', deleteFile],
  [/^POST \/upload\/drive\/v3\/files\?/, 'create', createFile],
  [/^PUT \/upload\/drive\/v3\/files\?/, 'chunk', receiveChunk],
];

function answer(question: Question): Outcome {
  const { method, path, query } = question;
  if (path === '/auth') return authorize(question);
  if (path === '/token') return issueTokens(question);
  if (path === '/control') return control(question);

  const call = DRIVE_CALLS.find(([pattern]) => pattern.test(`${method} ${path}?${query}`));
  if (!call) return { status: 404 };
  const account = bearerOf(question);
  if (!account) return driveError(401, 'authError', 'Invalid Credentials');
  return attempt(account, call[1], () => call[2](account, question));
}

const google: Service = async (request, response) => {
  const { pathname: path, searchParams: query } = new URL(request.url ?? '', 'http://localhost');
  const body = await buffer(request).catch(() => null);
  const outcome = body
    ? answer({ method: request.method ?? '', path, query, headers: request.headers, body })
    : 'drop';
  if (outcome === 'drop') response.destroy();
  else if (outcome !== 'hang')
    response.writeHead(outcome.status, { 'Cache-Control': 'no-store', ...outcome.headers }).end(outcome.body);
};

export default google;
