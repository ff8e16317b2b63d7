import { useLocalSearchParams } from 'expo-router';
import { type Loadable, useRead } from '@/hooks/useRead';
import { type ClassInYear, getClass } from './repository';

/** The class of a route under /class/[classId]. */
export function useClassId(): string {
  return useLocalSearchParams<{ classId: string }>().classId;
}

export function useClass(classId: string): Loadable<ClassInYear> {
  return useRead(['class', classId], (db) => getClass(db, classId));
}
