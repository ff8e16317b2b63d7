import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/components/layout';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import type { Scale } from '@/features/scales/scale';
import { partLabel } from '@/features/scales/wording';
import { fullName } from '@/features/students/student';
import { StudentLink } from '@/features/students/StudentLink';
import type { Day } from '@/lib/dates';
import { formatNumber } from '@/lib/numbers';
import { radius, space, tones } from '@/theme/tokens';
import { stateOf, type Task, type TaskRow, taskScore } from './task';
import { stateLook, stepName } from './wording';

interface Props {
  task: Task;
  rubric: Scale | null;
  row: TaskRow;
  today: Day;
  onAdvance: (studentId: string) => void;
}

export const TaskStudentRow = memo(function TaskStudentRow({
  task,
  rubric,
  row,
  today,
  onAdvance,
}: Props): ReactElement {
  const { student, progress } = row;
  const state = stateOf(task, row, today);
  const alert = state === 'late' || state === 'notHandedIn' ? stateLook(state) : undefined;
  const tone =
    tones[alert?.tone ?? (progress.submitted ? 'success' : progress.stepIndex > 0 ? 'primary' : 'neutral')];
  const [name, score, step] = [
    fullName(student),
    formatNumber(taskScore(rubric, row)),
    stepName(task, progress.stepIndex),
  ];
  const part = rubric && !progress.notHandedIn && partLabel(rubric, row.marks);
  const grade = (): void => router.push(`/task/${task.id}/grade?studentId=${student.id}`);

  return (
    <View style={[layout.row, styles.row]}>
      <StudentLink student={student} detail={progress.topic ?? ''} spoken={t`score ${score}`} onPress={grade}>
        <View>
          <Text variant="heading" color="primary" style={layout.centredText}>
            {score}
          </Text>
          {!!part && (
            <Text variant="fine" color="muted" style={layout.centredText}>
              {part}
            </Text>
          )}
        </View>
      </StudentLink>
      <Touch
        aria-label={[`${t`Step of ${name}`}: ${step}`, alert?.label].filter(Boolean).join(', ')}
        onPress={progress.submitted ? grade : () => onAdvance(student.id)}
        style={[styles.step, { backgroundColor: tone.fill, borderColor: tone.border }]}
      >
        <Text variant="fine" numberOfLines={2} style={[layout.centredText, { color: tone.text }]}>
          {step}
        </Text>
        <Text variant="fine" style={[layout.centredText, { color: tone.text }]}>
          {alert?.label ?? `${progress.stepIndex}/${task.steps.length}`}
        </Text>
      </Touch>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: 2 },
  step: { width: 96, paddingHorizontal: space.xs, borderRadius: radius.control, borderWidth: 1 },
});
