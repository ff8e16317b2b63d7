import { useNavigation } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import type { Services } from '@/providers/services';
import type { Read } from './useRead';
import { useServices } from './useServices';

/** Lets the calling screen read and paint its own data first. */
const START_DELAY_MS = 100;

/** Caches the read's result, unless the cache has a valid one. It never rejects. */
export function prefetchRead({ database, queryClient }: Services, [queryKey, work]: Read): Promise<void> {
  return queryClient.prefetchQuery({ queryKey, queryFn: () => database.read(work) });
}

/**
 * Runs `reads` one at a time while the calling screen is focused, so that the screens it links to open
 * without a loading state. `reads` must be memoised.
 */
export function usePrefetch(reads: Read[]): void {
  const services = useServices();
  const navigation = useNavigation();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isCancelled = false;

    async function prefetchAll(): Promise<void> {
      for (const read of reads) {
        if (isCancelled || !navigation.isFocused()) return;
        await prefetchRead(services, read);
      }
    }

    function schedulePrefetch(): void {
      clearTimeout(timer);
      timer = setTimeout(prefetchAll, START_DELAY_MS);
    }

    schedulePrefetch();
    const removeListener = navigation.addListener('focus', schedulePrefetch);
    return () => {
      isCancelled = true;
      clearTimeout(timer);
      removeListener();
    };
  }, [reads, services, navigation]);
}
