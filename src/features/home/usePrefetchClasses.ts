import { useMemo } from 'react';
import { buildSheetRead } from '@/features/assessment/useSheet';
import { buildClassHeaderRead } from '@/features/classes/useClass';
import { buildLessonRead } from '@/features/notebook/lesson';
import { buildStudentsRead } from '@/features/students/useStudents';
import { usePrefetch } from '@/hooks/usePrefetch';
import type { Day } from '@/lib/dates';

/** Prefetches the screens that these classes' cards open. `classIds` must be memoised. */
export function usePrefetchClasses(classIds: string[], today: Day): void {
  const reads = useMemo(
    () =>
      classIds.flatMap((classId) => [
        buildSheetRead(classId, {}, today),
        buildClassHeaderRead(classId),
        buildLessonRead(classId, today),
        buildStudentsRead(classId),
      ]),
    [classIds, today],
  );
  usePrefetch(reads);
}
