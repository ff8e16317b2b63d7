import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { memo, type ReactElement, type ReactNode } from 'react';
import { layout } from '@/components/layout';
import { Touch } from '@/components/Touch';
import { formatDay } from '@/lib/dates';
import { dotted } from '@/lib/text';
import { fullName, type Student } from './student';
import { numberLabel, StudentName } from './StudentName';

export function openProfile(studentId: string): void {
  router.push(`/student/${studentId}`);
}

export function leftLabel({ leftOn }: Student): string {
  const date = leftOn && formatDay(leftOn);
  return date ? t`Left on ${date}` : '';
}

interface Props {
  student: Student;
  position?: number | string;
  detail?: string;
  /** What the children show, for a screen reader. */
  spoken?: string;
  /** Opens the profile unless given. */
  onPress?: () => void;
  children?: ReactNode;
}

/** A student's name in a table, as a link. */
export const StudentLink = memo(function StudentLink({
  student,
  position,
  detail,
  spoken,
  onPress = () => openProfile(student.id),
  children,
}: Props): ReactElement {
  const details = dotted(detail, leftLabel(student));
  return (
    <Touch
      aria-label={[fullName(student), numberLabel(student), details, spoken].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[layout.row, layout.grow]}
    >
      <StudentName student={student} position={position} detail={details} />
      {children}
    </Touch>
  );
});
