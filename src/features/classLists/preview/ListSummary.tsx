import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CheckList } from '@/components/dialogs/pickers';
import { SummaryPanel } from '@/components/figures';
import { Notice } from '@/components/Notice';
import { CheckRow } from '@/components/rows';
import { fullName } from '@/features/students/student';
import type { Match } from '../compare';
import { sizeRefusal } from '../limit';
import { totalWarning } from '../problems';
import { listRows } from '../reading/listRows';
import { type Draft, type Review, withCounterAsNumber } from './draft';

export interface DraftProps {
  draft: Draft;
  review: Review;
  onChange: (change: Partial<Draft>) => void;
}

/** The live counts, and whatever concerns the list as a whole. */
export function ListSummary({ draft: { found, rows }, review, onChange }: DraftProps): ReactElement {
  const { matches, problems, open, missing } = review;
  const count = (...wanted: Match['status'][]): number =>
    matches.filter(({ status }, index) => !problems[index] && wanted.includes(status)).length;
  const [refusal, warning] = [sizeRefusal(rows.length), totalWarning(found, rows.length)];
  const names = missing.slice(0, 3).map(fullName).join(', ') + (missing.length > 3 ? '…' : '');

  function takeCounter(): void {
    const numbered = withCounterAsNumber(found);
    const read = listRows(numbered);
    onChange({
      found: numbered,
      rows: rows.map((row) => ({ ...row, schoolNo: row.schoolNo || (read[row.key]?.schoolNo ?? '') })),
    });
  }

  return (
    <>
      <SummaryPanel
        figures={[
          { label: t`New`, value: count('new') },
          { label: t`Updated`, value: count('updated', 'returning') },
          { label: t`Unchanged`, value: count('unchanged') },
          { label: t`To check`, value: open.length },
        ]}
      />
      {refusal && <Notice tone="danger" message={refusal} />}
      {warning && <Notice tone="warning" message={warning} />}
      {found.counterIsGuess && (
        <Notice message={t`The numbers run 1, 2, 3… like row numbers, so they were left out.`}>
          <Button label={t`Use them as school numbers`} kind="outlined" onPress={takeCounter} grow />
        </Notice>
      )}
      {missing.length > 0 && (
        <Notice
          tone="warning"
          title={t`Not on this list: ${names}`}
          message={t`You can mark them as left under the table.`}
        />
      )}
      {problems.some(Boolean) && (
        <Notice tone="danger" message={t`Fix the red rows, or drop them.`}>
          <Button
            label={t`Drop the red rows`}
            kind="dangerOutlined"
            onPress={() => onChange({ rows: rows.filter((_, index) => !problems[index]) })}
            grow
          />
        </Notice>
      )}
    </>
  );
}

export function MissingStudents({
  draft,
  review: { missing, displaced },
  onChange,
}: DraftProps): ReactElement | null {
  if (missing.length === 0) return null;
  return (
    <Card title={t`Not on this list`} hint={t`Tick those who have left. Their marks and notes are kept.`}>
      {displaced.map((student) => (
        <CheckRow
          key={student.id}
          label={fullName(student)}
          hint={t`Their number goes to another child`}
          checked
          disabled
          onChange={() => {}}
        />
      ))}
      <CheckList
        options={missing
          .filter((student) => !displaced.includes(student))
          .map((student) => ({ value: student.id, label: fullName(student), hint: student.schoolNo }))}
        values={draft.leaverIds}
        onChange={(leaverIds) => onChange({ leaverIds })}
      />
    </Card>
  );
}
