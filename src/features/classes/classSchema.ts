import { t } from '@lingui/core/macro';
import { z } from 'zod';
import { LIMITS } from '@/config/limits';
import { optionalLine, requiredLine } from '@/lib/fields';

export const classSchema = z.object({
  name: requiredLine(LIMITS.className),
  subject: optionalLine(LIMITS.subject),
  gradeLevel: z
    .int({ error: () => t`Choose a grade.` })
    .min(1)
    .max(12),
  schoolYear: z.string(),
});
