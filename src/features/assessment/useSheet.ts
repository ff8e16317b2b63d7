import type { QueryKey } from '@tanstack/react-query';
import { useState } from 'react';
import { prefetchRead } from '@/hooks/usePrefetch';
import { type Loadable, type Read, useRead } from '@/hooks/useRead';
import { useServices } from '@/hooks/useServices';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useToday } from '@/hooks/useToday';
import type { Day } from '@/lib/dates';
import { loadSheet, type Selection, type Sheet } from './sheet';

export interface SheetSource {
  key: QueryKey;
  /** Shows another scale or round, and gives the key of its data once that is loaded. */
  select: (selection: Selection) => Promise<QueryKey>;
}

export function buildSheetRead(classId: string, selection: Selection, today: Day): Read<Sheet | null> {
  return [['sheet', classId, selection, today], (db) => loadSheet(db, classId, selection, today)];
}

export function useSheet(classId: string, initial: Selection): [Loadable<Sheet | null>, SheetSource] {
  const services = useServices();
  const today = useToday();
  const [selection, setSelection] = useState(initial);
  const [key, work] = buildSheetRead(classId, selection, today);

  const select = useStableCallback(async (next: Selection) => {
    const read = buildSheetRead(classId, next, today);
    await prefetchRead(services, read);
    setSelection(next);
    return read[0];
  });

  return [useRead(key, work), { key, select }];
}
