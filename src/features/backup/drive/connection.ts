import { t } from '@lingui/core/macro';
import { getNetworkStateAsync } from 'expo-network';
import { problemOf } from '@/lib/drive/problems';
import { forgetTokens } from '@/lib/drive/tokens';
import type { Drive } from '@/lib/drive/types';
import { UserError } from '@/lib/errors';
import type { Services } from '@/providers/services';

export async function isOnline(): Promise<boolean> {
  const { isConnected, isInternetReachable } = await getNetworkStateAsync();
  return isConnected !== false && isInternetReachable !== false;
}

/** The one way to Drive. If Google refuses the teacher's authorisation, the app counts as disconnected. */
export async function withDrive<T>(
  { devices, settings }: Services,
  work: (drive: Drive) => Promise<T>,
): Promise<T> {
  if (!devices.google) throw new UserError(t`Google Drive is not set up in this version of the app.`);
  if (!(await isOnline())) throw new UserError(t`You are offline. Google Drive needs a connection.`);
  const { openDrive } = await import('@/lib/drive/openDrive');
  try {
    return await work(openDrive(devices.google, devices.secrets));
  } catch (error) {
    if (problemOf(error) === 'refused') {
      await settings.update({ driveConnected: false, driveProblem: 'refused' });
      await forgetTokens(devices.secrets);
    }
    throw error;
  }
}

/** False if the teacher left Google's page without answering. */
export async function connectDrive(services: Services): Promise<boolean> {
  const isSignedIn = await withDrive(services, ({ account }) => account.signIn());
  // An id that was reserved before may belong to another account.
  if (isSignedIn)
    await services.settings.update({ driveConnected: true, driveProblem: null, backupAttempt: null });
  return isSignedIn;
}
