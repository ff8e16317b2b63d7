import { useLocalSearchParams } from 'expo-router';
import type { SchoolYear } from '@/features/schoolYear/calendar';
import { getActiveYear } from '@/features/schoolYear/repository';
import { type Loadable, type Read, useRead } from '@/hooks/useRead';
import { classTitle } from './classTitle';
import { type ClassInYear, getClass } from './repository';

/** The class of a route under /class/[classId]. */
export function useClassId(): string {
  return useLocalSearchParams<{ classId: string }>().classId;
}

/** For a page's line of context. Empty until the class is loaded. */
export function useClassTitle(classId: string): string {
  const { data } = useClass(classId);
  return data ? classTitle(data) : '';
}

/** The class and the active year. */
export function buildClassHeaderRead(classId: string): Read<[ClassInYear, SchoolYear]> {
  return [['classHeader', classId], (db) => Promise.all([getClass(db, classId), getActiveYear(db)])];
}

export function useClass(classId: string): Loadable<ClassInYear> {
  return useRead(['class', classId], (db) => getClass(db, classId));
}
