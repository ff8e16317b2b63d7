import { t } from '@lingui/core/macro';
import type { Criterion, Scale } from '@/features/scales/scale';
import { groupBy } from '@/lib/collections';
import { formatNumber } from '@/lib/numbers';

/** "1 = Weak, 2 = Fair" */
export function levelKey({ levels }: Criterion): string {
  return levels.map(({ points, label }) => `${formatNumber(points)} = ${label}`).join(', ');
}

/** One line, or one for each set of levels where the criteria differ. */
export function legendOf({ criteria }: Scale): string[] {
  const sets = [...groupBy(criteria, levelKey)];
  return sets.map(([levels, own]) => {
    const numbers = own.map((criterion) => criteria.indexOf(criterion) + 1).join(', ');
    return sets.length === 1 ? t`Levels: ${levels}` : t`Levels (criterion ${numbers}): ${levels}`;
  });
}
