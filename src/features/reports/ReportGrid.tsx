import { t } from '@lingui/core/macro';
import { type ReactElement, type ReactNode, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { HeadCell, NameCell, useGridSizes, ValueCell } from '@/components/grid/cells';
import { type ColumnSpan, PinnedGrid } from '@/components/grid/PinnedGrid';
import { PageBody, PageFrame, PageHeader } from '@/components/Page';
import { Text } from '@/components/Text';
import { getGridNames } from '@/features/students/gridNames';
import { fullName } from '@/features/students/student';
import { leftLabel, openProfile } from '@/features/students/StudentLink';
import { useLayout } from '@/hooks/useLayout';
import { dotted } from '@/lib/text';
import { space, type Swatch } from '@/theme/tokens';
import type { SummaryRow } from './summary';

export interface ReportColumn {
  key: string;
  tag: string;
  title: string;
  onPress: () => void;
  /** A cell without its own action opens the profile. */
  cellOf: (row: SummaryRow) => { text: string; swatch?: Swatch; onPress?: () => void };
}

interface Props {
  title: string;
  subtitle: string;
  /** Shown above the grid. */
  controls: ReactNode;
  /** Shown in its place while there are no columns. */
  empty: ReactNode;
  rows: SummaryRow[];
  columns: ReportColumn[];
  /** The line under a name. */
  captionOf: (row: SummaryRow) => string;
}

/** A page of students against columns. */
export function ReportGrid({
  title,
  subtitle,
  controls,
  empty,
  rows,
  columns,
  captionOf,
}: Props): ReactElement {
  const { gutter } = useLayout();
  const { minColumnWidth, ...sizes } = useGridSizes();
  const names = getGridNames(rows.map(({ student }) => student));

  const renderCells = useCallback(
    (row: SummaryRow, { first, end, cellStyle }: ColumnSpan) =>
      columns.slice(first, end).map((column) => {
        const cell = column.cellOf(row);
        return (
          <ValueCell
            key={column.key}
            style={cellStyle}
            label={`${fullName(row.student)}, ${column.title}, ${cell.text}`}
            onPress={() => openProfile(row.student.id)}
            {...cell}
          />
        );
      }),
    [columns],
  );

  return (
    <PageFrame>
      <PageHeader title={title} subtitle={subtitle} />
      <View style={[styles.controls, { paddingHorizontal: gutter }]}>{controls}</View>
      {columns.length === 0 ? (
        <PageBody>{empty}</PageBody>
      ) : (
        <PinnedGrid
          {...sizes}
          rows={rows}
          keyOf={({ student }) => student.id}
          columnCount={columns.length}
          minColumnWidth={minColumnWidth + 12}
          corner={<Text variant="label" color="secondary" style={styles.corner}>{t`Student`}</Text>}
          renderHeads={({ first, end, width }) =>
            columns
              .slice(first, end)
              .map(({ key, tag, title: name, onPress }) => (
                <HeadCell key={key} tag={tag} title={name} width={width} onPress={onPress} />
              ))
          }
          renderPinned={(row) => (
            <NameCell
              name={names.get(row.student.id) ?? ''}
              label={`${fullName(row.student)}, ${captionOf(row)}`}
              onPress={() => openProfile(row.student.id)}
            >
              {dotted(captionOf(row), leftLabel(row.student))}
            </NameCell>
          )}
          renderCells={renderCells}
        />
      )}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.sm, paddingBottom: space.sm },
  corner: { padding: space.sm },
});
