import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Columns } from '@/components/Columns';
import { FieldOpener } from '@/components/fields/Field';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { Text } from '@/components/Text';
import { partLabel } from '@/features/scales/wording';
import { fullName } from '@/features/students/student';
import { numberLabel } from '@/features/students/StudentName';
import { found } from '@/lib/errors';
import { goBack } from '@/lib/navigation';
import { formatNumber } from '@/lib/numbers';
import { dotted } from '@/lib/text';
import { colors, radius, space } from '@/theme/tokens';
import type { TaskDetail } from '../repository';
import { countsInTask, taskScore } from '../task';
import { useTask, useTaskEdits } from '../useTask';
import { stepName } from '../wording';
import { CriterionCard } from './CriterionCard';
import { ScoreField, WorkFields } from './WorkFields';

function Grading({ detail, firstId }: { detail: TaskDetail; firstId: string }): ReactElement {
  const { task, rubric } = detail;
  const { edit, mark } = useTaskEdits(detail);
  const [studentId, setStudentId] = useState(firstId);
  const [showsWork, setShowsWork] = useState(!rubric);

  const rows = detail.rows.filter((other) => other.student.id === studentId || countsInTask(task, other));
  const index = rows.findIndex(({ student }) => student.id === studentId);
  const row = found(rows[index]);
  const { student, progress, marks } = row;
  const [previous, next] = [rows[index - 1], rows[index + 1]];
  const goOn = next ? () => setStudentId(next.student.id) : goBack;
  const score = formatNumber(taskScore(rubric, row));

  return (
    // A fresh page for each student: it starts at the top, and no typed text carries over.
    <Page
      key={studentId}
      title={fullName(student)}
      subtitle={dotted(`${index + 1}/${rows.length}`, numberLabel(student), task.title)}
      actions={
        <View
          accessible
          role="group"
          aria-live="polite"
          aria-label={`${t`Score`}: ${score}`}
          style={styles.score}
        >
          <Text variant="title" color="onDark">
            {score}
          </Text>
          <Text variant="fine" color="onDarkMuted">
            {(rubric && partLabel(rubric, marks)) || t`Score`}
          </Text>
        </View>
      }
      footer={
        <>
          <Button
            label={t`Previous`}
            kind="neutral"
            icon="chevron-left"
            disabled={!previous}
            onPress={() => previous && setStudentId(previous.student.id)}
            grow
          />
          <Button
            label={next ? t`Next student` : t`Done`}
            icon={next ? 'chevron-right' : 'check'}
            onPress={goOn}
            grow
          />
        </>
      }
    >
      {rubric ? (
        <FieldOpener
          label={t`Topic and step`}
          text={dotted(
            progress.notHandedIn && t`Not handed in`,
            progress.topic ?? t`No topic`,
            stepName(task, progress.stepIndex),
          )}
          icon={showsWork ? 'chevron-up' : 'chevron-down'}
          open={showsWork}
          onPress={() => setShowsWork(!showsWork)}
        />
      ) : (
        <ScoreField progress={progress} onEdit={(change) => edit(studentId, change)} onSubmit={goOn} />
      )}
      {showsWork && (
        <WorkFields task={task} progress={progress} onEdit={(change) => edit(studentId, change)} />
      )}
      <Columns minWidth={340}>
        {rubric?.criteria.map((criterion) => (
          <CriterionCard
            key={criterion.id}
            criterion={criterion}
            levelId={marks[criterion.id] ?? undefined}
            onChange={(levelId) => mark(row, criterion.id, levelId)}
          />
        ))}
      </Columns>
    </Page>
  );
}

export function GradingScreen(): ReactElement {
  const { taskId, studentId } = useLocalSearchParams<{ taskId: string; studentId: string }>();
  return (
    <Loaded query={useTask(taskId)} as="page">
      {(detail) => <Grading detail={detail} firstId={studentId} />}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  score: {
    minWidth: 56,
    alignItems: 'center',
    marginRight: 14,
    paddingHorizontal: space.sm,
    paddingBottom: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.navy,
  },
});
