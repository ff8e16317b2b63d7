import { t } from '@lingui/core/macro';
import { memo, type ReactElement, useCallback } from 'react';
import { StyleSheet, type TextStyle, View } from 'react-native';
import { HeadCell, NameCell, useGridSizes, ValueCell } from '@/components/grid/cells';
import { PinnedGrid } from '@/components/grid/PinnedGrid';
import { layout } from '@/components/layout';
import { Text } from '@/components/Text';
import type { Delta } from '@/features/participation/counts';
import { COUNTER_WIDTH, ParticipationCounter } from '@/features/participation/ParticipationCounter';
import { levelSign, levelSwatch } from '@/features/scales/levelLook';
import type { Criterion, Level, Scale } from '@/features/scales/scale';
import { levelOf, meanOf } from '@/features/scales/score';
import { partLabel } from '@/features/scales/wording';
import { fullName, type Student } from '@/features/students/student';
import { numberLabel } from '@/features/students/StudentName';
import { useLayout } from '@/hooks/useLayout';
import { formatNumber } from '@/lib/numbers';
import { dotted } from '@/lib/text';
import { space } from '@/theme/tokens';
import type { SheetRow } from './sheet';

interface CellProps {
  student: Student;
  criterion: Criterion;
  level: Level | undefined;
  style: TextStyle;
  onTap: (studentId: string, criterionId: string) => void;
}

const MarkCell = memo(function MarkCell({
  student,
  criterion,
  level,
  onTap,
  style,
}: CellProps): ReactElement {
  return (
    <ValueCell
      style={style}
      text={level ? levelSign(level, criterion.levels) : '·'}
      label={`${fullName(student)}, ${criterion.title}, ${level?.label ?? t`not assessed`}`}
      swatch={level && levelSwatch(level, criterion.levels)}
      onPress={() => onTap(student.id, criterion.id)}
    />
  );
});

function StudentCell({
  row,
  scale,
  isWide,
  onPress,
}: {
  row: SheetRow;
  scale: Scale;
  isWide: boolean;
  onPress: () => void;
}): ReactElement {
  const { student, marks, isAbsent } = row;

  const score = formatNumber(row.score);
  const remarks = dotted(partLabel(scale, marks), isAbsent && t`Absent`);
  const caption = dotted(remarks, numberLabel(student));
  return (
    <NameCell
      name={isWide ? fullName(student) : row.shortName}
      label={[fullName(student), t`score ${score}`, remarks, numberLabel(student)].filter(Boolean).join(', ')}
      onPress={onPress}
    >
      <Text variant="label" color="primary">
        {score}
      </Text>
      {caption && ` · ${caption}`}
    </NameCell>
  );
}

interface Props {
  scale: Scale;
  rows: SheetRow[];
  onCell: CellProps['onTap'];
  onCriterion: (criterion: Criterion) => void;
  onStudent: (student: Student) => void;
  onParticipation: (studentId: string, delta: Delta) => void;
}

const keyOf = (row: SheetRow): string => row.student.id;

function renderLeadHead(): ReactElement {
  return <Text variant="tag" color="secondary" style={styles.participation}>{t`Participation`}</Text>;
}

export function MarksGrid({
  scale,
  rows,
  onCell,
  onCriterion,
  onStudent,
  onParticipation,
}: Props): ReactElement {
  const sizes = useGridSizes();
  const { isWide } = useLayout();
  const average = formatNumber(meanOf(rows.map(({ score }) => score)));

  const renderHead = useCallback(
    (criterion: Criterion, columnIndex: number, width: number) => (
      <HeadCell
        key={criterion.id}
        tag={String(columnIndex + 1)}
        title={criterion.title}
        width={width}
        onPress={() => onCriterion(criterion)}
      />
    ),
    [onCriterion],
  );

  const renderPinned = useCallback(
    (row: SheetRow) => (
      <StudentCell row={row} scale={scale} isWide={isWide} onPress={() => onStudent(row.student)} />
    ),
    [scale, isWide, onStudent],
  );

  const renderLead = useCallback(
    ({ student, counts }: SheetRow) => (
      <ParticipationCounter student={student} counts={counts} onTap={onParticipation} />
    ),
    [onParticipation],
  );

  const renderCell = useCallback(
    ({ student, marks }: SheetRow, criterion: Criterion, style: TextStyle) => (
      <MarkCell
        key={criterion.id}
        student={student}
        criterion={criterion}
        level={levelOf(criterion, marks)}
        style={style}
        onTap={onCell}
      />
    ),
    [onCell],
  );

  return (
    <PinnedGrid
      {...sizes}
      rows={rows}
      keyOf={keyOf}
      columns={scale.criteria}
      leadWidth={COUNTER_WIDTH}
      corner={
        <View
          accessible
          role="group"
          aria-label={`${t`Class average`}: ${average}`}
          style={[layout.fill, styles.corner]}
        >
          <Text variant="fine" color="secondary">{t`Class average`}</Text>
          <Text variant="heading" color="navy">
            {average}
          </Text>
        </View>
      }
      renderLeadHead={renderLeadHead}
      renderHead={renderHead}
      renderPinned={renderPinned}
      renderLead={renderLead}
      renderCell={renderCell}
    />
  );
}

const styles = StyleSheet.create({
  corner: { justifyContent: 'center', paddingHorizontal: space.sm },
  participation: { width: COUNTER_WIDTH, alignSelf: 'center', textAlign: 'center' },
});
