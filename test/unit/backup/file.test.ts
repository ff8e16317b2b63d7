import fc from 'fast-check';
import { readBackup } from '@/features/backup/file/readBackup';
import { checkSize, formatSize } from '@/features/backup/file/size';
import { BATCH_ROWS, SCHEMA_VERSION } from '@/features/backup/file/tables';
import { writeBackup } from '@/features/backup/file/writeBackup';
import { replaceAll } from '@/features/backup/restore/replaceAll';
import { listReplaced, readReplaced } from '@/features/backup/restore/replacedData';
import migrations from '@/generated/migrations.json';
import { UserError } from '@/lib/errors';
import { addSchool, dump } from '../../support/backup/school';
import { times } from '../../support/classSeed';
import { testDatabase } from '../../support/database';
import { withoutMissingGlobals } from '../../support/hermes';

async function phoneWith(...seeds) {
  const database = await testDatabase();
  for (const seed of seeds) await addSchool(database, seed);
  return database;
}
const rowsOf = (database) => dump(database.driver.all);
const backUp = (database, progress) => database.read((db) => writeBackup(db, 1_800_000_000_000, progress));
async function restore(database, text, progress) {
  const backup = await readBackup(text);
  await database.write((db) => replaceAll(db, backup, progress));
}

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
      const [source, target] = [await phoneWith(...first), await phoneWith(...second)];
      const replaced = await rowsOf(target);
      await restore(target, await backUp(source));
      expect(await rowsOf(target)).toEqual(await rowsOf(source));

      const kept = await target.read(listReplaced);
      expect(kept).toHaveLength(second.length ? 1 : 0);
      for (const time of kept) {
        await restore(target, await target.read((db) => readReplaced(db, time)));
        expect(await rowsOf(target)).toEqual(replaced);
      }
      [source, target].forEach(({ driver }) => driver.connection.close());
    }),
  ));

test("the file holds every table, column and row of the teacher's data, in ASCII, and nothing else", async () => {
  const database = await phoneWith({});
  const text = await backUp(database);
  const tables = {};
  for (const [name, rows] of Object.entries(await rowsOf(database))) {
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
      await phoneWith({ taps: times(count, () => ({ delta: 1 })) }),
      await phoneWith({}),
    ];
    const [written, restored] = [[], []];
    await restore(target, await backUp(source, (part) => written.push(part)), (part) => restored.push(part));
    expect(JSON.stringify(await rowsOf(target))).toBe(JSON.stringify(await rowsOf(source)));
    for (const parts of [written, restored]) {
      expect(parts).toEqual([...parts].sort((a, b) => a - b));
      expect(parts.at(-1)).toBe(1);
    }
  },
);

test('a write that is asked for during a backup is wholly outside it', async () => {
  const database = await phoneWith({});
  const before = await backUp(database);
  const during = await backUp(database, () => void database.write((db) => db.run('delete from Student')));
  expect(during).toBe(before);
  expect(await backUp(database)).not.toBe(before);
});

test('trying one backup after another keeps the records that were there first', async () => {
  const database = await phoneWith({ id: 'original' });
  const original = await rowsOf(database);
  for (const id of ['a', 'b', 'c']) await restore(database, await backUp(await phoneWith({ id })));
  const oldest = (await database.read(listReplaced)).at(-1);
  await restore(database, await database.read((db) => readReplaced(db, oldest)));
  expect(await rowsOf(database)).toEqual(original);
});

test('a failure at any statement of a restore leaves every row as it was', async () => {
  const [text, database] = [await backUp(await phoneWith({ id: 'other' })), await phoneWith({})];
  const before = await rowsOf(database);
  let step = 0;
  for (; ; step++) {
    let count = 0;
    database.driver.fail = () => count++ === step;
    const error = await restore(database, text).catch((error) => error);
    database.driver.fail = undefined;
    if (!error) break;
    expect(await rowsOf(database)).toEqual(before);
    expect(await database.read(listReplaced)).toEqual([]);
  }
  expect(step).toBeGreaterThan(60);
});

describe('a bad file', () => {
  const DAMAGED = 'damaged or incomplete';
  const edited = (edit) => (text) => {
    const file = JSON.parse(text);
    edit(file, file.tables);
    return JSON.stringify(file);
  };
  const cell = (table, column, value) =>
    edited((_, tables) => (tables[table].rows[0][tables[table].columns.indexOf(column)] = value));
  let good, database, before;
  beforeAll(async () => {
    [good, database] = [await backUp(await phoneWith({})), await phoneWith({ id: 'mine' })];
    before = await rowsOf(database);
  });

  test.each([
    ['that is empty', () => '', 'not a Çetele backup'],
    ['of another app', () => '{"schemaVersion":7,"tables":{}}', 'not a Çetele backup'],
    ['nested without end', () => '['.repeat(200_000), 'not a Çetele backup'],
    [
      'from a newer app',
      edited((file) => Object.assign(file, { schemaVersion: 2, tables: 0 })),
      /^Update the app first$/,
    ],
    ['cut short', (text) => text.slice(0, -9), DAMAGED],
    ['without a table', edited((_, tables) => delete tables.Note), DAMAGED],
    ['with an unknown table', edited((_, tables) => (tables.Extra = tables.Note)), DAMAGED],
    ['with other columns', edited((_, tables) => tables.Note.columns.reverse()), DAMAGED],
    ['with a short row', edited((_, tables) => tables.Student.rows[0].pop()), DAMAGED],
    ['with a row twice', edited((_, { Assessment }) => Assessment.rows.push(Assessment.rows[0])), DAMAGED],
    ['with a mark of no student', cell('Assessment', 'studentId', 'nobody'), DAMAGED],
    ["with another criterion's level", cell('Assessment', 'levelId', 'class-level-0-1-0'), DAMAGED],
    ['with text for points', cell('Level', 'points', '3'), DAMAGED],
    ['with an impossible date', cell('Note', 'date', '2026-13-01'), DAMAGED],
    ['with an impossible time', cell('Note', 'updatedAt', 1e99), DAMAGED],
    ['with steps that are no words', cell('Task', 'steps', '[{}]'), DAMAGED],
    ['with a break that has no dates', cell('SchoolYear', 'breaks', '[null]'), DAMAGED],
  ])('%s is refused and changes nothing', async (_, spoil, message) => {
    await expect(restore(database, spoil(good))).rejects.toThrow(message);
    expect(await rowsOf(database)).toEqual(before);
  });

  test('made by any mutation gives a sound database or a clear error', async () => {
    const target = await phoneWith({ id: 'mine' });
    const pick = (items, index) => items[index % items.length];
    const splice = fc.tuple(fc.nat(), fc.nat(12), fc.string({ maxLength: 3 })).map(
      ([at, length, put]) =>
        (text) =>
          text.slice(0, at % text.length) + put + text.slice((at % text.length) + length),
    );
    const change = fc
      .tuple(fc.nat(), fc.nat(), fc.nat(), fc.oneof(fc.jsonValue({ maxDepth: 1 }), words))
      .map(([table, row, column, value]) =>
        edited((_, tables) => {
          const cells = pick(pick(Object.values(tables), table).rows, row);
          cells[column % cells.length] = value;
        }),
      );
    const drop = fc
      .tuple(fc.nat(), fc.nat(5))
      .map(([table, row]) => edited((_, tables) => pick(Object.values(tables), table).rows.splice(row, 1)));

    await fc.assert(
      fc.asyncProperty(fc.oneof(splice, change, drop), async (mutate) => {
        const [text, present] = [mutate(good), await backUp(target)];
        const error = await restore(target, text).catch((error) => error);
        if (error) {
          expect(error).toBeInstanceOf(UserError);
          expect(await backUp(target)).toBe(present);
        } else {
          expect(JSON.parse(await backUp(target)).tables).toEqual(JSON.parse(text).tables);
          expect(await target.driver.all('pragma foreign_key_check')).toEqual([]);
          await target.driver.exec('delete from ReplacedData');
        }
      }),
      { numRuns: 2 * fc.readConfigureGlobal().numRuns },
    );
  });
});

test('sizes are shown in short, and one past the limit is refused', () => {
  expect([1, 2048, 1_048_000, 4_700_000].map(formatSize)).toEqual(['1 KB', '2 KB', '1 MB', '4.5 MB']);
  expect(() => checkSize(150 * 1024 * 1024 + 1)).toThrow('at most 150 MB');
});

test("writing and reading need nothing that the phone's engine lacks", async () => {
  const database = await phoneWith({});
  const rows = await withoutMissingGlobals(async () => {
    const text = await database.read((db) =>
      require('@/features/backup/file/writeBackup').writeBackup(db, 1),
    );
    const backup = await require('@/features/backup/file/readBackup').readBackup(text);
    return backup.rows.get(require('@/lib/db/schema').notes);
  });
  expect(rows[0]).toContain('Annesiyle görüşüldü.');
});
