import { sql } from 'drizzle-orm';
import {
  type AnySQLiteColumn,
  check,
  foreignKey,
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

// Dates are local days (2027-01-07). Times are milliseconds since 1970.
const id = () => text().primaryKey();
const flag = () => integer({ mode: 'boolean' }).notNull();
const owner = (column: () => AnySQLiteColumn) => text().notNull().references(column, { onDelete: 'cascade' });
const rule = (name: string, condition: string) => check(name, sql.raw(condition));
const days = (...columns: string[]) =>
  rule('days', columns.map((name) => `${name} IS date(${name})`).join(' AND '));

export const schoolYears = sqliteTable(
  'SchoolYear',
  {
    name: text().primaryKey(),
    active: flag(),
    term1Start: text(),
    term1End: text(),
    term2Start: text(),
    term2End: text(),
    breaks: text({ mode: 'json' }).$type<{ start: string; end: string }[]>().notNull(),
    schoolName: text().notNull(),
    teacherName: text().notNull(),
    branch: text().notNull(),
    principalName: text().notNull(),
  },
  (table) => [
    uniqueIndex('SchoolYear_active')
      .on(table.active)
      .where(sql`active`),
    rule('name', `name GLOB '[0-9][0-9][0-9][0-9]-[0-9][0-9][0-9][0-9]'`),
    rule('breaks', `json_type(breaks) = 'array'`),
    days('term1Start', 'term1End', 'term2Start', 'term2End'),
  ],
);

export const classes = sqliteTable(
  'SchoolClass',
  {
    id: id(),
    name: text().notNull(),
    subject: text().notNull(),
    gradeLevel: integer().notNull(),
    schoolYear: text()
      .notNull()
      .references(() => schoolYears.name),
    createdAt: integer().notNull(),
    updatedAt: integer().notNull(),
  },
  (table) => [
    index('SchoolClass_year').on(table.schoolYear),
    rule('name', 'length(name) BETWEEN 1 AND 40'),
    rule('gradeLevel', 'gradeLevel BETWEEN 1 AND 12'),
  ],
);

export const students = sqliteTable(
  'Student',
  {
    id: id(),
    classId: owner(() => classes.id),
    personId: text().notNull(),
    schoolNo: text().notNull(),
    firstName: text().notNull(),
    lastName: text().notNull(),
    orderIndex: integer().notNull(),
    active: flag(),
    /** The first day on which the student is no longer in the class. */
    leftOn: text(),
  },
  (table) => [
    uniqueIndex('Student_class').on(table.classId, table.personId),
    uniqueIndex('Student_number')
      .on(table.classId, table.schoolNo)
      .where(sql`schoolNo <> '' AND active`),
    index('Student_person').on(table.personId),
    rule('schoolNo', 'length(schoolNo) <= 10'),
    rule('name', `firstName <> '' OR lastName <> ''`),
    rule('active', 'active = (leftOn IS NULL)'),
    days('leftOn'),
  ],
);

/** One row per outcome; rows of one week share its number, dates, unit and topic. */
export const planWeeks = sqliteTable(
  'PlanWeek',
  {
    id: id(),
    classId: owner(() => classes.id),
    weekNo: integer().notNull(),
    orderIndex: integer().notNull(),
    startDate: text().notNull(),
    endDate: text().notNull(),
    unit: text().notNull(),
    topic: text().notNull(),
    outcomeCode: text().notNull(),
    outcomeText: text().notNull(),
    reached: flag(),
    reachedOn: text(),
  },
  (table) => [
    index('PlanWeek_class').on(table.classId, table.weekNo, table.orderIndex),
    rule('weekNo', 'weekNo BETWEEN 1 AND 40'),
    rule('range', 'startDate <= endDate'),
    rule('reached', 'reached = (reachedOn IS NOT NULL)'),
    days('startDate', 'endDate', 'reachedOn'),
  ],
);

export const scales = sqliteTable(
  'Scale',
  {
    id: id(),
    classId: owner(() => classes.id),
    name: text().notNull(),
    type: text({ enum: ['checklist', 'rating', 'rubric'] }).notNull(),
    maxScore: integer().notNull().default(100),
    createdAt: integer().notNull(),
  },
  (table) => [
    index('Scale_class').on(table.classId),
    rule('type', `type IN ('checklist', 'rating', 'rubric')`),
    rule('maxScore', 'maxScore BETWEEN 1 AND 1000'),
  ],
);

export const criteria = sqliteTable(
  'Criterion',
  {
    id: id(),
    scaleId: owner(() => scales.id),
    title: text().notNull(),
    groupTitle: text(),
    outcomeId: text().references(() => planWeeks.id, { onDelete: 'set null' }),
    skillCode: text(),
    orderIndex: integer().notNull(),
  },
  (table) => [
    uniqueIndex('Criterion_scale').on(table.scaleId, table.id),
    index('Criterion_outcome').on(table.outcomeId),
  ],
);

export const levels = sqliteTable(
  'Level',
  {
    id: id(),
    criterionId: owner(() => criteria.id),
    label: text().notNull(),
    points: real().notNull(),
    description: text(),
    orderIndex: integer().notNull(),
  },
  (table) => [
    uniqueIndex('Level_criterion').on(table.criterionId, table.id),
    rule('points', 'points BETWEEN 0 AND 1000'),
  ],
);

export const tasks = sqliteTable(
  'Task',
  {
    id: id(),
    classId: owner(() => classes.id),
    kind: text({ enum: ['project', 'performance'] }).notNull(),
    title: text().notNull(),
    assignedOn: text().notNull(),
    dueOn: text().notNull(),
    scaleId: text().references(() => scales.id),
    steps: text({ mode: 'json' }).$type<string[]>().notNull(),
  },
  (table) => [
    index('Task_class').on(table.classId),
    index('Task_scale').on(table.scaleId),
    rule('kind', `kind IN ('project', 'performance')`),
    rule('steps', `json_type(steps) = 'array'`),
    days('assignedOn', 'dueOn'),
  ],
);

/** A row for each student who was given the task. */
export const taskProgress = sqliteTable(
  'TaskProgress',
  {
    id: id(),
    taskId: owner(() => tasks.id),
    studentId: owner(() => students.id),
    /** How many steps are done. */
    stepIndex: integer().notNull(),
    submitted: flag(),
    notHandedIn: flag(),
    score: real(),
    topic: text(),
  },
  (table) => [
    uniqueIndex('TaskProgress_task').on(table.taskId, table.studentId),
    index('TaskProgress_student').on(table.studentId),
    rule('stepIndex', 'stepIndex >= 0'),
    rule('score', 'score BETWEEN 0 AND 100'),
  ],
);

/** One use of a scale, on a date or for a task. */
export const rounds = sqliteTable(
  'Round',
  {
    id: id(),
    scaleId: owner(() => scales.id),
    taskId: text().references(() => tasks.id, { onDelete: 'cascade' }),
    date: text().notNull(),
    title: text(),
    createdAt: integer().notNull(),
  },
  (table) => [
    uniqueIndex('Round_scale').on(table.scaleId, table.id),
    uniqueIndex('Round_task').on(table.taskId),
    days('date'),
  ],
);

/** A mark. The paired keys keep its level within its criterion, and both within the round's scale. */
export const assessments = sqliteTable(
  'Assessment',
  {
    id: text().notNull(),
    scaleId: text().notNull(),
    roundId: text().notNull(),
    studentId: owner(() => students.id),
    criterionId: text().notNull(),
    levelId: text(),
    updatedAt: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.roundId, table.studentId, table.criterionId] }),
    index('Assessment_student').on(table.studentId),
    index('Assessment_criterion').on(table.criterionId),
    foreignKey({
      columns: [table.scaleId, table.roundId],
      foreignColumns: [rounds.scaleId, rounds.id],
    }).onDelete('cascade'),
    foreignKey({
      columns: [table.scaleId, table.criterionId],
      foreignColumns: [criteria.scaleId, criteria.id],
    }).onDelete('cascade'),
    foreignKey({
      columns: [table.criterionId, table.levelId],
      foreignColumns: [levels.criterionId, levels.id],
    }).onDelete('cascade'),
  ],
);

export const participation = sqliteTable(
  'Participation',
  {
    id: id(),
    studentId: owner(() => students.id),
    date: text().notNull(),
    delta: integer().$type<1 | -1>().notNull(),
  },
  (table) => [
    index('Participation_student').on(table.studentId, table.date, table.delta),
    rule('delta', 'delta IN (1, -1)'),
    days('date'),
  ],
);

/** A student with no row on a day was present. */
export const attendance = sqliteTable(
  'Attendance',
  {
    studentId: owner(() => students.id),
    date: text().notNull(),
    status: text({ enum: ['absent', 'late'] }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.studentId, table.date] }),
    rule('status', `status IN ('absent', 'late')`),
    days('date'),
  ],
);

export const notes = sqliteTable(
  'Note',
  {
    id: id(),
    studentId: owner(() => students.id),
    kind: text({ enum: ['development', 'parent', 'guidance'] }).notNull(),
    body: text().notNull(),
    date: text().notNull(),
    updatedAt: integer().notNull(),
  },
  (table) => [
    index('Note_student').on(table.studentId),
    rule('kind', `kind IN ('development', 'parent', 'guidance')`),
    rule('body', 'length(body) <= 20000'),
    days('date'),
  ],
);

export const behaviour = sqliteTable(
  'BehaviourEntry',
  {
    id: id(),
    studentId: owner(() => students.id),
    kind: text({ enum: ['positive', 'development'] }).notNull(),
    label: text().notNull(),
    date: text().notNull(),
  },
  (table) => [
    index('BehaviourEntry_student').on(table.studentId),
    rule('kind', `kind IN ('positive', 'development')`),
    days('date'),
  ],
);

/** A slot of the weekly timetable. Weekday 1 is Monday. */
export const lessons = sqliteTable(
  'Lesson',
  { classId: owner(() => classes.id), weekday: integer().notNull(), period: integer().notNull() },
  (table) => [
    primaryKey({ columns: [table.classId, table.weekday, table.period] }),
    rule('slot', 'weekday BETWEEN 1 AND 7 AND period BETWEEN 1 AND 12'),
  ],
);

/** Belongs to the device: no backup holds it. */
export const backupRecords = sqliteTable('BackupRecord', {
  id: id(),
  driveFileId: text().notNull(),
  createdAt: integer().notNull(),
  sizeBytes: integer().notNull(),
  schemaVersion: integer().notNull(),
});

/** What a restore replaced, as the pieces of a backup file, so that it can be undone. Belongs to the device. */
export const replacedData = sqliteTable(
  'ReplacedData',
  { replacedAt: integer().notNull(), position: integer().notNull(), piece: text().notNull() },
  (table) => [primaryKey({ columns: [table.replacedAt, table.position] })],
);
