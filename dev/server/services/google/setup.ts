import type { GoogleSetup } from '@/lib/device/backup/types';

export const CLIENT_ID = 'cetele-stand-in-client';
export const TEST_ACCOUNT = 'teacher@example.test';

/** What the app is told of a stand-in that answers at `url`. */
export function standInSetup(url: string, redirectUri: string): GoogleSetup {
  return {
    clientId: CLIENT_ID,
    redirectUri,
    authorizeUrl: `${url}/auth`,
    tokenUrl: `${url}/token`,
    apiUrl: url,
  };
}
