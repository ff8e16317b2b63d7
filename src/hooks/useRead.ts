import { hashKey, type QueryKey, useQuery } from '@tanstack/react-query';
import { useNavigation } from 'expo-router/react-navigation';
import { useEffect, useMemo } from 'react';
import type { Work } from '@/lib/db/database';
import { useServices } from './useServices';

export interface Loadable<T> {
  data: T | undefined;
  error: unknown;
  refetch: () => unknown;
}

/** The arguments of `useRead`, for a query that is also prefetched. */
export type Read<T = unknown> = [queryKey: QueryKey, work: Work<T>];

/**
 * Reads from the database and follows its changes. The key names everything that `work` depends on.
 * A screen that is out of sight catches up when it is shown again.
 */
export function useRead<T>(queryKey: QueryKey, work: Work<T>): Loadable<T> {
  const { database, queryClient } = useServices();
  const navigation = useNavigation();
  const hash = hashKey(queryKey);

  // What was already out of date when this screen opened is never shown: a form would start from it.
  const openedOutdated = useMemo(
    () => queryClient.getQueryCache().get(hash)?.state.isInvalidated,
    [queryClient, hash],
  );

  const query = useQuery({
    queryKey,
    queryFn: () => database.read(work),
    enabled: () => navigation.isFocused(),
  });
  const { refetch } = query;

  useEffect(
    () =>
      navigation.addListener('focus', () => {
        const state = queryClient.getQueryCache().get(hash)?.state;
        if (state?.data === undefined || state.isInvalidated) void refetch({ cancelRefetch: false });
      }),
    [navigation, queryClient, hash, refetch],
  );

  const isOutdated = openedOutdated && !query.isFetchedAfterMount;
  return { data: isOutdated ? undefined : query.data, error: query.error, refetch };
}
