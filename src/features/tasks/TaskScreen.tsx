import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import { useNavigation } from 'expo-router/react-navigation';
import { type ReactElement, useCallback, useEffect, useMemo } from 'react';
import { Button, IconButton } from '@/components/Button';
import { pickOne } from '@/components/dialogs/pickers';
import { EmptyState } from '@/components/EmptyState';
import { SummaryPanel } from '@/components/figures';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { Table } from '@/components/Table';
import { UndoButton } from '@/components/UndoButton';
import { meanOf } from '@/features/scales/score';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useToday } from '@/hooks/useToday';
import { formatNumber } from '@/lib/numbers';
import type { TaskDetail } from './repository';
import { countsInTask, isGraded, stateOf, type TaskRow, taskScore } from './task';
import { TaskStudentRow } from './TaskStudentRow';
import { useTask, useTaskEdits } from './useTask';
import { useTaskMenu } from './useTaskMenu';
import { taskOutline } from './wording';

const keyOf = (row: TaskRow): string => row.student.id;

function TaskPage({ detail }: { detail: TaskDetail }): ReactElement {
  const { task, rubric } = detail;
  const today = useToday();
  const { history, moveSteps } = useTaskEdits(detail);
  const menu = useTaskMenu(detail);
  const rows = detail.rows.filter((row) => countsInTask(task, row));

  // Grading changes the same rows, so Undo ends when this screen is left.
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('blur', () => history.steps.set([])), [navigation, history]);

  const advance = useStableCallback((studentId: string) =>
    moveSteps([studentId], (step) => Math.min(step + 1, task.steps.length)),
  );
  const renderRow = useCallback(
    (row: TaskRow) => (
      <TaskStudentRow task={task} rubric={rubric} row={row} today={today} onAdvance={advance} />
    ),
    [task, rubric, today, advance],
  );

  const advanceAll = useStableCallback(async () => {
    const options = task.steps.map((label, index) => ({ label, value: String(index + 1) }));
    const picked = await pickOne({
      title: t`Step for all`,
      message: t`Students who are further on stay where they are.`,
      icon: 'chevrons-right',
      options,
    });
    const behind = rows.filter(
      ({ progress }) => !progress.notHandedIn && progress.stepIndex < Number(picked),
    );
    if (behind.length > 0) moveSteps(behind.map(keyOf), () => Number(picked));
  });

  const showMenu = useStableCallback(menu.show);
  const actions = useMemo(
    () => <IconButton icon="more-vertical" label={t`Task actions`} onPress={showMenu} />,
    [showMenu],
  );
  const isEmpty = rows.length === 0;
  const footer = useMemo(
    () => (
      <>
        <UndoButton history={history} />
        <Button
          label={t`Step for all`}
          icon="chevrons-right"
          disabled={isEmpty}
          onPress={() => void advanceAll()}
          grow
        />
      </>
    ),
    [history, isEmpty, advanceAll],
  );

  const figures = [
    {
      label: t`Handed in`,
      value: `${rows.filter((row) => !row.progress.notHandedIn && (row.progress.submitted || isGraded(row))).length}/${rows.length}`,
    },
    { label: t`Late`, value: rows.filter((row) => stateOf(task, row, today) === 'late').length },
    { label: t`Average`, value: formatNumber(meanOf(rows.map((row) => taskScore(rubric, row)))) },
  ];

  return (
    <Page title={task.title} subtitle={taskOutline(task)} actions={actions} scroll={false} footer={footer}>
      <Table
        items={rows}
        keyOf={keyOf}
        initialItemCount={11}
        head={[t`Tap a name to grade`, t`Step`]}
        renderRow={renderRow}
        header={<SummaryPanel title={rubric?.name ?? t`No rubric: scored from 0 to 100`} figures={figures} />}
        footer={
          <>
            {isEmpty && <EmptyState icon="users" title={t`No student has this task`} />}
            {menu.assign && (
              <Button
                label={t`Give it to more students`}
                kind="plain"
                icon="user-plus"
                onPress={menu.assign}
              />
            )}
          </>
        }
      />
    </Page>
  );
}

export function TaskScreen(): ReactElement {
  const { taskId } = useLocalSearchParams<{ taskId: string }>();
  return (
    <Loaded query={useTask(taskId)} as="page">
      {(detail) => <TaskPage detail={detail} />}
    </Loaded>
  );
}
