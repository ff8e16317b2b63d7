// A teacher's records as plain arrays. It imports nothing from the app.

export const SCHOOL_YEAR = '2026-2027';
export const DAYS = ['2026-10-05', '2026-11-02', '2026-12-07', '2027-01-11'];
export const TODAY = DAYS.at(-1);

export function createModel() {
  const records = {
    classIds: [],
    students: [],
    scales: [],
    rounds: [],
    tasks: [],
    marks: [],
    taps: [],
    notes: [],
  };
  return { records, backups: [], undoStack: [] };
}

/** Maps any natural number to an item, so that a generated action applies to any state. */
export function selectItem(items, selector) {
  return items[selector % items.length];
}

export function listClassStudents(records, classId) {
  return records.students.filter((student) => student.classId === classId);
}

export function listRoundStudents(records, round) {
  return listClassStudents(records, round.classId).filter(({ leftOn }) => !leftOn || round.date < leftOn);
}

export function findRoundScale(records, round) {
  return records.scales.find(({ id }) => id === round.scaleId);
}

/** Applies every cascading delete. */
export function removeOrphans(records) {
  const keepChildren = (table, foreignKey, parentKeys) => {
    records[table] = records[table].filter((row) => parentKeys.includes(row[foreignKey]));
  };
  const listIds = (rows) => rows.map(({ id }) => id);

  for (const table of ['students', 'scales', 'tasks']) keepChildren(table, 'classId', records.classIds);
  for (const table of ['marks', 'taps']) keepChildren(table, 'studentId', listIds(records.students));
  keepChildren('rounds', 'scaleId', listIds(records.scales));
  keepChildren('marks', 'roundId', listIds(records.rounds));
  const levels = records.scales.flatMap((scale) => scale.criteria).flatMap((criterion) => criterion.levels);
  keepChildren('marks', 'levelId', listIds(levels));
  const personKeys = records.students.map(({ personKey }) => personKey);
  keepChildren('notes', 'personKey', personKeys);
}

/** The specification's formula, in integer hundredths of a point. */
function computeScore({ criteria, maxScore }, marks) {
  if (marks.length === 0) return null;
  let earned = 0;
  let possible = 0;
  for (const { criterionId, levelId } of marks) {
    const { levels } = criteria.find(({ id }) => id === criterionId);
    earned += Math.round(100 * levels.find(({ id }) => id === levelId).points);
    possible += Math.round(100 * Math.max(...levels.map(({ points }) => points)));
  }
  const remainder = (earned * maxScore) % possible;
  return (earned * maxScore - remainder) / possible + (2 * remainder >= possible ? 1 : 0);
}

/** What `readScores` must return. */
export function buildExpectedScores(records, round) {
  const entries = listRoundStudents(records, round).map(({ id }) => {
    const marks = records.marks.filter((mark) => mark.roundId === round.id && mark.studentId === id);
    return [id, computeScore(findRoundScale(records, round), marks)];
  });
  return Object.fromEntries(entries);
}

/** What `readSnapshot` must return. */
export function buildExpectedSnapshot({ classIds, students, scales, tasks, rounds, marks, taps, notes }) {
  const selectColumns = (rows, columns) => rows.map((row) => columns.map((column) => row[column])).sort();
  const listChildren = (parents, key) =>
    parents.flatMap((parent) =>
      parent[key].map((child, index) => ({ ...child, parentId: parent.id, index })),
    );
  const criteria = listChildren(scales, 'criteria');
  const visibleNotes = notes.flatMap(({ personKey, body }) =>
    students.filter((student) => student.personKey === personKey).map(({ id }) => [id, body]),
  );
  return {
    classes: classIds.map((id) => [id]).sort(),
    students: selectColumns(students, ['id', 'classId', 'schoolNo', 'firstName', 'lastName', 'leftOn']),
    scales: selectColumns(scales, ['id', 'classId', 'maxScore']),
    criteria: selectColumns(criteria, ['id', 'parentId', 'index']),
    levels: selectColumns(listChildren(criteria, 'levels'), ['id', 'parentId', 'index', 'points']),
    tasks: selectColumns(tasks, ['id', 'scaleId']),
    rounds: selectColumns(rounds, ['id', 'scaleId', 'date']),
    marks: selectColumns(marks, ['roundId', 'studentId', 'criterionId', 'levelId']),
    taps: selectColumns(taps, ['id', 'studentId', 'date', 'delta']),
    notes: visibleNotes.sort(),
  };
}
