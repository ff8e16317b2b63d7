import { useSyncExternalStore } from 'react';
import { useServices } from '@/hooks/useServices';
import { queueOf } from './appQueue';

export function useBackupProgress(): number | null {
  const { progress } = queueOf(useServices());
  return useSyncExternalStore(progress.subscribe, progress.get);
}
