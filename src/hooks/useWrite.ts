import { t } from '@lingui/core/macro';
import { hashKey, type QueryKey } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { Db, Statement, Work } from '@/lib/db/database';
import { toastError } from '@/lib/toast';
import { useServices } from './useServices';

/** Runs one transaction. On failure it tells the teacher and gives null. */
export type Write = <T>(work: Work<T>) => Promise<{ value: T } | null>;

export type Build = (db: Db) => Statement;

/** Shows `change` under `key` at once and saves it. On failure it shows what is stored again. */
export type QuickWrite = <T>(
  key: QueryKey,
  change: (data: T) => T,
  ...statements: [Build, ...Build[]]
) => Promise<boolean>;

function reportFailure(error: unknown): void {
  toastError(error, t`Couldn't save. That change was not made.`);
}

export function useWrite(): Write {
  const { database, queryClient } = useServices();
  return useCallback<Write>(
    async (work) => {
      try {
        const value = await database.write(work);
        void queryClient.invalidateQueries();
        return { value };
      } catch (error) {
        reportFailure(error);
        return null;
      }
    },
    [database, queryClient],
  );
}

/** For taps in a lesson: nothing is read back, and other screens refresh when next shown. */
export function useQuickWrite(): QuickWrite {
  const { database, devices, queryClient } = useServices();
  return useCallback<QuickWrite>(
    async (queryKey, change, ...statements) => {
      const saving =
        statements.length === 1
          ? database.writeOne(statements[0])
          : database.write(async (db) => {
              for (const build of statements) await build(db).run();
            });
      const reread = (): Promise<void> => queryClient.invalidateQueries({ queryKey, exact: true });
      const wasReading = queryClient.getQueryState(queryKey)?.fetchStatus === 'fetching';
      const hash = hashKey(queryKey);
      const invalidateOthers = (): Promise<void> =>
        queryClient.invalidateQueries({
          predicate: (query) => query.queryHash !== hash,
          refetchType: 'none',
        });

      queryClient.setQueryData<Parameters<typeof change>[0]>(queryKey, (data) => data && change(data));
      void invalidateOthers();
      // A read that was already waiting would come back without this change.
      if (wasReading) void reread();
      devices.tick();

      try {
        await saving;
        // A read that was queued before the write has since cached its result as valid.
        void invalidateOthers();
        return true;
      } catch (error) {
        reportFailure(error);
        await reread();
        return false;
      }
    },
    [database, devices, queryClient],
  );
}
