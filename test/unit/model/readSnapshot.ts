import { loadSheet } from '@/features/assessment/sheet';
import { TODAY } from './model';

const QUERIES = {
  classes: 'select id from SchoolClass',
  students: 'select id, classId, schoolNo, firstName, lastName, leftOn from Student',
  scales: 'select id, classId, maxScore from Scale',
  criteria: 'select id, scaleId, orderIndex from Criterion',
  levels: 'select id, criterionId, orderIndex, points from Level',
  tasks: 'select taskId, scaleId from Round where taskId is not null',
  rounds: 'select id, scaleId, date from Round where taskId is null',
  marks: 'select roundId, studentId, criterionId, levelId from Assessment where levelId is not null',
  taps: 'select id, studentId, date, delta from Participation',
  // A note is visible from each of the child's classes.
  notes: `select viewer.id, body from Note
    join Student owner on owner.id = Note.studentId
    join Student viewer on viewer.personId = owner.personId`,
};

/** The rows of each table, read without the app's code. */
export function readSnapshot(connection) {
  const readRows = (sql) => connection.all(sql).map(Object.values).sort();
  return Object.fromEntries(Object.entries(QUERIES).map(([table, sql]) => [table, readRows(sql)]));
}

/** The scores that the grid shows for a round, by student id. */
export async function readScores(db, { id: roundId, classId, scaleId }) {
  const { rows } = await loadSheet(db, classId, { scaleId, roundId }, TODAY);
  return Object.fromEntries(rows.map(({ student, score }) => [student.id, score]));
}
