import fc from 'fast-check';
import { createScale, deleteScale, getScale, updateScale } from '@/features/scales/repository';
import { createTask } from '@/features/tasks/editTask';
import { deleteTask } from '@/features/tasks/repository';
import { UserError } from '@/lib/errors';
import { listClassStudents, selectItem, TODAY } from './model';

const points = fc.constantFrom(1, 2, 3, 4, 0.25, 1.15, 23, 40);
const levelPoints = fc.array(points, { minLength: 2, maxLength: 4 });
const maxScore = fc.constantFrom(100, 20, 7);

const buildCriterion = (values) => ({ levels: values.map((value) => ({ points: value })) });

function buildDraft(scale) {
  const criteria = scale.criteria.map(({ id, levels }) => ({
    id,
    title: 'Ölçüt',
    groupTitle: null,
    outcomeId: null,
    skillCode: null,
    levels: levels.map((level) => ({ ...level, label: String(level.points), description: null })),
  }));
  return { name: 'Ölçek', type: 'rubric', maxScore: scale.maxScore, criteria };
}

/** Copies the ids that the app generated to the model's new criteria and levels. */
async function assignGeneratedIds(database, scale) {
  const stored = await database.read((db) => getScale(db, scale.id));
  scale.criteria.forEach((criterion, criterionIndex) => {
    const { id, levels } = stored.criteria[criterionIndex];
    criterion.id ??= id;
    criterion.levels.forEach((level, levelIndex) => (level.id ??= levels[levelIndex].id));
  });
}

const SCALE_EDITS = {
  reverseCriteria: (scale) => scale.criteria.reverse(),
  addCriterion: (scale, _criterion, values) => scale.criteria.unshift(buildCriterion(values)),
  removeCriterion: ({ criteria }, criterion) =>
    criteria.length > 1 && criteria.splice(criteria.indexOf(criterion), 1),
  reverseLevels: (_scale, { levels }) => levels.reverse(),
  addLevel: (_scale, { levels }, [value]) => levels.push({ points: value }),
  removeLevel: (_scale, { levels }) => levels.length > 2 && levels.shift(),
  changePoints: (_scale, { levels }, [value]) => (levels[0].points = value),
};

export const scaleActions = {
  createScale: {
    weight: 3,
    targets: { classId: 'classIds' },
    params: { maxScore, pointsByCriterion: fc.array(levelPoints, { minLength: 1, maxLength: 3 }) },
    run: async ({ database, records }, { pointsByCriterion, ...fields }) => {
      const scale = { ...fields, criteria: pointsByCriterion.map(buildCriterion) };
      scale.id = await database.write((db) => createScale(db, scale.classId, buildDraft(scale)));
      await assignGeneratedIds(database, scale);
      records.scales.push(scale);
    },
  },
  editScale: {
    weight: 5,
    targets: { scale: 'scales' },
    params: { edit: fc.constantFrom(...Object.keys(SCALE_EDITS)), selector: fc.nat(), levelPoints, maxScore },
    run: async ({ database }, { scale, edit, selector, ...values }) => {
      SCALE_EDITS[edit](scale, selectItem(scale.criteria, selector), values.levelPoints);
      scale.maxScore = values.maxScore;
      await database.write((db) => updateScale(db, scale.id, buildDraft(scale)));
      await assignGeneratedIds(database, scale);
    },
  },
  deleteScale: {
    weight: 1,
    targets: { scale: 'scales' },
    run: async ({ database, records }, { scale }) => {
      const saving = database.write((db) => deleteScale(db, scale.id));
      if (records.tasks.some((task) => task.scaleId === scale.id))
        return expect(saving).rejects.toThrow(UserError);
      await saving;
      records.scales = records.scales.filter((other) => other !== scale);
    },
  },
  createTask: {
    weight: 1,
    targets: { scale: 'scales' },
    run: async ({ database, records }, { scale: { id: scaleId, classId } }) => {
      const draft = {
        kind: 'project',
        title: 'Proje',
        assignedOn: TODAY,
        dueOn: TODAY,
        scaleId,
        steps: [{ title: 'Teslim', origin: null }],
        studentIds: listClassStudents(records, classId).map(({ id }) => id),
      };
      records.tasks.push({
        id: await database.write((db) => createTask(db, classId, draft)),
        classId,
        scaleId,
      });
    },
  },
  deleteTask: {
    weight: 1,
    targets: { task: 'tasks' },
    run: async ({ database, records }, { task }) => {
      await database.write((db) => deleteTask(db, task.id));
      records.tasks = records.tasks.filter((other) => other !== task);
    },
  },
};
