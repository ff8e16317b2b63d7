import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { layout } from '@/components/layout';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { fullName } from '@/features/students/student';
import { StudentName } from '@/features/students/StudentName';
import { formatNumber } from '@/lib/numbers';
import { space } from '@/theme/tokens';
import type { EntryRow } from './entryRows';

interface Props {
  row: EntryRow;
  index: number;
  isCurrent: boolean;
  /** True above the current row. */
  isEntered: boolean;
  onSelect: (index: number) => void;
}

export const EokulRow = memo(function EokulRow({
  row: { student, values },
  index,
  isCurrent,
  isEntered,
  onSelect,
}: Props): ReactElement {
  return (
    <Touch
      role="radio"
      aria-checked={isCurrent}
      aria-label={[fullName(student), student.schoolNo, ...values.map(formatNumber)].join(', ')}
      onPress={() => onSelect(index)}
      style={[layout.row, styles.row]}
    >
      <StudentName student={student} position={index + 1} />
      <Text
        variant={values.length > 2 ? 'title' : 'display'}
        color={isEntered ? 'muted' : 'navy'}
        style={styles.values}
      >
        {values.map(formatNumber).join('   ')}
      </Text>
    </Touch>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: space.xs },
  values: { maxWidth: '55%', textAlign: 'right', fontVariant: ['tabular-nums'] },
});
