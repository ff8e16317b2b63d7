import fc from 'fast-check';
import { copyScale } from '@/features/scales/copyScale';
import { measureEdit } from '@/features/scales/editImpact';
import { scaleSchema, toDraft, toValues } from '@/features/scales/editor/scaleForm';
import { listMarks } from '@/features/scales/marks';
import { createScale, deleteScale, getScale, listScales, updateScale } from '@/features/scales/repository';
import { createSeededDatabase } from '../../support/seededDatabase';
import { SMALL_CLASS, STUDENTS } from '../../support/smallClass';

const scaleId = 'class-scale-0';
const MARKED_CLASS = {
  ...SMALL_CLASS,
  rounds: [
    {
      marks: [
        [4, 2],
        [1, 1, 1, 1],
      ],
    },
  ],
};

async function openEditor(seed = MARKED_CLASS) {
  const database = await createSeededDatabase(seed, { id: 'other', name: '7-B', students: STUDENTS });
  const scale = await database.read((db) => getScale(db, scaleId));
  return { database, scale, values: toValues(scale) };
}

const readMarks = (database, id = scaleId) => database.read((db) => listMarks(db, { scaleId: id }));
const readImpact = (database, values) => database.read((db) => measureEdit(db, scaleId, toDraft(values)));

test('renaming and reordering criteria and levels changes no mark', async () => {
  const permutation = fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 });
  await fc.assert(
    fc.asyncProperty(permutation, permutation, async (criterionOrder, levelOrder) => {
      const { database, values } = await openEditor();
      const expected = await readMarks(database);
      values.criteria = criterionOrder.map((index) => ({
        ...values.criteria[index],
        title: `Title ${index}`,
      }));
      values.levels = levelOrder.map((index) => ({ ...values.levels[index], label: `Label ${index}` }));
      expect(await readImpact(database, values)).toEqual({ changedScores: 0, lostMarks: 0 });
      await database.write((db) => updateScale(db, scaleId, toDraft(values)));
      expect(await readMarks(database)).toEqual(expected);
    }),
  );
});

test('raising the top level counts every score that would change', async () => {
  const { database, values } = await openEditor();
  values.levels[3].points = '5';
  expect(await readImpact(database, values)).toEqual({ changedScores: 2, lostMarks: 0 });
});

test('removing a criterion counts its marks, also where the score stays the same', async () => {
  const { database, values } = await openEditor();
  values.criteria.shift();
  expect(await readImpact(database, values)).toEqual({ changedScores: 1, lostMarks: 2 });
});

test('a scale whose levels are all worth 0 is invalid', async () => {
  const { values } = await openEditor();
  values.levels = values.levels.map((level) => ({ ...level, points: '0' }));
  expect(scaleSchema.safeParse(values).error.issues[0].message).toBe(
    'One level must be worth more than 0 points.',
  );
});

test('a duplicate has a numbered name and no marks', async () => {
  const { database, scale } = await openEditor();
  const duplicateId = await database.write((db) => createScale(db, 'class', scale));
  expect((await database.read((db) => getScale(db, duplicateId))).name).toBe('Lab work (2)');
  expect(await readMarks(database, duplicateId)).toEqual([]);
});

test('copying a scale to a class twice gives that class one copy', async () => {
  const { database, scale } = await openEditor();
  await database.write((db) => copyScale(db, scale, 'other'));
  await database.write((db) => copyScale(db, scale, 'other'));
  expect(await database.read((db) => listScales(db, 'other'))).toMatchObject([{ name: 'Lab work' }]);
});

test('a scale linked to a task cannot be deleted, and the error names the task', async () => {
  const { database } = await openEditor({
    ...SMALL_CLASS,
    tasks: [{ title: 'Volcano', scale: 0, progress: [{}] }],
  });
  await expect(database.write((db) => deleteScale(db, scaleId))).rejects.toThrow('“Volcano”');
});
