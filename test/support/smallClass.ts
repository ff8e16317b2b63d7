import { levelsOf } from './classSeed';

export const STUDENTS = [
  { schoolNo: '15', firstName: 'Ali', lastName: 'Kaya' },
  { schoolNo: '7', firstName: 'İpek', lastName: 'Tan' },
  { schoolNo: '120', firstName: 'Çağrı', lastName: 'Öz' },
];

export const RUBRIC = {
  name: 'Lab work',
  criteria: ['Planning', 'Method', 'Results', 'Report'].map((title) => ({
    title,
    levels: levelsOf(1, 2, 3, 4),
  })),
};

/** A class seed with three students and one rubric of four criteria, worth 1–4 points each. */
export const SMALL_CLASS = { students: STUDENTS, scales: [RUBRIC] };
