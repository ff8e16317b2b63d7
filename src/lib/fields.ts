import { t } from '@lingui/core/macro';
import { z } from 'zod';
import { tidyLine } from './text';

/** A form's one-line text, which may be empty. */
export function optionalLine(limit: number): z.ZodString {
  return z
    .string()
    .overwrite(tidyLine)
    .max(limit, { error: () => t`Use at most ${limit} characters.` });
}

export function requiredLine(limit: number): z.ZodString {
  return optionalLine(limit).min(1, { error: () => t`Fill this in.` });
}
