import fc from 'fast-check';
import { reviewDraft, startDraft } from '@/features/classLists/preview/draft';
import { loadTargets, saveImport } from '@/features/classLists/repository';
import { listStudents } from '@/features/students/repository';
import { addSubject, listSubjectsBehind } from '@/features/students/transfers';
import { createSeededDatabase } from '../../support/seededDatabase';
import { classArbitrary } from './support/arbitraries';
import { formatStudent, readLines } from './support/read';

const TODAY = '2026-12-09';
const ALI = { schoolNo: '15', firstName: 'Ali', lastName: 'Kaya' };
const ECE = { schoolNo: '40', firstName: 'Ece', lastName: 'Tan Er' };
const NOTES_ON_FIRST_STUDENT = [{ student: 0, kind: 'parent', body: 'Met his mother.' }];
const MATHS = { name: '7-A', subject: 'Maths', gradeLevel: 7, schoolYear: '2026-2027' };

let database;

async function seedClass(students, notes = []) {
  database = await createSeededDatabase({ students, notes });
}

/** Reviews `lines` for the seeded class or, given a `subject`, as an import from Home. */
async function reviewLines(lines, { subject, isSameAs, leaverIds = [] } = {}) {
  const [found] = await readLines(lines);
  const targets = await database.read((db) => loadTargets(db, subject ? undefined : 'class'));
  const draft = startDraft(found, subject ? undefined : targets.classes[0]);
  const rows = draft.rows.map((row) => ({ ...row, isSameAs }));
  return reviewDraft({ ...draft, rows, leaverIds }, targets, subject ?? targets.classes[0]);
}

const saveReview = (review) => database.write((db) => saveImport(db, review, TODAY));
const importLines = async (lines, options) => saveReview(await reviewLines(lines, options));
const loadStudents = (classId = 'class') => database.read((db) => listStudents(db, classId));
const getStatuses = (review) => review.matches.map(({ status }) => status);

test('rows are marked updated, new or unchanged', async () => {
  await seedClass([ALI, ECE]);
  const review = await reviewLines(['15 Ali Can Kaya', '22 Işıl Öz', '040 Ece Tan Er']);
  expect(getStatuses(review)).toEqual(['updated', 'new', 'unchanged']);
});

test('the same number updates the student and adds no duplicate', async () => {
  await seedClass([ALI]);
  await importLines(['15 Zehra Demir']);
  expect(await loadStudents()).toMatchObject([
    { id: 'class-student-0', firstName: 'Zehra', lastName: 'Demir' },
  ]);
});

test.each([
  [
    'school numbers',
    (student, index) => `${index + 1} ${student.schoolNo} ${student.firstName} ${student.lastName}`,
  ],
  ['a counter only', (student, index) => `${index + 1} ${student.firstName} ${student.lastName}`],
])('importing a list with %s again after one student joins changes no one else', async (_, formatLine) => {
  await fc.assert(
    fc.asyncProperty(classArbitrary, fc.nat(), async (generated, seed) => {
      const students = generated
        .map(({ schoolNo, firstName, lastName }) => ({ schoolNo, firstName, lastName }))
        .filter(
          (student, index, all) => index === all.findIndex((other) => other.firstName === student.firstName),
        );
      fc.pre(students.length >= 5);
      const newcomer = students[seed % students.length];
      await seedClass(students.filter((student) => student !== newcomer));
      const before = await loadStudents();

      await importLines(students.map(formatLine));

      const after = await loadStudents();
      expect(after).toHaveLength(students.length);
      expect(after.filter(({ firstName }) => firstName !== newcomer.firstName)).toEqual(
        before.map((student) => ({ ...student, orderIndex: expect.any(Number) })),
      );
    }),
    { numRuns: 10 },
  );
});

test('a newcomer is inserted in number order when the class is kept in that order', async () => {
  await seedClass([ALI, ECE]);
  await importLines(['22 Işıl Öz']);
  expect((await loadStudents()).map(({ schoolNo }) => schoolNo)).toEqual(['15', '22', '40']);
});

describe('a wholly different name on the number of a student with records', () => {
  beforeEach(() => seedClass([ALI], NOTES_ON_FIRST_STUDENT));

  test('blocks the import until the teacher answers', async () => {
    expect(await reviewLines(['15 Zehra Kaya'])).toMatchObject({
      isReady: false,
      matches: [{ status: 'unsure' }],
    });
  });

  test('renames the student if it is the same child', async () => {
    await importLines(['15 Zehra Kaya'], { isSameAs: { 'class-student-0': true } });
    expect(await loadStudents()).toMatchObject([{ id: 'class-student-0', firstName: 'Zehra' }]);
  });

  test('keeps the earlier student, as left, if it is another child', async () => {
    await importLines(['15 Zehra Kaya'], { isSameAs: { 'class-student-0': false } });
    expect(await loadStudents()).toMatchObject([
      { id: 'class-student-0', firstName: 'Ali', leftOn: TODAY },
      { schoolNo: '15', firstName: 'Zehra', active: true },
    ]);
  });
});

test('a row without a number matches by name and keeps the stored number', async () => {
  await seedClass([ALI]);
  await importLines(['ALİ KAYA']);
  expect((await loadStudents()).map(formatStudent)).toEqual(['15|ALİ|KAYA']);
});

test.each([
  ['stays in the class', [], null],
  ['is marked as left when ticked', ['class-student-1'], TODAY],
])('a student who is missing from the list %s', async (_, leaverIds, leftOn) => {
  await seedClass([ALI, ECE]);
  await importLines(['15 Ali Kaya'], { leaverIds });
  expect(await loadStudents()).toMatchObject([ALI, { ...ECE, leftOn }]);
});

test('a student who had left returns as the same row', async () => {
  await seedClass([{ ...ALI, leftOn: '2026-10-01' }]);
  await importLines(['15 Ali Kaya']);
  expect(await loadStudents()).toMatchObject([{ id: 'class-student-0', active: true }]);
});

test('an import that would pass 200 students changes nothing', async () => {
  await seedClass(Array.from({ length: 200 }, (_, index) => ({ ...ALI, schoolNo: String(1000 + index) })));
  const before = await loadStudents();
  await expect(importLines(['22 Işıl Öz', '1000 Ali Can Kaya'])).rejects.toThrow('at most 200 students');
  expect(await loadStudents()).toEqual(before);
});

describe('with the same children in another subject', () => {
  let mathsId;
  beforeEach(async () => {
    await seedClass([ALI, ECE]);
    mathsId = await database.write((db) => addSubject(db, 'class', MATHS));
  });

  test('a corrected name reaches it', async () => {
    await importLines(['15 Ali Can Kaya']);
    expect((await loadStudents(mathsId))[0].firstName).toBe('Ali Can');
  });

  test.each([
    ['newcomer', ['22 Işıl Öz'], []],
    ['leaver', ['15 Ali Kaya'], ['class-student-1']],
  ])('a %s is offered to it', async (_, lines, leaverIds) => {
    const { movedIds } = await importLines(lines, { leaverIds });
    const { subjects } = await database.read((db) => listSubjectsBehind(db, 'class', movedIds));
    expect(subjects).toMatchObject([{ id: mathsId }]);
  });
});

describe('from Home', () => {
  beforeEach(() => seedClass([ALI]));

  test('a list of an existing class and subject updates that class', async () => {
    expect(await importLines(['7/A', '15 Ali Kaya'], { subject: 'science' })).toMatchObject({
      classId: 'class',
    });
  });

  test('a list for a new subject creates a class of the same persons', async () => {
    const { classId } = await importLines(['7/A', '15 Ali Kaya'], { subject: 'Maths' });
    expect(classId).not.toBe('class');
    expect(await loadStudents(classId)).toMatchObject([{ personId: 'class-student-0' }]);
  });
});
