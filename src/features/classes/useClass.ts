import { useLocalSearchParams } from 'expo-router';
import { type Loadable, useRead } from '@/hooks/useRead';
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

export function useClass(classId: string): Loadable<ClassInYear> {
  return useRead(['class', classId], (db) => getClass(db, classId));
}
