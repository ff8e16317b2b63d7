import { createHash } from 'node:crypto';
import { type Account, accountOf, randomKey } from './accounts';
import { attempt, type Outcome } from './faults';
import { type Answer, json, type Question } from './messages';
import { CLIENT_ID, TEST_ACCOUNT } from './setup';

const SCOPE = 'https://www.googleapis.com/auth/drive.file';
const LIFETIME_SECONDS = 3599;
const REDIRECTS = /^(http:\/\/localhost:\d+|app\.cetele\.teacher:)\/oauthredirect$/;

const codes = new Map<string, { account: Account; request: URLSearchParams }>();
const refreshTokens = new Map<string, { account: Account }>();
const accessTokens = new Map<string, { account: Account; expiresAt: number }>();

const CONSENT_PAGE = `<!doctype html><html lang="en"><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1"><title>Stand-in Google</title>
<style>body{font:16px/1.5 sans-serif;max-width:22rem;margin:2rem auto;padding:0 1rem}
input,button{font:inherit;box-sizing:border-box;width:100%;padding:.6rem;margin-top:.6rem}</style>
<h1>Stand-in Google</h1>
<p>Çetele wants to see, create and delete only the Drive files that you use with it.</p>
<form method="post"><label>Account <input name="email" type="email" required value="${TEST_ACCOUNT}"></label>
<button name="answer" value="allow">Allow</button><button name="answer" value="deny">Deny</button></form>`;

function isValidRequest(query: URLSearchParams): boolean {
  return (
    query.get('client_id') === CLIENT_ID &&
    query.get('response_type') === 'code' &&
    query.get('scope') === SCOPE &&
    query.get('code_challenge_method') === 'S256' &&
    /^[\w-]{43}$/.test(query.get('code_challenge') ?? '') &&
    REDIRECTS.test(query.get('redirect_uri') ?? '')
  );
}

export function authorize({ method, query, body }: Question): Answer {
  if (!isValidRequest(query)) return { status: 400, body: 'Error 400: invalid_request' };
  if (method === 'GET') return { status: 200, headers: { 'Content-Type': 'text/html' }, body: CONSENT_PAGE };

  const form = new URLSearchParams(body.toString());
  const answer = new URLSearchParams({ state: query.get('state') ?? '' });
  if (form.get('answer') === 'allow') {
    const code = `4/${randomKey()}`;
    codes.set(code, { account: accountOf(form.get('email') ?? ''), request: query });
    answer.set('code', code);
  } else answer.set('error', 'access_denied');
  return { status: 303, headers: { Location: `${query.get('redirect_uri')}?${answer}` } };
}

function grant(account: Account, refreshToken?: string): Answer {
  const token = randomKey();
  accessTokens.set(token, { account, expiresAt: Date.now() + LIFETIME_SECONDS * 1000 });
  if (refreshToken) refreshTokens.set(refreshToken, { account });
  return json({
    access_token: token,
    expires_in: LIFETIME_SECONDS,
    refresh_token: refreshToken,
    scope: SCOPE,
    token_type: 'Bearer',
  });
}

export function issueTokens({ method, headers, body }: Question): Outcome {
  if (method !== 'POST' || !headers['content-type']?.startsWith('application/x-www-form-urlencoded'))
    return json({ error: 'invalid_request' }, 400);
  const form = Object.fromEntries(new URLSearchParams(body.toString()));
  if (form.client_id !== CLIENT_ID) return json({ error: 'invalid_client' }, 401);
  const refusal = json({ error: 'invalid_grant' }, 400);

  if (form.grant_type === 'refresh_token') {
    const account = refreshTokens.get(form.refresh_token ?? '')?.account;
    return account ? attempt(account, 'token', () => grant(account)) : refusal;
  }
  if (form.grant_type !== 'authorization_code') return json({ error: 'unsupported_grant_type' }, 400);

  const consent = codes.get(form.code ?? '');
  codes.delete(form.code ?? '');
  const challenge = createHash('sha256')
    .update(form.code_verifier ?? '')
    .digest('base64url');
  if (
    consent?.request.get('code_challenge') !== challenge ||
    consent.request.get('redirect_uri') !== form.redirect_uri
  )
    return refusal;
  return attempt(consent.account, 'token', () => grant(consent.account, `1//${randomKey()}`));
}

export function bearerOf({ headers }: Question): Account | undefined {
  const token = accessTokens.get(/^Bearer (.+)$/.exec(headers.authorization ?? '')?.[1] ?? '');
  return token && token.expiresAt > Date.now() ? token.account : undefined;
}

/** Ends an account's access tokens, as an hour does, or all its tokens, as revoking does. */
export function endTokens(account: Account, which: 'access' | 'all'): void {
  for (const tokens of which === 'all' ? [accessTokens, refreshTokens] : [accessTokens])
    for (const [key, token] of tokens) if (token.account === account) tokens.delete(key);
}
