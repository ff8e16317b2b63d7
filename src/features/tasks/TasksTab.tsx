import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { cardStyles } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { EmptyState } from '@/components/EmptyState';
import { IconTile } from '@/components/Icon';
import { layout } from '@/components/layout';
import { Loaded } from '@/components/Loaded';
import { PageBody } from '@/components/Page';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { useClassId } from '@/features/classes/useClass';
import { usePrefetch } from '@/hooks/usePrefetch';
import { useRead } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';
import { listTaskOverviews, type TaskOverview } from './overview';
import { buildTaskRead } from './useTask';
import { taskOutline } from './wording';

/** The tasks with the latest due dates are prefetched. */
const PREFETCHED_TASK_COUNT = 4;

function TaskCard({ task, isOverdue }: { task: TaskOverview; isOverdue: boolean }): ReactElement {
  const { given, waiting } = task;
  const done = given - waiting;
  const progress = t`${done} of ${given} done`;
  const late = isOverdue && waiting > 0 && t`${waiting} late`;
  return (
    <Touch
      aria-label={[task.title, taskOutline(task), progress, late].filter(Boolean).join(', ')}
      onPress={() => router.push(`/task/${task.id}`)}
      style={cardStyles.card}
    >
      <View style={layout.row}>
        <IconTile name={task.kind === 'project' ? 'folder' : 'award'} />
        <View style={layout.fill}>
          <Text variant="heading">{task.title}</Text>
          <Text variant="small" color="muted">
            {taskOutline(task)}
          </Text>
        </View>
      </View>
      <ProgressBar fraction={given && done / given} label={progress} />
      <View style={layout.row}>
        <Text variant="label" color="secondary" style={layout.fill}>
          {progress}
        </Text>
        {late && <Badge label={late} tone="warning" />}
      </View>
    </Touch>
  );
}

export function TasksTab(): ReactElement {
  const classId = useClassId();
  const today = useToday();
  const query = useRead(['tasks', classId], (db) => listTaskOverviews(db, classId));
  const taskReads = useMemo(
    () => (query.data ?? []).slice(-PREFETCHED_TASK_COUNT).map(({ id }) => buildTaskRead(id)),
    [query.data],
  );
  usePrefetch(taskReads);

  const newTask = (
    <Button label={t`New task`} icon="plus" onPress={() => router.push(`/class/${classId}/task`)} grow />
  );
  return (
    <Loaded query={query} as="body">
      {(tasks) => (
        <PageBody footer={tasks.length > 0 && newTask}>
          {tasks.length === 0 ? (
            <EmptyState
              icon="clipboard"
              title={t`No tasks yet`}
              message={t`Follow a project or a performance task step by step, then grade it with a rubric.`}
            >
              {newTask}
            </EmptyState>
          ) : (
            <Columns minWidth={320}>
              {tasks.map((task) => (
                <TaskCard key={task.id} task={task} isOverdue={today > task.dueOn} />
              ))}
            </Columns>
          )}
        </PageBody>
      )}
    </Loaded>
  );
}
