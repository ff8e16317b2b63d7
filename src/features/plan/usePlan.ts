import { type ClassInYear, getClass } from '@/features/classes/repository';
import { type Loadable, useRead } from '@/hooks/useRead';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useQuickWrite } from '@/hooks/useWrite';
import { idsOf } from '@/lib/collections';
import { today } from '@/lib/dates';
import type { PlanRow } from './plan';
import { listPlanRows, setReached } from './repository';

export interface ClassPlan {
  schoolClass: ClassInYear;
  rows: PlanRow[];
}

const keyOf = (classId: string): string[] => ['classPlan', classId];

export function usePlan(classId: string): Loadable<ClassPlan> {
  return useRead(keyOf(classId), async (db) => {
    const [schoolClass, rows] = await Promise.all([getClass(db, classId), listPlanRows(db, classId)]);
    return { schoolClass, rows };
  });
}

export type MarkReached = (rows: PlanRow[], reached: boolean) => Promise<boolean>;

/** Rows that were reached earlier keep their day. */
export function useMarkReached(classId: string): MarkReached {
  const quickWrite = useQuickWrite();
  return useStableCallback((rows: PlanRow[], reached: boolean) => {
    const ids = idsOf(rows.filter((row) => row.reached !== reached));
    const reachedOn = reached ? today() : null;
    return quickWrite<ClassPlan>(
      keyOf(classId),
      (plan) => ({
        ...plan,
        rows: plan.rows.map((row) => (ids.includes(row.id) ? { ...row, reached, reachedOn } : row)),
      }),
      (db) => setReached(db, ids, reachedOn),
    );
  });
}
