import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import { formatDay } from '@/lib/dates';
import type { ScoredItem } from '../classRecord';
import { weeklyTrend } from '../trend';
import { Chart } from './Chart';

export function TrendCard({ items }: { items: ScoredItem[] }): ReactElement {
  const points = weeklyTrend(items).map(({ monday, percent }) => ({
    label: formatDay(monday, 'short'),
    percent,
  }));
  return (
    <Card
      title={t`Trend over weeks`}
      hint={
        points.length
          ? t`The mean of each week's round scores, out of 100`
          : t`It appears once a round has marks.`
      }
    >
      {points.length > 0 && <Chart shape="line" points={points} />}
    </Card>
  );
}
