import { createClass } from '@/features/classes/repository';
import { addStudents, listStudents } from '@/features/students/repository';
import { migrate } from '@/lib/db/migrate';
import { classes } from '@/lib/db/schema';
import { nodeDriver, testDatabase } from '../../support/database';

const CLASS = { name: '7-A', subject: 'Science', gradeLevel: 7, schoolYear: '2026-2027' };
const child = (schoolNo) => ({ schoolNo, firstName: 'Ece', lastName: 'Taslak' });

test('a failed transaction takes nothing else with it', async () => {
  const { read, write } = await testDatabase();
  const classId = await write((db) => createClass(db, CLASS));
  const results = await Promise.allSettled([
    write((db) => addStudents(db, classId, [child('1')])),
    write(async (db) => {
      await addStudents(db, classId, [child('2')]);
      throw new Error('interrupted');
    }),
    write((db) => addStudents(db, classId, [child('03')])),
  ]);
  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect((await read((db) => listStudents(db, classId))).map(({ schoolNo }) => schoolNo)).toEqual([
    '1',
    '03',
  ]);
});

test('foreign keys are on', async () => {
  const { write, driver } = await testDatabase();
  await expect(write((db) => addStudents(db, 'no-class', [child('1')]))).rejects.toThrow();
  await write(async (db) => addStudents(db, await createClass(db, CLASS), [child('1')]));
  await write(async (db) => db.delete(classes));
  expect(await driver.all('select count(*) from Student')).toEqual([[0]]);
});

test('each migration runs once, whole or not at all', async () => {
  const driver = nodeDriver();
  const first = 'create table a (x);';
  await migrate(driver, [first]);
  await expect(migrate(driver, [first, 'create table b (x); nonsense;'])).rejects.toThrow();
  expect(await driver.all('select name from sqlite_schema')).toEqual([['a']]);
  await migrate(driver, [first, 'create table b (x);']);
  expect(await driver.all('PRAGMA user_version')).toEqual([[2]]);
});

test('a database from a newer release is left alone', async () => {
  const driver = nodeDriver();
  await driver.exec('PRAGMA user_version = 99');
  await expect(migrate(driver)).rejects.toThrow('Update the app first');
});

test('a write waits for every earlier read, and a later read waits for the write', async () => {
  const database = await testDatabase();
  const events = [];
  let finishSlowRead;
  const slowReadGate = new Promise((resolve) => (finishSlowRead = resolve));

  void database.read(() => slowReadGate.then(() => events.push('slow read')));
  const fastRead = database.read(async () => events.push('fast read'));
  void database.write(async () => events.push('write'));
  const laterRead = database.read(async () => events.push('later read'));
  await fastRead;
  setTimeout(finishSlowRead);
  await laterRead;

  expect(events).toEqual(['fast read', 'slow read', 'write', 'later read']);
});
