import { readyScales } from '@/features/scales/library/readyScales';
import { skillLabel, SKILLS } from '@/features/scales/library/skills';
import { groupBy, range } from '@/lib/collections';
import { activateLanguage } from '@/lib/i18n';

const listCriteria = (scales) => scales.flatMap((scale) => scale.draft.criteria);

function listTexts(language) {
  const scales = readyScales(language);
  const criteria = listCriteria(scales);
  return [
    ...scales.flatMap(({ summary, draft }) => [summary, draft.name]),
    ...criteria.flatMap(({ title, groupTitle }) => [title, groupTitle]),
    ...criteria.flatMap(({ levels }) => levels).flatMap(({ label, description }) => [label, description]),
  ].filter((text) => text !== null);
}

describe.each(['tr', 'en'])('the ready scales in %s', (language) => {
  const scales = readyScales(language);

  test('have at least 15 distinct names', () => {
    expect(new Set(scales.map((scale) => scale.draft.name)).size).toBeGreaterThanOrEqual(15);
  });

  test('have a distinct sentence for each rubric level', () => {
    const rubrics = scales.filter((scale) => scale.draft.type === 'rubric');
    const descriptions = listCriteria(rubrics).flatMap(({ levels }) =>
      levels.map((level) => level.description),
    );
    expect(descriptions.length).toBeGreaterThan(100);
    expect(descriptions.filter((text) => !/^\S+ .+\.$/.test(text))).toEqual([]);
    expect(new Set(descriptions).size).toBe(descriptions.length);
  });

  test('include a participation scale of 20 criteria in five groups', () => {
    const { criteria } = scales.find((scale) => scale.key === 'participation').draft;
    const groups = [...groupBy(criteria, (criterion) => criterion.groupTitle).values()];
    expect(groups.map((group) => group.length)).toEqual([4, 4, 4, 4, 4]);
  });
});

test('every text is translated', () => {
  const englishTexts = listTexts('en');
  expect(
    listTexts('tr').filter((text, index) => !text || !englishTexts[index] || text === englishTexts[index]),
  ).toEqual([]);
});

test('every criterion links to a known skill', () => {
  const codes = new Set(SKILLS.map((skill) => skill.code));
  expect(listCriteria(readyScales('en')).filter((criterion) => !codes.has(criterion.skillCode))).toEqual([]);
});

test.each(range(1, 12))('grade %i has a participation scale', (grade) => {
  const scales = readyScales('en').filter(({ grades: [from, to] }) => from <= grade && grade <= to);
  expect(scales.map((scale) => scale.key)).toContainEqual(expect.stringMatching(/^participation/));
});

test.each([
  ['en', 'SDB2.1', 'SDB2.1 Communication'],
  ['tr', 'SDB2.1', 'SDB2.1 İletişim'],
  ['tr', 'Nota okuma', 'Nota okuma'],
])('in %s the skill %s is labelled %s', (language, skill, expected) => {
  activateLanguage(language);
  expect(skillLabel(skill)).toBe(expected);
});
