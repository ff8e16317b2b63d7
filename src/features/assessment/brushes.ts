import { levelSign, levelSwatch } from '@/features/scales/levelLook';
import type { Criterion } from '@/features/scales/scale';
import { groupBy } from '@/lib/collections';
import type { Swatch } from '@/theme/tokens';

/** One level, as it is found in each criterion. */
export interface Brush {
  label: string;
  sign: string;
  swatch: Swatch;
  /** The descriptor, where the brush is for one criterion. */
  description: string | null;
  levelIds: Record<string, string | undefined>;
}

/** Levels answer to each other by rank where criteria have equally many, and otherwise by label. */
export function brushesOf(criteria: Criterion[]): Brush[] {
  const isEven = new Set(criteria.map(({ levels }) => levels.length)).size === 1;
  const entries = criteria.flatMap(({ id, levels }) => {
    const ranked = [...levels].sort((a, b) => a.points - b.points);
    return levels.map((level) => ({
      id,
      level,
      rank: ranked.indexOf(level),
      sign: levelSign(level, levels),
      swatch: levelSwatch(level, levels),
    }));
  });

  return [...groupBy(entries, ({ level, rank }) => (isEven ? rank : level.label)).values()].flatMap(
    (group) => {
      const [first] = group;
      if (!first) return [];
      return {
        label: [...new Set(group.map(({ level }) => level.label))].slice(0, 3).join(' / '),
        sign: group.every(({ sign }) => sign === first.sign) ? first.sign : `#${first.rank + 1}`,
        swatch: first.swatch,
        description: criteria.length === 1 ? first.level.description : null,
        levelIds: Object.fromEntries(group.map(({ id, level }) => [id, level.id])),
      };
    },
  );
}
