import type { Language } from '@/lib/i18n';
import type { ScaleDraft } from '../scale';
import { EXPERIMENT, PROBLEM_SOLVING } from './entries/inquiry';
import { LISTENING, READING, READING_ALOUD, SPEAKING, WRITING } from './entries/language';
import { PARTICIPATION, SHORT_PARTICIPATION } from './entries/participation';
import { GROUP_WORK, PRIMARY_OBSERVATION, SOCIAL_EMOTIONAL, VALUES } from './entries/social';
import { HOMEWORK, PERFORMANCE, PRESENTATION, PROJECT } from './entries/tasks';
import type { ScaleEntry, Words } from './entry';

/** A starting point that a teacher copies into a class. None is a ministry form. */
export interface ReadyScale {
  key: string;
  grades: [from: number, to: number];
  summary: string;
  draft: ScaleDraft;
}

const ENTRIES: ScaleEntry[] = [
  PARTICIPATION,
  SHORT_PARTICIPATION,
  PRIMARY_OBSERVATION,
  HOMEWORK,
  PERFORMANCE,
  PROJECT,
  PRESENTATION,
  GROUP_WORK,
  SPEAKING,
  LISTENING,
  READING,
  READING_ALOUD,
  WRITING,
  EXPERIMENT,
  PROBLEM_SOLVING,
  SOCIAL_EMOTIONAL,
  VALUES,
];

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
