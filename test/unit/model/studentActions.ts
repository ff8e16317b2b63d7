import fc from 'fast-check';
import { deleteClass } from '@/features/classes/removal';
import { createClass } from '@/features/classes/repository';
import { compareWithClass } from '@/features/classLists/compare';
import { loadTargets, saveImport } from '@/features/classLists/repository';
import { saveNote } from '@/features/notes/repository';
import { addTap } from '@/features/participation/repository';
import { addStudents, listStudents, setLeftOn } from '@/features/students/repository';
import { addSubject, deleteStudent, moveStudent } from '@/features/students/transfers';
import { UserError } from '@/lib/errors';
import { newId } from '@/lib/ids';
import { DAYS, listClassStudents, SCHOOL_YEAR, TODAY } from './model';

const CLASS_FIELDS = { name: '7-A', subject: 'Fen', gradeLevel: 7, schoolYear: SCHOOL_YEAR };

// Two different children share each school number, and each child's last name has two spellings.
const FIRST_NAMES = ['Ada', 'Berk', 'Çağrı', 'Defne', 'Işıl', 'İpek', 'Ömer', 'Şule', 'Umut', 'Yiğit'];
const listRow = fc
  .tuple(fc.nat(FIRST_NAMES.length - 1), fc.constantFrom('Karlıtepe', 'Karlıtepe', 'Karlıdepe'))
  .map(([index, lastName]) => ({
    schoolNo: String(11 + Math.floor(index / 2)),
    firstName: FIRST_NAMES[index],
    lastName,
  }));
const day = fc.constantFrom(...DAYS);

function findNumberHolder(records, classId, schoolNo) {
  return listClassStudents(records, classId).find(
    (student) => student.schoolNo === schoolNo && !student.leftOn,
  );
}

/** Adds a student to the model under the id that the app generated. */
async function addModelStudent({ database, records }, classId, fields) {
  const stored = await database.read((db) => listStudents(db, classId));
  const { id } = stored.find(
    (row) => row.schoolNo === fields.schoolNo && !records.students.some((known) => known.id === row.id),
  );
  records.students.push({ personKey: id, ...fields, id, classId, leftOn: null });
}

/** Two students of one class are never the same person. */
function mergePersons({ students, notes }, sourceKey, targetKey) {
  const listClassIds = (key) =>
    students.filter(({ personKey }) => personKey === key).map(({ classId }) => classId);
  if (listClassIds(sourceKey).some((classId) => listClassIds(targetKey).includes(classId))) return;
  for (const row of [...students, ...notes]) if (row.personKey === sourceKey) row.personKey = targetKey;
}

/** The students that a list row may refer to: the same spelling is preferred, then an active student. */
function findCandidates(students, { firstName, lastName }) {
  const prefer = (items, predicate) => (items.some(predicate) ? items.filter(predicate) : items);
  const sameChild = students.filter((student) => student.firstName === firstName);
  return prefer(
    prefer(sameChild, (student) => student.lastName === lastName),
    (student) => !student.leftOn,
  );
}

async function importRows(db, classId, rows, marksMissingAsLeft, date) {
  const [{ roll }] = (await loadTargets(db, classId)).classes;
  // The teacher answers "not the same child" wherever the first names differ.
  const answeredRows = rows.map((row, key) => {
    const otherChildren = roll.filter((student) => student.firstName !== row.firstName);
    return { ...row, key, isSameAs: Object.fromEntries(otherChildren.map(({ id }) => [id, false])) };
  });
  const comparison = compareWithClass(answeredRows, roll);
  const leaverIds = marksMissingAsLeft ? comparison.missing.map(({ id }) => id) : [];
  await saveImport(db, { ...comparison, target: classId, leaverIds, classmates: [] }, date);
}

export const studentActions = {
  createClass: {
    weight: 1,
    run: async ({ database, records }) => {
      records.classIds.push(await database.write((db) => createClass(db, CLASS_FIELDS)));
    },
  },
  addSubject: {
    weight: 1,
    targets: { classId: 'classIds' },
    run: async (context, { classId }) => {
      const { database, records } = context;
      const subjectId = await database.write((db) => addSubject(db, classId, CLASS_FIELDS));
      records.classIds.push(subjectId);
      for (const student of listClassStudents(records, classId))
        if (!student.leftOn) await addModelStudent(context, subjectId, student);
    },
  },
  deleteClass: {
    weight: 1,
    targets: { classId: 'classIds' },
    run: async ({ database, records }, { classId }) => {
      // Without a class, most of the remaining actions would have no target.
      if (records.classIds.length === 1) return;
      await database.write((db) => deleteClass(db, classId));
      records.classIds = records.classIds.filter((id) => id !== classId);
    },
  },
  importList: {
    weight: 5,
    targets: { classId: 'classIds' },
    params: {
      rows: fc.uniqueArray(listRow, { minLength: 1, maxLength: 5, selector: (row) => row.schoolNo }),
      marksMissingAsLeft: fc.boolean(),
      date: day,
    },
    run: async (context, { classId, rows, marksMissingAsLeft, date }) => {
      const { database, records } = context;
      const students = listClassStudents(records, classId);
      const candidates = rows.map((row) => findCandidates(students, row));
      // Which of two identical former students returns is unspecified.
      if (candidates.some(({ length }) => length > 1)) return;
      await database.write((db) => importRows(db, classId, rows, marksMissingAsLeft, date));

      for (const student of students)
        if (marksMissingAsLeft || rows.some((row) => row.schoolNo === student.schoolNo))
          student.leftOn ??= date;
      for (const [index, row] of rows.entries()) {
        const [match] = candidates[index];
        if (match) match.leftOn = null;
        else await addModelStudent(context, classId, row);
        for (const student of records.students)
          if (student.personKey === match?.personKey) student.lastName = row.lastName;
      }
    },
  },
  retypeStudent: {
    weight: 3,
    targets: { student: 'students' },
    run: async (context, { student: { classId, schoolNo, firstName, lastName } }) => {
      const fields = { schoolNo, firstName, lastName };
      const saving = context.database.write((db) => addStudents(db, classId, [fields]));
      if (findNumberHolder(context.records, classId, schoolNo))
        return expect(saving).rejects.toThrow(UserError);
      await saving;
      await addModelStudent(context, classId, fields);
    },
  },
  markAsLeft: {
    weight: 2,
    targets: { student: 'students' },
    params: { date: day },
    run: async ({ database }, { student, date }) => {
      await database.write((db) => setLeftOn(db, [student.id], date));
      student.leftOn = date;
    },
  },
  reactivateStudent: {
    weight: 2,
    targets: { student: 'students' },
    run: async ({ database, records }, { student }) => {
      const saving = database.write((db) => setLeftOn(db, [student.id], null));
      if (student.leftOn && findNumberHolder(records, student.classId, student.schoolNo))
        return expect(saving).rejects.toThrow(UserError);
      await saving;
      student.leftOn = null;
    },
  },
  moveStudent: {
    weight: 4,
    targets: { student: 'students', classId: 'classIds' },
    params: { date: day },
    run: async (context, { student, classId, date }) => {
      const { database, records } = context;
      const students = listClassStudents(records, classId);
      const linked = students.find(({ personKey }) => personKey === student.personKey);
      const namesakes = findCandidates(students, student).filter(
        ({ lastName }) => lastName === student.lastName,
      );
      if (classId === student.classId || (!linked && namesakes.length > 1)) return;
      const existing = linked ?? namesakes[0];

      const saving = database.write((db) => moveStudent(db, student.id, classId, date));
      const holder = findNumberHolder(records, classId, student.schoolNo);
      if (holder && holder !== existing) return expect(saving).rejects.toThrow(UserError);
      await saving;

      student.leftOn ??= date;
      if (!existing) return addModelStudent(context, classId, student);
      existing.leftOn = null;
      mergePersons(records, existing.personKey, student.personKey);
    },
  },
  deleteStudent: {
    weight: 2,
    targets: { student: 'students' },
    run: async ({ database, records }, { student }) => {
      await database.write((db) => deleteStudent(db, student.id));
      records.students = records.students.filter((other) => other !== student);
    },
  },
  addNote: {
    weight: 3,
    targets: { student: 'students' },
    params: { body: fc.string({ unit: 'grapheme', minLength: 1 }) },
    run: async ({ database, records }, { student, body }) => {
      await database.write((db) =>
        saveNote(db, { studentId: student.id, kind: 'parent', date: TODAY, body }),
      );
      records.notes.push({ personKey: student.personKey, body });
    },
  },
  tapParticipation: {
    weight: 2,
    targets: { student: 'students' },
    params: { date: day, delta: fc.constantFrom(1, -1) },
    run: async ({ database, records }, { student, date, delta }) => {
      const tap = { id: newId(), studentId: student.id, date, delta };
      await database.writeOne((db) => addTap(db, tap));
      records.taps.push(tap);
    },
  },
};
