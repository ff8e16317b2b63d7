import fc from 'fast-check';
import { testDatabase } from '../../support/database';
import { backupActions } from './backupActions';
import { markActions } from './markActions';
import {
  buildExpectedScores,
  buildExpectedSnapshot,
  createModel,
  removeOrphans,
  selectItem,
  TODAY,
} from './model';
import { readScores, readSnapshot } from './readSnapshot';
import { scaleActions } from './scaleActions';
import { studentActions } from './studentActions';

/**
 * An action's `run` applies it to both the database and the model. `params` generates its arguments,
 * and `targets` names the model arrays from which further arguments are selected.
 */
const ACTIONS = { ...studentActions, ...scaleActions, ...markActions, ...backupActions };
const SETUP_ACTIONS = ['createClass', 'importList', 'createScale', 'createRound', 'createClass'];
const RUN_COUNT = Number(process.env.RUNS ?? 10);

function generateStep(name, diskFullAfter = fc.constant(null)) {
  const { params = {}, targets = {} } = ACTIONS[name];
  const selectors = Object.fromEntries(Object.keys(targets).map((key) => [key, fc.nat(1000)]));
  return fc.record({ name: fc.constant(name), args: fc.record({ ...params, ...selectors }), diskFullAfter });
}

// In about one step in twelve, the disk fills up after this many write statements.
const diskFullAfter = fc.oneof({ weight: 11, arbitrary: fc.constant(null) }, fc.nat(4));
const randomStep = fc.oneof(
  ...Object.entries(ACTIONS).map(([name, { weight }]) => ({
    weight,
    arbitrary: generateStep(name, diskFullAfter),
  })),
);

/** Returns the next model. An action that fails on a full disk must change nothing. */
async function runStep(database, previousModel, step) {
  const { run, targets = {}, keepsUndoStack } = ACTIONS[step.name];
  const model = structuredClone(previousModel);
  const args = { ...step.args };
  for (const [key, table] of Object.entries(targets)) {
    args[key] = selectItem(model.records[table], args[key]);
    if (!args[key]) return previousModel;
  }

  const writeLimit = step.diskFullAfter ?? Infinity;
  let writeCount = 0;
  database.driver.fail = (sql) => /^(insert|update|delete|commit)/i.test(sql) && ++writeCount > writeLimit;
  try {
    await run({ database, ...model }, args);
  } catch (error) {
    if (writeCount > writeLimit) return previousModel;
    throw error;
  }
  removeOrphans(model.records);
  return keepsUndoStack ? model : { ...model, undoStack: [] };
}

async function verifySequence(steps) {
  const database = await testDatabase();
  const { connection } = database.driver;
  let model = createModel();
  for (const step of steps) {
    model = await runStep(database, model, step);
    expect(readSnapshot(connection)).toEqual(buildExpectedSnapshot(model.records));
    expect(connection.all('PRAGMA foreign_key_check')).toEqual([]);
    expect(connection.all('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  }
  for (const round of model.records.rounds)
    expect(await database.read((db) => readScores(db, round))).toEqual(
      buildExpectedScores(model.records, round),
    );
  connection.close();
}

test("the database matches the model and stays consistent after each of a teacher's actions", async () => {
  const setupSteps = fc.tuple(...SETUP_ACTIONS.map((name) => generateStep(name)));
  const randomSteps = fc.array(randomStep, { maxLength: 150, size: 'max' });
  const property = fc.asyncProperty(setupSteps, randomSteps, (...steps) => verifySequence(steps.flat()));
  await fc.assert(property, { numRuns: RUN_COUNT, unbiased: true });
});

test('a student who was moved and then typed in again can be moved to the same class', async () => {
  const row = { schoolNo: '11', firstName: 'Ada', lastName: 'Karlıtepe' };
  await verifySequence([
    { name: 'createClass' },
    { name: 'createClass' },
    { name: 'importList', args: { classId: 0, rows: [row], date: TODAY } },
    { name: 'moveStudent', args: { student: 0, classId: 1, date: TODAY } },
    { name: 'retypeStudent', args: { student: 0 } },
    { name: 'moveStudent', args: { student: 2, classId: 1, date: TODAY } },
  ]);
});
