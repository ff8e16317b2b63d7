import type { Language } from '@/lib/i18n';
import type { ScaleDraft } from '../scale';
import { PARTICIPATION, SHORT_PARTICIPATION } from './entries/participation';
import type { ScaleEntry, Words } from './entry';

/** A starting point that a teacher copies into a class. None is a ministry form. */
export interface ReadyScale {
  key: string;
  grades: [from: number, to: number];
  summary: string;
  draft: ScaleDraft;
}

const ENTRIES: ScaleEntry[] = [PARTICIPATION, SHORT_PARTICIPATION];

export function readyScales(language: Language): ReadyScale[] {
  const say = ([tr, en]: Words): string => (language === 'tr' ? tr : en);
  const sayIfAny = (words: Words | undefined): string | null => (words ? say(words) : null);

  return ENTRIES.map(({ key, type, grades, name, summary, levels, groups }) => {
    const criteria = groups.flatMap((group) =>
      group.criteria.map(({ title, skill, descriptors }) => ({
        title: say(title),
        groupTitle: sayIfAny(group.title),
        outcomeId: null,
        skillCode: skill,
        levels: levels.map(({ label, points }, index) => ({
          label: say(label),
          points,
          description: sayIfAny(descriptors?.[index]),
        })),
      })),
    );
    return { key, grades, summary: say(summary), draft: { name: say(name), type, maxScore: 100, criteria } };
  });
}
