import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/hooks/useServices';
import { forgetTokens } from '@/lib/drive/tokens';
import { watchChanges } from './changes';
import { queueOf } from './drive/appQueue';

/** Lets the first screen's reads go ahead of a backup's. */
const LAUNCH_DELAY_MS = 2000;
const RETRY_EVERY_MS = 5 * 60 * 1000;

/** A job that fails here stays queued, which Home shows. */
const quietly = (work: Promise<void>): void => void work.catch(() => {});

/** Runs queued and weekly backups for as long as the app is open. */
export function useAutoBackup(): void {
  const services = useServices();
  useEffect(() => {
    const { catchUp, resume } = queueOf(services);
    // The keychain outlives an uninstall.
    if (!services.settings.get().driveConnected) quietly(forgetTokens(services.devices.secrets));

    const stopWatching = watchChanges(services);
    const launch = setTimeout(() => quietly(catchUp()), LAUNCH_DELAY_MS);
    const retry = setInterval(() => quietly(resume()), RETRY_EVERY_MS);
    const network = addNetworkStateListener(() => quietly(resume()));
    const app = AppState.addEventListener('change', (state) => state === 'active' && quietly(catchUp()));
    return () => {
      stopWatching();
      clearTimeout(launch);
      clearInterval(retry);
      network.remove();
      app.remove();
    };
  }, [services]);
}
