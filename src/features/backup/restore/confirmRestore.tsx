import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { openDialog } from '@/components/dialogs/openDialog';
import { Text } from '@/components/Text';
import { formatMoment } from '@/lib/dates';
import { assessments, classes, notes, students, tasks } from '@/lib/db/schema';
import { colors, radius, space } from '@/theme/tokens';
import { TypedConfirmation } from '../dialogs/TypedConfirmation';
import type { RowCounts } from '../file/counts';
import type { Backup } from '../file/readBackup';

function Comparison({ backup, present }: { backup: Backup; present: RowCounts }): ReactElement {
  const kinds = [
    [t`Classes`, classes],
    [t`Students`, students],
    [t`Marks`, assessments],
    [t`Tasks`, tasks],
    [t`Notes`, notes],
  ] as const;
  return (
    <View style={styles.table}>
      <View style={[styles.row, styles.head]} aria-hidden>
        <View style={styles.kind} />
        {[t`On this phone`, t`In the backup`].map((heading) => (
          <Text key={heading} variant="label" color="secondary" style={styles.count}>
            {heading}
          </Text>
        ))}
      </View>
      {kinds.map(([kind, table]) => {
        const here = present.get(table) ?? 0;
        const there = backup.rows.get(table)?.length ?? 0;
        return (
          <View
            key={kind}
            accessible
            role="group"
            aria-label={t`${kind}: ${here} on this phone, ${there} in the backup`}
            style={styles.row}
          >
            <Text variant="small" style={styles.kind}>
              {kind}
            </Text>
            <Text variant="small" color="secondary" style={styles.count}>
              {here}
            </Text>
            <Text variant="strong" color={there < here ? 'danger' : 'text'} style={styles.count}>
              {there}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

/** Shows what a backup holds beside what it will replace. */
export async function confirmRestore(backup: Backup, present: RowCounts): Promise<boolean> {
  const moment = formatMoment(backup.createdAt);
  const answer = await openDialog<true>((close) => (
    <TypedConfirmation
      icon="rotate-ccw"
      title={t`Restore the records of ${moment}?`}
      message={
        present.get(classes)
          ? t`They replace all records on this phone. You can undo this under Backup.`
          : undefined
      }
      word={t`RESTORE`}
      action={t`Restore`}
      onConfirm={() => close(true)}
      onCancel={close}
    >
      <Comparison backup={backup} present={present} />
    </TypedConfirmation>
  ));
  return answer ?? false;
}

const styles = StyleSheet.create({
  table: { borderWidth: 1, borderColor: colors.cardBorder, borderRadius: radius.control, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.sm, paddingVertical: space.xs },
  head: { alignItems: 'flex-end', backgroundColor: colors.wash },
  kind: { flex: 1.1 },
  count: { flex: 1, textAlign: 'right' },
});
