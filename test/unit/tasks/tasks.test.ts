import { copyTask, createTask, draftOf, updateTask } from '@/features/tasks/editTask';
import { listDueTasks } from '@/features/tasks/overview';
import { deleteTask, listTasks, loadTask } from '@/features/tasks/repository';
import { stateOf, stepsDoneAfterEdit, taskScore } from '@/features/tasks/task';
import { createSeededDatabase } from '../../support/seededDatabase';
import { RUBRIC, STUDENTS } from '../../support/smallClass';

const TASK_ID = 'class-task-0';

let database;
let draft;
const readTask = (taskId = TASK_ID) => database.read((db) => loadTask(db, taskId));
const saveEdit = (change) => database.write((db) => updateTask(db, TASK_ID, { ...draft, ...change }));

async function readScores(taskId) {
  const { rubric, rows } = await readTask(taskId);
  return rows.map((row) => taskScore(rubric, row));
}

beforeEach(async () => {
  const progress = [{ stepIndex: 2 }, { notHandedIn: true }, { stepIndex: 1 }];
  const task = { title: 'Volcano', steps: '["Topic","Draft","Final"]', scale: 0, marks: [[4, 2]], progress };
  database = await createSeededDatabase(
    { students: STUDENTS, scales: [{ ...RUBRIC, maxScore: 20 }], tasks: [task] },
    { id: 'other', name: '7-B', students: STUDENTS.slice(0, 2) },
  );
  const detail = await readTask();
  draft = draftOf(
    detail.task,
    detail.students.map((student) => student.id),
  );
});

test('work that was not handed in scores 0, and unassessed work has no score', async () => {
  expect(await readScores(TASK_ID)).toEqual([15, 0, null]);
});

test.each([
  ['2026-12-01', 'open'],
  ['2026-12-02', 'late'],
])('work due on 2026-12-01 is, on %s, %s', async (today, expected) => {
  const { task, rows } = await readTask();
  expect(stateOf(task, rows[2], today)).toBe(expected);
});

test('a due task counts only the students whose work is still awaited', async () => {
  expect(await database.read((db) => listDueTasks(db, ['class'], '2026-12-01'))).toMatchObject([
    { given: 3, waiting: 1 },
  ]);
});

test('two tasks with one rubric share no marks', async () => {
  const secondId = await database.write((db) => createTask(db, 'class', draft));
  expect(await readScores(secondId)).toEqual([null, null, null]);
});

test('unlinking the rubric keeps each score, out of 100', async () => {
  await saveEdit({ scaleId: null });
  expect(await readScores(TASK_ID)).toEqual([75, 0, null]);
});

test('changing the due date keeps the marks', async () => {
  await saveEdit({ dueOn: '2027-03-01' });
  expect(await readScores(TASK_ID)).toEqual([15, 0, null]);
});

test('inserting a step keeps each student at the step that they had reached', async () => {
  const [first, ...rest] = draft.steps;
  await saveEdit({ steps: [first, { title: 'Sources', origin: null }, ...rest] });
  expect((await readTask()).rows.map((row) => row.progress.stepIndex)).toEqual([3, 0, 1]);
});

test('removing the step that a student had reached puts them at the one before it', () => {
  expect(stepsDoneAfterEdit(2, [0, 2])).toBe(1);
});

test("a copied task goes to the other class's students, without marks", async () => {
  await database.write((db) => copyTask(db, TASK_ID, ['other']));
  const [copy] = await database.read((db) => listTasks(db, 'other'));
  expect((await readTask(copy.id)).rubric.classId).toBe('other');
  expect(await readScores(copy.id)).toEqual([null, null]);
});

test('deleting a task deletes its round and keeps its rubric', async () => {
  await database.write((db) => deleteTask(db, TASK_ID));
  expect(await database.driver.all('select id from Round')).toEqual([]);
  expect(await database.driver.all('select name from Scale')).toEqual([['Lab work']]);
});
