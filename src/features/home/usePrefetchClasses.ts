import { useMemo } from 'react';
import { buildSheetRead } from '@/features/assessment/useSheet';
import { buildClassHeaderRead } from '@/features/classes/useClass';
import { buildLessonRead } from '@/features/notebook/lesson';
import { buildStudentsRead } from '@/features/students/useStudents';
import { usePrefetch } from '@/hooks/usePrefetch';
import type { Day } from '@/lib/dates';
import type { Home } from './home';

/** Prefetches the screens that the visible class cards and today's lessons open. Both arrays must be memoised. */
export function usePrefetchClasses(visibleClassIds: string[], lessons: Home['lessons'], today: Day): void {
  const reads = useMemo(
    () => [
      ...visibleClassIds.flatMap((classId) => [
        buildSheetRead(classId, {}, today),
        buildClassHeaderRead(classId),
        buildLessonRead(classId, today),
        buildStudentsRead(classId),
      ]),
      ...lessons.map(({ schoolClass }) => buildLessonRead(schoolClass.id, today)),
    ],
    [visibleClassIds, lessons, today],
  );
  usePrefetch(reads);
}
