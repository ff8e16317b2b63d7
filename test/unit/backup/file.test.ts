import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import fc from 'fast-check';
import { readBackup } from '@/features/backup/file/readBackup';
import { checkSize, formatSize } from '@/features/backup/file/size';
import { BATCH_ROWS, SCHEMA_VERSION } from '@/features/backup/file/tables';
import { listReplaced, readReplaced } from '@/features/backup/restore/replacedData';
import migrations from '@/generated/migrations.json';
import { fillSchool } from '../../../dev/sample/school/fillSchool';
import { addSchool } from '../../support/backup/school';
import { times } from '../../support/classSeed';
import { testDatabase } from '../../support/database';
import { withoutMissingGlobals } from '../../support/hermes';
import { createBackup, createSchoolDatabase, dumpTables, editBackup, restoreBackup } from './support';

const words = fc.oneof(
  fc.string({ unit: 'grapheme', minLength: 1 }),
  fc.constantFrom(
    'Işıl İğde',
    '"]],\\u0041\r\n--',
    "'); drop table Note; --",
    '0601',
    '1e5',
    'null',
    '[1]',
    '\u2028😀',
  ),
);
const hundredths = (max) => fc.integer({ min: 0, max: max * 100 }).map((value) => value / 100);
const some = (shape, minLength = 0) => fc.array(fc.record(shape), { minLength, maxLength: 4 });
const levels = some({ label: words, points: hundredths(1000), description: fc.option(words) }, 1);
const schoolClass = fc
  .record({
    year: fc.constantFrom('2025-2026', '2026-2027'),
    subject: words,
    students: some(
      {
        schoolNo: fc.constant(''),
        firstName: words,
        lastName: words,
        leftOn: fc.constantFrom(null, '2027-03-01'),
      },
      1,
    ),
    scales: some(
      { name: words, criteria: some({ title: words, groupTitle: fc.option(words), levels }, 1) },
      1,
    ),
    notes: some({ kind: fc.constantFrom('parent', 'guidance'), body: words }),
    taps: some({ delta: fc.constantFrom(1, -1) }),
  })
  .chain((seed) => {
    const each = (arbitrary) => fc.tuple(...seed.students.map(() => arbitrary));
    const marks = each(
      fc.tuple(...seed.scales[0].criteria.map((criterion) => fc.nat(criterion.levels.length))),
    );
    const progress = each(fc.record({ score: fc.option(hundredths(100)), notHandedIn: fc.boolean() }));
    const tasks = some({
      title: words,
      steps: fc.array(words).map((steps) => JSON.stringify(steps)),
      progress,
    });
    return fc
      .record({ rounds: some({ title: fc.option(words), marks }), tasks })
      .map((more) => ({ ...seed, ...more }));
  });
const school = fc
  .array(schoolClass, { maxLength: 3 })
  .map((seeds) => seeds.map((seed, index) => ({ ...seed, id: `c${index}` })));

test('any school, restored over any other, is equal table by table, and the other can be brought back', () =>
  fc.assert(
    fc.asyncProperty(school, school, async (first, second) => {
      const [source, target] = [await createSchoolDatabase(...first), await createSchoolDatabase(...second)];
      const replaced = await dumpTables(target);
      await restoreBackup(target, await createBackup(source));
      expect(await dumpTables(target)).toEqual(await dumpTables(source));

      const kept = await target.read(listReplaced);
      expect(kept).toHaveLength(second.length ? 1 : 0);
      for (const time of kept) {
        await restoreBackup(target, await target.read((db) => readReplaced(db, time)));
        expect(await dumpTables(target)).toEqual(replaced);
      }
      [source, target].forEach(({ driver }) => driver.connection.close());
    }),
  ));

test("the file holds every table, column and row of the teacher's data, in ASCII, and nothing else", async () => {
  const database = await createSchoolDatabase({});
  const text = await createBackup(database);
  const tables = {};
  for (const [name, rows] of Object.entries(await dumpTables(database))) {
    expect([name, rows.length > 0]).toEqual([name, true]);
    tables[name] = {
      columns: (await database.driver.all('select name from pragma_table_info(?)', [name])).flat(),
      rows,
    };
  }
  expect(JSON.parse(text)).toEqual({
    format: 'cetele-backup',
    schemaVersion: 1,
    createdAt: 1_800_000_000_000,
    tables,
  });
  expect(Buffer.byteLength(text)).toBe(text.length);
});

test('a new migration comes with a new schemaVersion', () => expect(SCHEMA_VERSION).toBe(migrations.length));

test.each([BATCH_ROWS, 2 * BATCH_ROWS + 1])(
  '%i rows cross the batches whole, with rising progress',
  async (count) => {
    const [source, target] = [
      await createSchoolDatabase({ taps: times(count, () => ({ delta: 1 })) }),
      await createSchoolDatabase({}),
    ];
    const [written, restored] = [[], []];
    await restoreBackup(target, await createBackup(source, (part) => written.push(part)), (part) =>
      restored.push(part),
    );
    expect(JSON.stringify(await dumpTables(target))).toBe(JSON.stringify(await dumpTables(source)));
    for (const parts of [written, restored]) {
      expect(parts).toEqual([...parts].sort((a, b) => a - b));
      expect(parts.at(-1)).toBe(1);
    }
  },
);

test('a write that is asked for during a backup is wholly outside it', async () => {
  const database = await createSchoolDatabase({});
  const before = await createBackup(database);
  const during = await createBackup(
    database,
    () => void database.write((db) => db.run('delete from Student')),
  );
  expect(during).toBe(before);
  expect(await createBackup(database)).not.toBe(before);
});

test('trying one backup after another keeps the records that were there first', async () => {
  const database = await createSchoolDatabase({ id: 'original' });
  const original = await dumpTables(database);
  for (const id of ['a', 'b', 'c'])
    await restoreBackup(database, await createBackup(await createSchoolDatabase({ id })));
  const oldest = (await database.read(listReplaced)).at(-1);
  await restoreBackup(database, await database.read((db) => readReplaced(db, oldest)));
  expect(await dumpTables(database)).toEqual(original);
});

test('a failure at any statement of a restore leaves every row as it was', async () => {
  const [text, database] = [
    await createBackup(await createSchoolDatabase({ id: 'other' })),
    await createSchoolDatabase({}),
  ];
  const before = await dumpTables(database);
  let step = 0;
  for (; ; step++) {
    let count = 0;
    database.driver.fail = () => count++ === step;
    const error = await restoreBackup(database, text).catch((error) => error);
    database.driver.fail = undefined;
    if (!error) break;
    expect(await dumpTables(database)).toEqual(before);
    expect(await database.read(listReplaced)).toEqual([]);
  }
  expect(step).toBeGreaterThan(60);
});

test('a process killed before any statement of a restore leaves every row on disk unchanged', async () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'cetele-'));
  const databasePath = path.join(directory, 'app.db');
  const database = await testDatabase(databasePath);
  await addSchool(database);
  const expected = await dumpTables(database);
  const snapshotPaths = [];
  database.driver.fail = () => {
    snapshotPaths.push(path.join(directory, `${snapshotPaths.length}.db`));
    for (const suffix of ['', '-wal']) copyFileSync(databasePath + suffix, snapshotPaths.at(-1) + suffix);
  };
  await restoreBackup(database, await createBackup(await createSchoolDatabase({ id: 'other' })));
  database.driver.connection.close();

  for (const snapshotPath of snapshotPaths)
    expect(await dumpTables(await testDatabase(snapshotPath))).toEqual(expected);
  expect(await dumpTables(await testDatabase(databasePath))).not.toEqual(expected);
  rmSync(directory, { recursive: true });
});

test('the backup of a usual year is under 5 MB', async () => {
  jest.useFakeTimers({ now: new Date('2027-06-25T10:00'), advanceTimers: true });
  const database = await testDatabase();
  await database.write((db) => fillSchool(db, 'usual')).finally(() => jest.useRealTimers());

  const text = await createBackup(database);
  const { Assessment, Participation, Note } = JSON.parse(text).tables;
  expect(Assessment.rows.length).toBeGreaterThanOrEqual(34_560);
  expect([Participation.rows.length, Note.rows.length]).toEqual([10_000, 600]);
  expect(text.length).toBeLessThan(5_000_000);
});

describe('a bad file', () => {
  const DAMAGED = 'damaged or incomplete';
  const cell = (table, column, value) =>
    editBackup((_, tables) => (tables[table].rows[0][tables[table].columns.indexOf(column)] = value));
  let good, database, before;
  beforeAll(async () => {
    [good, database] = [
      await createBackup(await createSchoolDatabase({})),
      await createSchoolDatabase({ id: 'mine' }),
    ];
    before = await dumpTables(database);
  });

  test.each([
    ['that is empty', () => '', 'not a Çetele backup'],
    ['of another app', () => '{"schemaVersion":7,"tables":{}}', 'not a Çetele backup'],
    ['nested without end', () => '['.repeat(200_000), 'not a Çetele backup'],
    [
      'from a newer app',
      editBackup((file) => Object.assign(file, { schemaVersion: 2, tables: 0 })),
      /^Update the app first$/,
    ],
    ['cut short', (text) => text.slice(0, -9), DAMAGED],
    ['without a table', editBackup((_, tables) => delete tables.Note), DAMAGED],
    ['with an unknown table', editBackup((_, tables) => (tables.Extra = tables.Note)), DAMAGED],
    ['with other columns', editBackup((_, tables) => tables.Note.columns.reverse()), DAMAGED],
    ['with a short row', editBackup((_, tables) => tables.Student.rows[0].pop()), DAMAGED],
    [
      'with a row twice',
      editBackup((_, { Assessment }) => Assessment.rows.push(Assessment.rows[0])),
      DAMAGED,
    ],
    ['with a mark of no student', cell('Assessment', 'studentId', 'nobody'), DAMAGED],
    ["with another criterion's level", cell('Assessment', 'levelId', 'class-level-0-1-0'), DAMAGED],
    ['with text for points', cell('Level', 'points', '3'), DAMAGED],
    ['with a fraction in an integer column', cell('Scale', 'maxScore', 12.5), DAMAGED],
    ['with an impossible date', cell('Note', 'date', '2026-13-01'), DAMAGED],
    ['with an impossible time', cell('Note', 'updatedAt', 1e99), DAMAGED],
    ['with steps that are no words', cell('Task', 'steps', '[{}]'), DAMAGED],
    ['with a break that has no dates', cell('SchoolYear', 'breaks', '[null]'), DAMAGED],
  ])('%s is refused and changes nothing', async (_, spoil, message) => {
    await expect(restoreBackup(database, spoil(good))).rejects.toThrow(message);
    expect(await dumpTables(database)).toEqual(before);
  });

  test.each(['now', '-0001-01-01'])('with %j in any day column of the schema is refused', async (value) => {
    const definitions = await database.driver.all(`select name, sql from sqlite_master where type = 'table'`);
    const dayColumns = definitions.flatMap(([table, sql]) =>
      [...sql.matchAll(/(\w+) IS date\(/g)].map(([, column]) => [table, column]),
    );
    expect(dayColumns).toContainEqual(['Task', 'dueOn']);
    for (const [table, column] of dayColumns)
      await expect(readBackup(cell(table, column, value)(good))).rejects.toThrow(DAMAGED);
  });
});

test('sizes are shown in short, and one past the limit is refused', () => {
  expect([1, 2048, 1_048_000, 4_700_000].map(formatSize)).toEqual(['1 KB', '2 KB', '1 MB', '4.5 MB']);
  expect(() => checkSize(150 * 1024 * 1024 + 1)).toThrow('at most 150 MB');
});

test("writing and reading need nothing that the phone's engine lacks", async () => {
  const database = await createSchoolDatabase({});
  const rows = await withoutMissingGlobals(async () => {
    const text = await database.read((db) =>
      require('@/features/backup/file/writeBackup').writeBackup(db, 1),
    );
    const backup = await require('@/features/backup/file/readBackup').readBackup(text);
    return backup.rows.get(require('@/lib/db/schema').notes);
  });
  expect(rows[0]).toContain('Annesiyle görüşüldü.');
});
