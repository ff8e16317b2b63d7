import { scaleOf, seedStatements, studentsOf, times } from '../classSeed';

const DEVICE_TABLES = ['BackupRecord', 'ReplacedData'];

/** SQL for a class with a row in every table. `longNotes` adds 20 KB each. */
export function schoolStatements({ id = 'class', longNotes = 0, ...seed } = {}) {
  const week = { weekNo: 1, startDate: '2026-09-14', endDate: '2026-09-18', unit: 'Uzay', topic: 'Güneş' };
  const statements = seedStatements({
    id,
    students: studentsOf(3),
    scales: [scaleOf(2)],
    rounds: [
      {
        marks: [
          [4, 2],
          [1, null],
          [3, 3],
        ],
      },
    ],
    tasks: [{ title: 'Volcano', scale: 0, marks: [[2, 2]], progress: [{ topic: 'Ağrı' }, {}] }],
    plan: [{ ...week, outcomeCode: 'FB.7.1.1', outcomeText: 'Açıklar', reachedOn: '2026-09-18' }],
    notes: ['Annesiyle görüşüldü.', ...times(longNotes, () => 'n'.repeat(20_000))].map((body) => ({
      kind: 'parent',
      body,
    })),
    taps: [{ delta: 1 }, { delta: -1 }],
    absences: [{ status: 'late' }],
    ...seed,
  });
  return [
    ...statements,
    ['insert into Lesson (classId, weekday, period) values (?, 1, 2)', [id]],
    [
      `insert into BehaviourEntry (id, studentId, kind, label, date) values (?, ?, 'positive', 'Helped', '2026-10-01')`,
      [id, `${id}-student-0`],
    ],
  ];
}

export async function addSchool({ driver }, seed) {
  for (const [sql, params] of schoolStatements(seed)) await driver.run(sql, params);
}

/** Every row of every table of the teacher's data, as SQLite itself lists them. */
export async function dump(all) {
  const names = (await all(`select name from sqlite_master where type = 'table'`)).flat();
  const tables = {};
  for (const name of names)
    if (!DEVICE_TABLES.includes(name)) tables[name] = await all(`select * from "${name}" order by rowid`);
  return tables;
}
