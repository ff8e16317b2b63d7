import { t } from '@lingui/core/macro';
import { z } from 'zod';
import { LIMITS } from '@/config/limits';
import { optionalLine } from '@/lib/fields';

export const studentSchema = z
  .object({
    schoolNo: optionalLine(LIMITS.schoolNo).regex(/^\d*$/, {
      error: () => t`A school number has digits only.`,
    }),
    firstName: optionalLine(LIMITS.personName),
    lastName: optionalLine(LIMITS.personName),
  })
  .refine(({ firstName, lastName }) => firstName || lastName, {
    path: ['firstName'],
    error: () => t`Enter a first name or a last name.`,
  });
