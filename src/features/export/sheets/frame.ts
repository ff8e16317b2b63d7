// What the sheets share: the heading, the students' columns and the signatures.
import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { classTitle } from '@/features/classes/classTitle';
import { isPrimary } from '@/features/classes/grades';
import type { ClassInYear } from '@/features/classes/repository';
import type { Period } from '@/features/schoolYear/calendar';
import { periodName } from '@/features/schoolYear/periodName';
import { bySchoolNo, fullName, type Student } from '@/features/students/student';
import type { Cell, Column, Sheet } from '@/lib/documents/document';
import { dotted, fold } from '@/lib/text';

export const DOTTED_LINE = '.'.repeat(40);

const TURKISH_LETTER = /[çğıöşüÇĞİÖŞÜ]/;
// Parts of the subject, school and task names that have no Turkish letter.
const TURKISH_STEM =
  /bilim|bilgi|matematik|fizik|kimya|oloji|tarih|edebiyat|lisesi|ilkokul|hatip|koleji|dersi\b|projesi|listesi/i;

/** Turkish names keep their dotted İ in an English sheet too. */
function capitals(text: string): string {
  const isTurkish = i18n.locale === 'tr' || TURKISH_LETTER.test(text) || TURKISH_STEM.test(text);
  return (isTurkish ? text.replace(/i/g, 'İ') : text).toUpperCase();
}

// A typed name often already has the heading's own word: the subject "Türkçe Dersi", the task "1. Dönem Ödevi".
const REPEATED_HEADING_WORD = /(^| )(SINIFI|DERSİ|(?:\d\. )?DÖNEM|CLASS|COURSE|TERM \d) \2(?= |$)/g;

export function headingOf(schoolClass: ClassInYear, period: Period, title: string): string[] {
  const [name, subject] = [capitals(schoolClass.name), capitals(schoolClass.subject)];
  const { name: year, schoolName } = schoolClass.year;
  const own = (text: string): string => text.toLocaleUpperCase(i18n.locale);
  const second = [
    own(t({ context: 'heading', message: `Class ${name}` })),
    classTitle(schoolClass) !== schoolClass.name &&
      own(t({ context: 'heading', message: `${subject} course` })),
    period !== 'year' && own(periodName(period)),
    capitals(title),
  ];
  return [
    `${own(t({ context: 'heading', message: `${year} school year` }))} ${capitals(schoolName) || DOTTED_LINE}`,
    second.filter(Boolean).join(' ').replace(REPEATED_HEADING_WORD, '$1$2'),
  ];
}

export function studentColumns(): Column[] {
  return [
    { kind: 'figure', title: t({ context: 'sheet', message: 'No.' }) },
    { kind: 'figure', title: t({ context: 'sheet', message: 'School no.' }) },
    { kind: 'name', title: t({ context: 'sheet', message: 'Full name' }) },
  ];
}

export function inSchoolNoOrder<T extends { student: Student }>(entries: T[]): T[] {
  return [...entries].sort((a, b) => bySchoolNo(a.student, b.student));
}

/** A row for each student, under `studentColumns`. */
export function studentRows<T extends { student: Student }>(
  entries: T[],
  cellsOf: (entry: T) => Cell[],
): Cell[][] {
  return inSchoolNoOrder(entries).map((entry, index) => [
    index + 1,
    entry.student.schoolNo,
    fullName(entry.student),
    ...cellsOf(entry),
  ]);
}

export function studentCaption(student: Student): string {
  const { schoolNo } = student;
  return dotted(fullName(student), schoolNo && t`School no. ${schoolNo}`);
}

/** A name over a role, under two empty lines to sign on. */
export function signature(name: string, role: string): string[] {
  return ['', '', name || DOTTED_LINE, role];
}

export function teacherSignature({ year, subject, gradeLevel }: ClassInYear): string[] {
  // A primary class's subject is not its teacher's branch.
  const branch = year.branch || (isPrimary(gradeLevel) ? '' : subject);
  const role = /ogretmeni$|teacher$/.test(fold(branch)) ? branch : t`${branch} teacher`;
  return signature(year.teacherName, branch ? role : t`Teacher`);
}

/** The teacher signs on the left; the principal dates and approves on the right. */
export function approval(schoolClass: ClassInYear): Sheet['signatures'] {
  const principal = signature(schoolClass.year.principalName, t({ context: 'sheet', message: 'Principal' }));
  return [
    ['', '', ...teacherSignature(schoolClass)],
    ['..... / ..... / ..........', t`APPROVED`, ...principal],
  ];
}
