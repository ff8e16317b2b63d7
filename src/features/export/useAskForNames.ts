import { t } from '@lingui/core/macro';
import { useEffect } from 'react';
import type { SchoolYear } from '@/features/schoolYear/calendar';
import { useServices } from '@/hooks/useServices';
import { editSchoolNames } from './editSchoolNames';
import { nameFields } from './nameFields';

/** The first document asks for the names that it prints, once, unless some were given already. */
export function useAskForNames(year: SchoolYear, hasDocument: boolean): void {
  const { settings } = useServices();
  useEffect(() => {
    if (!hasDocument || settings.get().askedForNames) return;
    // At worst, the question comes again.
    settings.update({ askedForNames: true }).catch(() => {});
    if (nameFields().every(({ name }) => !year[name])) void editSchoolNames(year, t`Not now`);
  }, [settings, year, hasDocument]);
}
