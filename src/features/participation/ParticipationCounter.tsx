import { t } from '@lingui/core/macro';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TapText } from '@/components/TapText';
import { Text } from '@/components/Text';
import { fullName, type Student } from '@/features/students/student';
import { colors, radius, TOUCH } from '@/theme/tokens';
import { type Counts, countsLabel, type Delta, shownTotal } from './counts';

const TOTAL_WIDTH = 44;
export const COUNTER_WIDTH = 2 * TOUCH + TOTAL_WIDTH;

interface Props {
  student: Student;
  counts: Counts;
  onTap: (studentId: string, delta: Delta) => void;
}

/** Three text views for the parent's row, with no wrapper, since a grid renders one counter per student. */
export const ParticipationCounter = memo(function ParticipationCounter({
  student,
  counts,
  onTap,
}: Props): ReactElement {
  const name = fullName(student);
  const total = shownTotal(counts);
  return (
    <>
      <TapText
        text="−"
        label={t`Minus for ${name}`}
        onPress={() => onTap(student.id, -1)}
        style={styles.minus}
      />
      <Text
        variant="strong"
        role="group"
        aria-label={`${t`Participation of ${name}`}: ${total}, ${countsLabel(counts)}`}
        allowFontScaling={false}
        style={styles.total}
      >
        {total}
        {counts.minus > 0 && (
          <Text variant="fine" color="muted" allowFontScaling={false} style={styles.counts}>
            {`\n${countsLabel(counts)}`}
          </Text>
        )}
      </Text>
      <TapText
        text="+"
        label={t`Plus for ${name}`}
        onPress={() => onTap(student.id, 1)}
        style={styles.plus}
      />
    </>
  );
});

const styles = StyleSheet.create({
  minus: { fontSize: 20, color: colors.secondary },
  plus: { fontSize: 20, color: colors.primary, backgroundColor: colors.wash, borderRadius: radius.control },
  total: { width: TOTAL_WIDTH, textAlign: 'center', lineHeight: 18 },
  counts: { fontSize: 10, lineHeight: 13 },
});
