import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/components/layout';
import { PresenceButtons, presenceLooks } from '@/features/attendance/PresenceButtons';
import type { Presence } from '@/features/attendance/repository';
import type { Delta } from '@/features/participation/counts';
import { ParticipationCounter } from '@/features/participation/ParticipationCounter';
import { fullName } from '@/features/students/student';
import { StudentLink } from '@/features/students/StudentLink';
import type { LessonRow } from './lesson';

export type NotebookMode = 'participation' | 'attendance';

interface Props {
  row: LessonRow;
  mode: NotebookMode;
  onTap: (studentId: string, delta: Delta) => void;
  onPresence: (row: LessonRow, presence: Presence) => void;
}

export const LessonStudentRow = memo(function LessonStudentRow({
  row,
  mode,
  onTap,
  onPresence,
}: Props): ReactElement {
  const { student, counts, presence } = row;
  const presenceLabel =
    presence === 'present' ? '' : presenceLooks().find(({ value }) => value === presence)?.label;
  return (
    <View style={[layout.tightRow, styles.row]}>
      <StudentLink student={student} detail={presenceLabel} />
      {mode === 'participation' ? (
        <ParticipationCounter student={student} counts={counts} onTap={onTap} />
      ) : (
        <PresenceButtons
          name={fullName(student)}
          presence={presence}
          onChange={(next) => onPresence(row, next)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ row: { paddingVertical: 2 } });
