import { t } from '@lingui/core/macro';
import type { ClassInYear } from '@/features/classes/repository';
import type { Note } from '@/features/notes/repository';
import { fullName, type Student } from '@/features/students/student';
import { range } from '@/lib/collections';
import { formatDay } from '@/lib/dates';
import { paragraph, type Sheet, table } from '@/lib/documents/document';
import { headingOf, signature, studentCaption, teacherSignature } from './frame';

const EMPTY_LINES = 24;

/** The record that a parent signs. Without a note it is a form to fill in by hand. */
export function meetingSheet(schoolClass: ClassInYear, student: Student, note: Note | undefined): Sheet {
  const details = table(
    [
      { kind: 'prose', title: '', bold: true },
      { kind: 'prose', title: '', share: 3 },
    ],
    [
      [t`Student`, fullName(student)],
      [t`Class`, schoolClass.name],
      [t`Date of the meeting`, note ? formatDay(note.date, 'numeric') : null],
      [t`Parent`, null],
    ],
  );
  const lines = table(
    [{ kind: 'prose', title: '' }],
    range(1, EMPTY_LINES).map(() => []),
  );
  return {
    heading: headingOf(schoolClass, 'year', t`Parent meeting record`),
    caption: studentCaption(student),
    blocks: [details, paragraph(t`Discussed and agreed`, 'title'), note ? paragraph(note.body) : lines],
    signatures: [teacherSignature(schoolClass), signature('', t`Parent`)],
  };
}
