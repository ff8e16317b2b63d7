import type { QueryKey } from '@tanstack/react-query';
import type { Student } from '@/features/students/student';
import { withRows } from '@/features/students/withRows';
import { useStableCallback } from '@/hooks/useStableCallback';
import type { UndoHistory } from '@/hooks/useUndo';
import { useQuickWrite } from '@/hooks/useWrite';
import { today } from '@/lib/dates';
import { newId } from '@/lib/ids';
import type { Counts, Delta } from './counts';
import { addTap, removeTap } from './repository';

interface Counted {
  rows: { student: Student; counts: Counts }[];
}

/** The + and − of a screen whose data, under `key`, has a row for each student. */
export function useParticipationTap(
  key: QueryKey,
  history: UndoHistory,
): (studentId: string, delta: Delta) => void {
  const quickWrite = useQuickWrite();
  return useStableCallback((studentId: string, delta: Delta) => {
    const tap = { id: newId(), studentId, date: today(), delta };
    const side = delta > 0 ? 'plus' : 'minus';
    const count = (step: number) => (data: Counted) =>
      withRows(data, [studentId], (row) => ({
        ...row,
        counts: { ...row.counts, [side]: row.counts[side] + step },
      }));
    history.record(
      quickWrite(key, count(1), (db) => addTap(db, tap)),
      () => quickWrite(key, count(-1), (db) => removeTap(db, tap.id)),
    );
  });
}
