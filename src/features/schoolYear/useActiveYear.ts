import { type Loadable, useRead } from '@/hooks/useRead';
import type { SchoolYear } from './calendar';
import { getActiveYear } from './repository';

export function useActiveYear(): Loadable<SchoolYear> {
  return useRead(['activeYear'], getActiveYear);
}
