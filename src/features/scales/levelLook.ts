import { formatNumber } from '@/lib/numbers';
import { levelSwatches, type Swatch } from '@/theme/tokens';
import type { LevelDraft } from './scale';

const SHORT_LABEL = 5;

/** What a cell shows: the label if all labels are short, else the points, else the position. */
export function levelSign(level: LevelDraft, levels: LevelDraft[]): string {
  if (levels.every(({ label }) => label.length <= SHORT_LABEL)) return level.label;
  const arePointsDistinct = new Set(levels.map(({ points }) => points)).size === levels.length;
  return arePointsDistinct ? formatNumber(level.points) : `#${levels.indexOf(level) + 1}`;
}

/** The colour for a height from 0 to 1. */
function swatchAt(height: number): Swatch {
  return levelSwatches[Math.round(height * (levelSwatches.length - 1))] ?? levelSwatches[0];
}

export function levelSwatch(level: LevelDraft, levels: LevelDraft[]): Swatch {
  const above = levels.filter(({ points }) => points > level.points).length;
  return swatchAt(1 - above / Math.max(1, levels.length - 1));
}
