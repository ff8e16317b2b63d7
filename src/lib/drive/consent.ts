import { AuthRequest } from 'expo-auth-session';
import { onErrand } from '@/lib/device/backup/errands';
import type { GoogleSetup } from '@/lib/device/backup/types';
import { DriveError } from './problems';

export interface Consent {
  code: string;
  verifier: string;
}

/** Shows Google's consent page, with a fresh PKCE verifier each time. Null if the teacher closes it. */
export async function askConsent(google: GoogleSetup, scope: string): Promise<Consent | null> {
  const request = new AuthRequest({
    clientId: google.clientId,
    redirectUri: google.redirectUri,
    scopes: [scope],
  });
  const result = await onErrand(() => request.promptAsync({ authorizationEndpoint: google.authorizeUrl }));
  if (result.type === 'error')
    throw new DriveError(result.params.error === 'admin_policy_enforced' ? 'policy' : 'refused');
  if (result.type !== 'success' || !result.params.code || !request.codeVerifier) return null;
  return { code: result.params.code, verifier: request.codeVerifier };
}
