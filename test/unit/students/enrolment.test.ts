import { deleteClass } from '@/features/classes/removal';
import { listNotes } from '@/features/notes/repository';
import { loadProfile } from '@/features/profile/profile';
import { addStudents, listStudents, setLeftOn, updateStudents } from '@/features/students/repository';
import { addSubject, deleteStudent, listSubjectsBehind, moveStudent } from '@/features/students/transfers';
import { studentsOf } from '../../support/classSeed';
import { createSeededDatabase } from '../../support/seededDatabase';
import { SMALL_CLASS, STUDENTS } from '../../support/smallClass';

const ALI_ID = 'class-student-0';
const NEWCOMER = { schoolNo: '900', firstName: 'Ece', lastName: 'Su' };
const MUSIC = { name: '7-A', subject: 'Music', gradeLevel: 7, schoolYear: '2026-2027' };

let database;
const readStudents = (classId) => database.read((db) => listStudents(db, classId));
const addMusic = () => database.write((db) => addSubject(db, 'class', MUSIC));
const countRows = async (table) => (await database.driver.all(`select count(*) from ${table}`))[0][0];

beforeEach(async () => {
  database = await createSeededDatabase(
    {
      ...SMALL_CLASS,
      rounds: [{ marks: [[4, 2]] }],
      tasks: [{ title: 'Volcano', scale: 0, progress: [{}] }],
      notes: [{ kind: 'parent', body: 'Met his mother.' }],
    },
    { id: 'other', name: '7-B', students: studentsOf(3) },
  );
});

test('a school number that is in use is refused, whatever its leading zeros', async () => {
  const adding = database.write((db) => addStudents(db, 'class', [{ ...NEWCOMER, schoolNo: '015' }]));
  await expect(adding).rejects.toThrow('Number 15 already belongs to Ali Kaya.');
});

test('a class refuses its 201st student and stays unchanged', async () => {
  await expect(database.write((db) => addStudents(db, 'class', studentsOf(198)))).rejects.toThrow(
    'at most 200',
  );
  expect(await readStudents('class')).toHaveLength(3);
});

test('two students can swap school numbers', async () => {
  const [first, second] = await readStudents('class');
  await database.write((db) =>
    updateStudents(db, [
      { ...first, schoolNo: '7' },
      { ...second, schoolNo: '15' },
    ]),
  );
  expect((await readStudents('class')).map((student) => student.schoolNo)).toEqual(['7', '15', '120']);
});

test("a corrected name reaches the child's other subjects", async () => {
  const musicId = await addMusic();
  await database.write((db) => updateStudents(db, [{ ...STUDENTS[0], id: ALI_ID, firstName: 'Ali Can' }]));
  expect((await readStudents(musicId))[0].firstName).toBe('Ali Can');
});

test('a newcomer is offered to classes with the same children, and to no other', async () => {
  const musicId = await addMusic();
  const [newcomer] = await database.write((db) => addStudents(db, 'class', [NEWCOMER]));
  const { subjects } = await database.read((db) => listSubjectsBehind(db, 'class', [newcomer.id]));
  expect(subjects.map((subject) => subject.id)).toEqual([musicId]);
});

test('deleting one subject keeps the notes of a child who remains in another', async () => {
  await addMusic();
  await database.write((db) => deleteClass(db, 'class'));
  expect(await database.read((db) => listNotes(db, ALI_ID))).toMatchObject([{ body: 'Met his mother.' }]);
});

test.each(['Assessment', 'TaskProgress', 'Note'])(
  "deleting a child's only row deletes their %s rows",
  async (table) => {
    await database.write((db) => deleteStudent(db, ALI_ID));
    expect(await countRows(table)).toBe(0);
  },
);

test('a student who leaves and returns keeps every mark', async () => {
  await database.write((db) => setLeftOn(db, [ALI_ID], '2026-10-01'));
  await database.write((db) => setLeftOn(db, [ALI_ID], null));
  const { record } = await database.read((db) => loadProfile(db, ALI_ID));
  expect(record.items[0].results[0].score).toBe(75);
});

test('the profile of a student who moved has their notes and their earlier class', async () => {
  const movedId = await database.write((db) => moveStudent(db, ALI_ID, 'other', '2026-12-09'));
  expect(await database.read((db) => loadProfile(db, movedId))).toMatchObject({
    notes: [{ body: 'Met his mother.' }],
    elsewhere: [{ student: { id: ALI_ID, leftOn: '2026-12-09' } }],
  });
});

test('a student who moves back gets their old row again', async () => {
  const movedId = await database.write((db) => moveStudent(db, ALI_ID, 'other', '2026-12-09'));
  expect(await database.write((db) => moveStudent(db, movedId, 'class', '2027-01-11'))).toBe(ALI_ID);
});
