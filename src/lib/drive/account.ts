import { z } from 'zod';
import type { GoogleSetup, SecretStore } from '@/lib/device/backup/types';
import { askConsent } from './consent';
import { body, send, tryBody } from './http';
import { DriveError } from './problems';
import { ACCESS_TOKEN, REFRESH_TOKEN } from './tokens';
import type { DriveAccount } from './types';

const SCOPE = 'https://www.googleapis.com/auth/drive.file';

const tokensShape = z.object({
  access_token: z.string(),
  refresh_token: z.string().optional(),
  scope: z.string(),
});
const refusalShape = z.object({ error: z.string() });

export function googleAccount(google: GoogleSetup, secrets: SecretStore): DriveAccount {
  async function requestTokens(grant: Record<string, string>, signal?: AbortSignal): Promise<string> {
    const reply = await send({
      method: 'POST',
      url: google.tokenUrl,
      headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
      data: new URLSearchParams({ client_id: google.clientId, ...grant }).toString(),
      signal,
    });
    if (reply.status === 429) throw new DriveError('rateLimited');
    if (reply.status >= 500) throw new DriveError('unavailable');
    const refusal = tryBody(reply, refusalShape)?.error;
    if (refusal) throw new DriveError(refusal === 'invalid_grant' ? 'refused' : 'rejected');

    const tokens = body(reply, tokensShape);
    if (!tokens.scope.split(' ').includes(SCOPE)) throw new DriveError('refused');
    // A refresh sends no refresh token: the stored one stays.
    if (tokens.refresh_token) await secrets.set(REFRESH_TOKEN, tokens.refresh_token);
    await secrets.set(ACCESS_TOKEN, tokens.access_token);
    return tokens.access_token;
  }

  return {
    async signIn() {
      const consent = await askConsent(google, SCOPE);
      if (!consent) return false;
      await requestTokens({
        grant_type: 'authorization_code',
        code: consent.code,
        code_verifier: consent.verifier,
        redirect_uri: google.redirectUri,
      });
      return true;
    },

    async accessToken(renew, signal) {
      const stored = renew ? null : await secrets.get(ACCESS_TOKEN);
      if (stored) return stored;
      const refreshToken = await secrets.get(REFRESH_TOKEN);
      if (!refreshToken) throw new DriveError('refused');
      return requestTokens({ grant_type: 'refresh_token', refresh_token: refreshToken }, signal);
    },
  };
}
