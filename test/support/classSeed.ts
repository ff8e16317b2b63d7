// A class written out as plain data, and the SQL that stores it. It uses none of the app's code.

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

export const levelsOf = (...points) => points.map((value) => ({ label: `Level ${value}`, points: value }));

/** Students in no order of number, a fifth of them with a long name. */
export const studentsOf = (count) =>
  times(count, (index) => ({
    schoolNo: String(1000 + ((index * 37) % 211)),
    firstName: index % 5 ? 'ÇAĞRI' : 'MUHAMMED EMİRHAN',
    lastName: `ŞAHİNOĞLU${index}X`,
  }));

export const scaleOf = (count, levels = levelsOf(1, 2, 3, 4)) => ({
  name: 'Lab work',
  criteria: times(count, (index) => ({
    title: `Brings what the lesson needs and keeps it tidy K${index}X`,
    groupTitle: `Group ${Math.floor(index / 4)}`,
    levels,
  })),
});

function rowsOf({ id = 'class', year = '2026-2027', names = {}, students, scales = [], ...rest }) {
  const { rounds = [], tasks = [], notes = [], plan = [], taps = [], absences = [], ...schoolClass } = rest;
  const tables = {};
  const add = (table, row) => (tables[table] ??= []).push(row);
  const key = (...parts) => [id, ...parts].join('-');

  const unnamed = { schoolName: '', teacherName: '', branch: '', principalName: '' };
  add('SchoolYear', { name: year, active: year === '2026-2027', breaks: '[]', ...unnamed, ...names });
  const usual = { name: '7-A', subject: 'Science', gradeLevel: 7, createdAt: 0, updatedAt: 0 };
  add('SchoolClass', { id, schoolYear: year, ...usual, ...schoolClass });
  students.forEach(({ leftOn = null, ...student }, orderIndex) => {
    const own = key('student', orderIndex);
    add('Student', { id: own, classId: id, personId: own, orderIndex, active: !leftOn, leftOn, ...student });
  });
  plan.forEach(({ reachedOn = null, ...row }, orderIndex) =>
    add('PlanWeek', {
      id: key('week', orderIndex),
      classId: id,
      orderIndex,
      reached: !!reachedOn,
      reachedOn,
      ...row,
    }),
  );

  scales.forEach(({ criteria, ...scale }, s) => {
    add('Scale', { id: key('scale', s), classId: id, type: 'rubric', maxScore: 100, createdAt: s, ...scale });
    criteria.forEach(({ levels, ...criterion }, c) => {
      const criterionId = key('criterion', s, c);
      add('Criterion', { id: criterionId, scaleId: key('scale', s), orderIndex: c, ...criterion });
      levels.forEach((level, l) =>
        add('Level', { id: key('level', s, c, l), criterionId, orderIndex: l, ...level }),
      );
    });
  });

  /** `marks` has a row for each student, and in it the place of each chosen level, from 1, or null. */
  function addRound(roundId, { scale = 0, marks = [], date = '2026-11-04', ...round }) {
    const scaleId = key('scale', scale);
    add('Round', { id: roundId, scaleId, date, createdAt: 0, ...round });
    marks.forEach((row, student) =>
      row.forEach((place, c) => {
        const cell = { studentId: key('student', student), criterionId: key('criterion', scale, c) };
        const levelId = key('level', scale, c, place - 1);
        if (place)
          add('Assessment', {
            id: `${roundId}-${student}-${c}`,
            scaleId,
            roundId,
            ...cell,
            levelId,
            updatedAt: 0,
          });
      }),
    );
  }
  tasks.forEach(({ scale, marks, progress, ...task }, index) => {
    const taskId = key('task', index);
    const scaleId = scale === undefined ? null : key('scale', scale);
    const row = {
      kind: 'project',
      assignedOn: '2026-10-01',
      dueOn: '2026-12-01',
      steps: '["Final"]',
      ...task,
    };
    add('Task', { id: taskId, classId: id, scaleId, ...row });
    progress.forEach((own, student) => {
      const start = { stepIndex: 0, submitted: false, notHandedIn: false };
      add('TaskProgress', {
        id: `${taskId}-${student}`,
        taskId,
        studentId: key('student', student),
        ...start,
        ...own,
      });
    });
    if (scaleId) addRound(`${taskId}-round`, { scale, marks, taskId, date: row.dueOn });
  });
  rounds.forEach((round, index) => addRound(key('round', index), round));

  const about = ({ student = 0, ...row }) => ({
    studentId: key('student', student),
    date: '2026-11-10',
    ...row,
  });
  notes.forEach((note, index) => add('Note', { id: key('note', index), updatedAt: index, ...about(note) }));
  taps.forEach((tap, index) => add('Participation', { id: key('tap', index), ...about(tap) }));
  absences.forEach((day) => add('Attendance', about(day)));
  return tables;
}

/** Pairs of SQL and parameters. Ids follow the places in the lists: `class-student-0`, `class-round-1`. */
export function seedStatements(seed) {
  return Object.entries(rowsOf(seed)).map(([table, rows]) => {
    const columns = [...new Set(rows.flatMap(Object.keys))];
    const values = columns.map((column) => `value ->> '${column}'`);
    const insert = table === 'SchoolYear' ? 'insert or ignore' : 'insert';
    return [
      `${insert} into "${table}" (${columns}) select ${values} from json_each(?)`,
      [JSON.stringify(rows)],
    ];
  });
}
