import type { ScaleType } from '../scale';

/** The same words in Turkish and in English. */
export type Words = readonly [tr: string, en: string];

export interface LevelEntry {
  label: Words;
  points: number;
}

export interface CriterionEntry {
  title: Words;
  skill: string;
  /** A rubric's descriptors, from the lowest level to the highest. */
  descriptors?: Words[];
}

export interface ScaleEntry {
  key: string;
  type: ScaleType;
  grades: [from: number, to: number];
  name: Words;
  summary: Words;
  levels: LevelEntry[];
  groups: { title?: Words; criteria: CriterionEntry[] }[];
}

export function criterion(skill: string, tr: string, en: string, descriptors?: Words[]): CriterionEntry {
  return { skill, title: [tr, en], descriptors };
}

const rising = (...labels: Words[]): LevelEntry[] =>
  labels.map((label, index) => ({ label, points: index + 1 }));

export const FIVE_LEVELS = rising(
  ['Zayıf', 'Weak'],
  ['Kabul edilebilir', 'Acceptable'],
  ['Orta', 'Fair'],
  ['İyi', 'Good'],
  ['Çok iyi', 'Very good'],
);

export const FOUR_LEVELS = rising(
  ['Geliştirilmeli', 'Needs work'],
  ['Yeterli', 'Adequate'],
  ['İyi', 'Good'],
  ['Çok iyi', 'Very good'],
);

// A rubric's second descriptor falls short of the expectation, so its label is not "Adequate".
export const RUBRIC_LEVELS = rising(
  ['Geliştirilmeli', 'Needs work'],
  ['Orta', 'Fair'],
  ['İyi', 'Good'],
  ['Çok iyi', 'Very good'],
);

export const HOW_OFTEN = rising(
  ['Nadiren', 'Rarely'],
  ['Bazen', 'Sometimes'],
  ['Çoğu zaman', 'Usually'],
  ['Her zaman', 'Always'],
);

export const YES_NO: LevelEntry[] = [
  { label: ['Evet', 'Yes'], points: 1 },
  { label: ['Hayır', 'No'], points: 0 },
];
