import { getGridNames } from '@/features/students/gridNames';
import { byName, bySchoolNo, matchesStudent } from '@/features/students/student';

const createStudent = (firstName, lastName = '', schoolNo = '') => ({
  id: firstName + lastName,
  firstName,
  lastName,
  schoolNo,
});

test('names sort in Turkish order', () => {
  const students = ['İpek', 'Işıl', 'Çağrı', 'Cem'].map((name) => createStudent(name));
  expect(students.sort(byName).map((student) => student.firstName)).toEqual(['Cem', 'Çağrı', 'Işıl', 'İpek']);
});

test('school numbers sort as numbers, with blanks last', () => {
  const students = ['', '120', '7', '15'].map((schoolNo) => createStudent('Ali', 'Kaya', schoolNo));
  expect(students.sort(bySchoolNo).map((student) => student.schoolNo)).toEqual(['7', '15', '120', '']);
});

test.each([
  ['ipek', true],
  ['IPEK', true],
  ['cagri ipek', true],
  ['412', true],
  ['ipek kaya', false],
])('searching İpek Çağrı, number 412, for "%s" gives %s', (search, expected) => {
  expect(matchesStudent(createStudent('İpek', 'Çağrı', '412'), search)).toBe(expected);
});

test('twins who share a first name differ at the start of their grid names', () => {
  const twins = [createStudent('MUHAMMED EMİR', 'KARAYEL'), createStudent('MUHAMMED YUSUF', 'KARAYEL')];
  expect([...getGridNames(twins).values()]).toEqual(['M. EMİR KARAYEL', 'M. YUSUF KARAYEL']);
});

test('students who share a long first name are told apart by surname', () => {
  const students = [createStudent('Abdurrahman', 'Karayel'), createStudent('Abdurrahman', 'Bozkır')];
  expect([...getGridNames(students).values()]).toEqual(['A. Karayel', 'A. Bozkır']);
});
