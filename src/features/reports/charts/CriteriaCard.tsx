import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import { Card } from '@/components/Card';
import { Select } from '@/components/fields/Select';
import { ValueRow } from '@/components/ValueRow';
import { byId } from '@/lib/collections';
import { formatPercent } from '@/lib/numbers';
import { byCriterion, masteryOf } from '../mastery';
import { marksOf, type Summary } from '../summary';
import { Chart } from './Chart';

/** Bars are numbered, and the list beneath gives each title in full. */
export function CriteriaCard({ summary }: { summary: Summary }): ReactElement | null {
  const scales = byId(summary.items.flatMap(({ scale }) => scale ?? []));
  const [scaleId, setScaleId] = useState('');
  const scale = scales.get(scaleId) ?? [...scales.values()][0];
  if (!scale) return null;

  const marks = summary.rows
    .flatMap((row) => marksOf(summary, row))
    .filter(({ item }) => item.scale?.id === scale.id);
  const figures = masteryOf(marks, byCriterion);
  const points = scale.criteria.map(({ id, title }, index) => ({
    title,
    label: String(index + 1),
    percent: figures.find(({ key }) => key === id)?.percent ?? null,
  }));

  return (
    <Card title={t`Average per criterion`}>
      <Select
        label={t`Scale`}
        hideLabel
        value={scale.id}
        onChange={setScaleId}
        options={[...scales.values()].map(({ id, name }) => ({ value: id, label: name }))}
      />
      <Chart shape="bars" points={points} />
      {points.map(({ label, title, percent }) => (
        <ValueRow key={label} label={`${label}. ${title}`} value={formatPercent(percent)} />
      ))}
    </Card>
  );
}
