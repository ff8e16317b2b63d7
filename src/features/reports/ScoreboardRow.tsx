import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Badge } from '@/components/Badge';
import { Text } from '@/components/Text';
import { countsLabel, shownTotal } from '@/features/participation/counts';
import { StudentLink } from '@/features/students/StudentLink';
import { formatNumber, NO_FIGURE } from '@/lib/numbers';
import { type Summary, type SummaryRow, usualLevel } from './summary';

interface Props {
  summary: Summary;
  row: SummaryRow;
  /** For grades 1–4: a level label in place of rank and average. */
  byLevel: boolean;
}

export function ScoreboardRow({ summary, row, byLevel }: Props): ReactElement {
  const participation = `${t`Participation`} ${shownTotal(row.participation)} (${countsLabel(row.participation)})`;
  const level = byLevel ? usualLevel(summary, row) : null;
  const [average, rank] = [formatNumber(row.average), row.rank ?? NO_FIGURE];
  return (
    <StudentLink
      student={row.student}
      position={byLevel ? undefined : rank}
      detail={participation}
      spoken={byLevel ? (level ?? average) : t`average ${average}, rank ${rank}`}
    >
      {level ? (
        <Badge label={level} />
      ) : (
        <Text variant="heading" color="primary">
          {average}
        </Text>
      )}
    </StudentLink>
  );
}
