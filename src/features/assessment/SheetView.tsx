import { t } from '@lingui/core/macro';
import { type ReactElement, useMemo, useState } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { PageBody } from '@/components/Page';
import { useParticipationTap } from '@/features/participation/useParticipationTap';
import type { Criterion } from '@/features/scales/scale';
import { useScaleActions } from '@/features/scales/useScaleActions';
import { NoStudents } from '@/features/students/NoStudents';
import type { Student } from '@/features/students/student';
import { useStableCallback } from '@/hooks/useStableCallback';
import { type UndoHistory, useUndoHistories } from '@/hooks/useUndo';
import { BrushBar } from './BrushBar';
import { type Brush, brushesOf } from './brushes';
import { pickForCriterion, pickForGrid, pickForStudent } from './bulkDialogs';
import type { Stroke } from './marking';
import { MarksGrid } from './MarksGrid';
import type { Selection, Sheet } from './sheet';
import { SheetBar } from './SheetBar';
import { useMarking } from './useMarking';
import { type SheetSource, useSheet } from './useSheet';

interface Props {
  sheet: Sheet;
  source: SheetSource;
  historyOf: (sheet: Sheet) => UndoHistory;
}

function Marking({ sheet, source, historyOf }: Props): ReactElement {
  const { scale, round, otherRounds, rows } = sheet;
  const history = historyOf(sheet);
  const mark = useMarking(source, historyOf);
  const onParticipation = useParticipationTap(source.key, history);

  const brushes = useMemo(() => brushesOf(scale.criteria), [scale]);
  const [brushLabel, setBrushLabel] = useState<string | null>(null);
  const brush = brushes.find(({ label }) => label === brushLabel) ?? null;

  const fill = (where: Omit<Stroke, 'brush'>) => (picked?: Brush) =>
    picked && mark({ ...where, brush: picked });
  const onCell = useStableCallback((studentId: string, criterionId: string) =>
    mark({ studentId, criterionId, brush }),
  );
  const onCriterion = useStableCallback((criterion: Criterion) =>
    pickForCriterion(criterion).then(fill({ criterionId: criterion.id })),
  );
  const onStudent = useStableCallback((student: Student) =>
    pickForStudent(student, scale.criteria).then(fill({ studentId: student.id })),
  );
  const onFill = useStableCallback(() => pickForGrid(scale.criteria).then(fill({})));

  return (
    <>
      <SheetBar
        scale={scale}
        round={round}
        otherRounds={otherRounds}
        history={history}
        onSelect={source.select}
      />
      {rows.length === 0 ? (
        <PageBody>
          <NoStudents classId={scale.classId} />
        </PageBody>
      ) : (
        <>
          <MarksGrid
            key={scale.id}
            scale={scale}
            rows={rows}
            onCell={onCell}
            onCriterion={onCriterion}
            onStudent={onStudent}
            onParticipation={onParticipation}
          />
          <BrushBar
            brushes={brushes}
            brush={brush}
            onBrush={setBrushLabel}
            onFill={onFill}
            history={history}
          />
        </>
      )}
    </>
  );
}

/** The marking grid of a class, with its scale and round pickers. */
export function SheetView({ classId, initial }: { classId: string; initial: Selection }): ReactElement {
  const [query, source] = useSheet(classId, initial);
  const scales = useScaleActions(classId, (scaleId) => source.select({ scaleId }));
  const histories = useUndoHistories();

  return (
    <Loaded query={query} as="body">
      {(sheet) =>
        sheet ? (
          <Marking
            sheet={sheet}
            source={source}
            historyOf={({ round, basis }) => histories(round.id, basis)}
          />
        ) : (
          <PageBody>
            <EmptyState
              icon="check-square"
              title={t`No scale yet`}
              message={t`Start from a ready scale for this grade, or write your own criteria.`}
            >
              <Button label={t`Choose a scale`} icon="book-open" onPress={() => void scales.pick()} />
              <Button label={t`New scale`} icon="plus" kind="outlined" onPress={scales.create} />
            </EmptyState>
          </PageBody>
        )
      }
    </Loaded>
  );
}
