import { t } from '@lingui/core/macro';
import { z } from 'zod';
import { LIMITS } from '@/config/limits';
import { requiredLine } from '@/lib/fields';

export const taskSchema = z
  .object({
    kind: z.enum(['project', 'performance']),
    title: requiredLine(LIMITS.title),
    assignedOn: z.string(),
    dueOn: z.string(),
    scaleId: z.string().nullable(),
    steps: z
      .array(z.object({ title: requiredLine(LIMITS.subject), origin: z.number().nullable() }))
      .min(1)
      .max(LIMITS.taskSteps),
    studentIds: z.array(z.string()),
  })
  .refine(({ assignedOn, dueOn }) => assignedOn <= dueOn, {
    path: ['dueOn'],
    error: () => t`The due date is before the day it was given.`,
  });
