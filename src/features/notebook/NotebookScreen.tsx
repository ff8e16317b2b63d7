import { t } from '@lingui/core/macro';
import type { QueryKey } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { Button, IconButton } from '@/components/Button';
import { SummaryPanel } from '@/components/figures';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { Table } from '@/components/Table';
import { type Tab, UnderlineTabs } from '@/components/UnderlineTabs';
import { UndoButton } from '@/components/UndoButton';
import { presenceLooks } from '@/features/attendance/PresenceButtons';
import { type Presence, setPresence } from '@/features/attendance/repository';
import { classTitle } from '@/features/classes/classTitle';
import { useClassId } from '@/features/classes/useClass';
import { useParticipationTap } from '@/features/participation/useParticipationTap';
import { NoStudents } from '@/features/students/NoStudents';
import { withRows } from '@/features/students/withRows';
import { useRead } from '@/hooks/useRead';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useStayAwake } from '@/hooks/useStayAwake';
import { useToday } from '@/hooks/useToday';
import { useUndo } from '@/hooks/useUndo';
import { useQuickWrite } from '@/hooks/useWrite';
import { type Day, formatDay } from '@/lib/dates';
import { buildLessonRead, type Lesson, type LessonRow } from './lesson';
import { LessonStudentRow, type NotebookMode } from './LessonStudentRow';
import { useFairTurn } from './useFairTurn';
import { WeekPanel } from './WeekPanel';

const keyOf = (row: LessonRow): string => row.student.id;

function Notebook({
  lesson: { schoolClass, plan, rows },
  queryKey,
  today,
}: {
  lesson: Lesson;
  queryKey: QueryKey;
  today: Day;
}): ReactElement {
  const [mode, setMode] = useState<NotebookMode>('participation');
  const quickWrite = useQuickWrite();
  const history = useUndo(`${today} ${rows.map(keyOf).join()}`);
  const onTap = useParticipationTap(queryKey, history);
  const giveTurn = useFairTurn(rows, onTap);

  const onPresence = useStableCallback(({ student, presence: before }: LessonRow, after: Presence) => {
    const save = (presence: Presence): Promise<boolean> =>
      quickWrite(
        queryKey,
        (data: Lesson) => withRows(data, [student.id], (row) => ({ ...row, presence })),
        (db) => setPresence(db, student.id, today, presence),
      );
    history.record(save(after), () => save(before));
  });

  const renderRow = useCallback(
    (row: LessonRow) => <LessonStudentRow row={row} mode={mode} onTap={onTap} onPresence={onPresence} />,
    [mode, onTap, onPresence],
  );

  const tabs: Tab<NotebookMode>[] = [
    { value: 'participation', label: t`Participation`, icon: 'message-circle' },
    { value: 'attendance', label: t`Who is here`, icon: 'user-check' },
  ];
  const counts = presenceLooks().map(({ value, label }) => ({
    label,
    value: rows.filter(({ presence }) => presence === value).length,
  }));

  const actions = useMemo(
    () => (
      <IconButton
        icon="smile"
        label={t`Log behaviour`}
        onPress={() => router.push(`/class/${schoolClass.id}/behaviour`)}
      />
    ),
    [schoolClass.id],
  );
  const footer = useMemo(
    () => (
      <>
        <UndoButton history={history} />
        <Button label={t`Pick a student`} icon="shuffle" onPress={giveTurn} grow />
      </>
    ),
    [history, giveTurn],
  );

  return (
    <Page
      title={classTitle(schoolClass)}
      subtitle={formatDay(today, 'full')}
      actions={actions}
      scroll={false}
      footer={footer}
    >
      <Table
        items={rows}
        keyOf={keyOf}
        initialItemCount={plan.length > 0 ? 7 : 11}
        head={[t`Student`, mode === 'participation' ? t`This term` : t`Today`]}
        renderRow={renderRow}
        header={
          <>
            <WeekPanel classId={schoolClass.id} plan={plan} today={today} />
            {rows.length === 0 ? (
              <NoStudents classId={schoolClass.id} />
            ) : (
              <UnderlineTabs tabs={tabs} value={mode} onChange={setMode} />
            )}
            {mode === 'attendance' && (
              <SummaryPanel title={t`Your own record, not official attendance`} figures={counts} />
            )}
          </>
        }
      />
    </Page>
  );
}

export function NotebookScreen(): ReactElement {
  const classId = useClassId();
  const today = useToday();
  const [key, work] = buildLessonRead(classId, today);
  useStayAwake();
  return (
    <Loaded query={useRead(key, work)} as="page">
      {(lesson) => <Notebook lesson={lesson} queryKey={key} today={today} />}
    </Loaded>
  );
}
