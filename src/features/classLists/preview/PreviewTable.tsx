import { t } from '@lingui/core/macro';
import type { ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { layout } from '@/components/layout';
import type { ListRef } from '@/components/useListScrolling';
import { Table } from '@/components/Table';
import { useStableCallback } from '@/hooks/useStableCallback';
import { type ListRow, listRows } from '../reading/listRows';
import { studentCount } from '../wording';
import { type DraftProps, ListSummary, MissingStudents } from './ListSummary';
import { PreviewRow } from './PreviewRow';

interface Props extends DraftProps {
  header: ReactNode;
  ref: Ref<ListRef>;
}

export function PreviewTable({ header, ref, ...props }: Props): ReactElement {
  const {
    draft: { found, rows },
    review: { matches, problems },
    onChange,
  } = props;
  const keys = rows.map(({ key }) => key);

  const replaceRow = useStableCallback((edited: ListRow) =>
    onChange({ rows: rows.map((row) => (row.key === edited.key ? edited : row)) }),
  );
  const dropRow = useStableCallback(({ key }: ListRow) =>
    onChange({ rows: rows.filter((row) => row.key !== key) }),
  );

  function addRow(): void {
    const key = Math.max(found.rows.length, ...keys) + 1;
    onChange({ rows: [...rows, { key, schoolNo: '', firstName: '', lastName: '' }] });
  }

  function restoreRows(): void {
    const dropped = listRows(found).filter(({ key }) => !keys.includes(key));
    onChange({ rows: [...rows, ...dropped].sort((a, b) => a.key - b.key) });
  }

  return (
    <Table
      ref={ref}
      head={[t`Number, first name, last name`, studentCount(rows.length)]}
      items={rows}
      initialItemCount={6}
      keyOf={({ key }) => String(key)}
      toneOf={(_, index) =>
        problems[index] ? 'danger' : matches[index]?.status === 'unsure' ? 'warning' : undefined
      }
      renderRow={(row, index) =>
        matches[index] && (
          <PreviewRow
            row={row}
            position={index + 1}
            match={matches[index]}
            problem={problems[index]}
            onChange={replaceRow}
            onDrop={dropRow}
          />
        )
      }
      header={
        <>
          {header}
          <ListSummary {...props} />
        </>
      }
      footer={
        <>
          <View style={layout.wrap}>
            <Button label={t`Add a row`} icon="plus" kind="outlined" onPress={addRow} grow />
            {found.rows.some((_, key) => !keys.includes(key)) && (
              <Button
                label={t`Bring back dropped rows`}
                icon="rotate-ccw"
                kind="neutral"
                onPress={restoreRows}
                grow
              />
            )}
          </View>
          <MissingStudents {...props} />
        </>
      }
    />
  );
}
