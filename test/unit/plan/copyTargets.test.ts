import { listCopyTargets } from '@/features/plan/import/copyTargets';
import { readSheet } from '@/features/plan/reading/readPlans';
import { buildSheet, CALENDAR } from './support';

const SOURCE = { id: 'source', gradeLevel: 7, subject: 'Fen Bilimleri' };
const buildDraft = (name, weekCell = '1') =>
  readSheet(buildSheet(['Hafta|Konu', `${weekCell}|A`], name), CALENDAR)[0];
const DRAFTS = [
  buildDraft('7. SINIF'),
  buildDraft('6. SINIF'),
  buildDraft('5. SINIF', '31 Kasım'),
  buildDraft('9. SINIF 2 SAAT'),
  buildDraft('9. SINIF 4 SAAT'),
];

test.each([
  ['the same grade', {}, '7. SINIF', true],
  ['the subject in capitals', { subject: 'FEN BİLİMLERİ' }, '7. SINIF', true],
  ['another subject', { subject: 'Matematik' }, '7. SINIF', false],
  ['a grade with its own sheet', { gradeLevel: 6 }, '6. SINIF', true],
  ['a grade without a sheet', { gradeLevel: 8 }, '7. SINIF', false],
  ['a grade whose sheet has a red row', { gradeLevel: 5 }, '7. SINIF', false],
  ['a grade with two sheets', { gradeLevel: 9 }, '7. SINIF', false],
])('pairs a class of %s with a sheet', (_, fields, sheetName, isSuggested) => {
  const classes = [SOURCE, { ...SOURCE, id: 'target', ...fields }];
  const targets = listCopyTargets(SOURCE, classes, {
    drafts: DRAFTS,
    selected: DRAFTS[0],
    calendar: CALENDAR,
  });
  expect(targets).toMatchObject([{ schoolClass: { id: 'target' }, draft: { name: sheetName }, isSuggested }]);
});
