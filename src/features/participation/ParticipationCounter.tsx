import { t } from '@lingui/core/macro';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/components/layout';
import { TapText } from '@/components/TapText';
import { Text } from '@/components/Text';
import { fullName, type Student } from '@/features/students/student';
import { colors, radius, TOUCH } from '@/theme/tokens';
import { type Counts, countsLabel, type Delta, shownTotal } from './counts';

const TOTAL_WIDTH = 40;
export const COUNTER_WIDTH = 2 * TOUCH + TOTAL_WIDTH;

interface Props {
  student: Student;
  counts: Counts;
  onTap: (studentId: string, delta: Delta) => void;
}

export const ParticipationCounter = memo(function ParticipationCounter({
  student,
  counts,
  onTap,
}: Props): ReactElement {
  const name = fullName(student);
  const total = shownTotal(counts);
  return (
    <View style={layout.tightRow}>
      <TapText
        text="−"
        label={t`Minus for ${name}`}
        onPress={() => onTap(student.id, -1)}
        style={styles.minus}
      />
      <View
        accessible
        role="group"
        aria-label={`${t`Participation of ${name}`}: ${total}, ${countsLabel(counts)}`}
        style={styles.total}
      >
        <Text variant="strong">{total}</Text>
        {counts.minus > 0 && (
          <Text variant="fine" color="muted" numberOfLines={1} allowFontScaling={false} style={styles.counts}>
            {countsLabel(counts)}
          </Text>
        )}
      </View>
      <TapText
        text="+"
        label={t`Plus for ${name}`}
        onPress={() => onTap(student.id, 1)}
        style={styles.plus}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  minus: { fontSize: 20, color: colors.secondary },
  plus: { fontSize: 20, color: colors.primary, backgroundColor: colors.wash, borderRadius: radius.control },
  total: { width: TOTAL_WIDTH, alignItems: 'center' },
  counts: { fontSize: 10 },
});
