import type { SecretStore } from '@/lib/device/backup/types';

// Kept apart, because the keychain may refuse a value above 2 KB.
export const ACCESS_TOKEN = 'google.accessToken';
export const REFRESH_TOKEN = 'google.refreshToken';

/** The tokens are not revoked: that would also cut off the teacher's other phones, and perhaps the backups. */
export async function forgetTokens(secrets: SecretStore): Promise<void> {
  await Promise.all([secrets.remove(ACCESS_TOKEN), secrets.remove(REFRESH_TOKEN)]);
}
