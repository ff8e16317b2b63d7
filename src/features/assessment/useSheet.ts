import type { QueryKey } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { type Loadable, useRead } from '@/hooks/useRead';
import { useServices } from '@/hooks/useServices';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useToday } from '@/hooks/useToday';
import { loadSheet, type Selection, type Sheet } from './sheet';

export interface SheetSource {
  key: QueryKey;
  /** Shows another scale or round, and gives the key of its data once that is loaded. */
  select: (selection: Selection) => Promise<QueryKey>;
}

export function useSheet(classId: string, initial: Selection): [Loadable<Sheet | null>, SheetSource] {
  const { database, queryClient } = useServices();
  const today = useToday();
  const [selection, setSelection] = useState(initial);
  const key = useMemo(() => ['sheet', classId, selection, today], [classId, selection, today]);

  const select = useStableCallback(async (next: Selection) => {
    const queryKey = ['sheet', classId, next, today];
    await queryClient.prefetchQuery({
      queryKey,
      queryFn: () => database.read((db) => loadSheet(db, classId, next, today)),
    });
    setSelection(next);
    return queryKey;
  });

  return [useRead(key, (db) => loadSheet(db, classId, selection, today)), { key, select }];
}
