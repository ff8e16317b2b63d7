import { createHash, randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import service from '../../../dev/server/services/google';
import { accountOf } from '../../../dev/server/services/google/accounts';
import { standInSetup } from '../../../dev/server/services/google/setup';

const DEADLINE_MS = 30_000;

/** Runs the stand-in Google for a test file, with a new account for each test. No test waits for a pause or a deadline. */
export function startGoogle() {
  const realSetTimeout = globalThis.setTimeout;
  let passDeadline;
  const server = createServer(async (request, response) => {
    request.url = request.url.replace('/google', '');
    await service(request, response);
    if (!response.writableEnded && !response.destroyed) google.onHang();
  });

  const google = {
    /** What the browser and the teacher do on the consent page. */
    async consent({ authorizeUrl, clientId, redirectUri }, scope) {
      const verifier = randomUUID();
      const query = new URLSearchParams({
        client_id: clientId,
        redirect_uri: redirectUri,
        response_type: 'code',
        scope,
        code_challenge: createHash('sha256').update(verifier).digest('base64url'),
        code_challenge_method: 'S256',
      });
      const body = new URLSearchParams({ email: google.email, answer: 'allow' });
      const reply = await fetch(`${authorizeUrl}?${query}`, { method: 'POST', body, redirect: 'manual' });
      return { code: new URL(reply.headers.get('location')).searchParams.get('code'), verifier };
    },
  };

  beforeAll(async () => {
    await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
    google.setup = standInSetup(
      `http://127.0.0.1:${server.address().port}/google`,
      'app.cetele.teacher:/oauthredirect',
    );
  });
  beforeEach(() => {
    const email = `${randomUUID()}@example.test`;
    Object.assign(google, { email, account: accountOf(email), pauses: [], onHang: () => passDeadline() });
    globalThis.setTimeout = (callback, delay, ...rest) => {
      if (delay === DEADLINE_MS) return void (passDeadline = callback);
      if (!(delay > 1000)) return realSetTimeout(callback, delay, ...rest);
      google.pauses.push(Math.floor(delay / 1000));
      return realSetTimeout(callback);
    };
  });
  afterEach(() => void (globalThis.setTimeout = realSetTimeout));
  afterAll(() => server.close().closeAllConnections());
  return google;
}
