import { t } from '@lingui/core/macro';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type TextStyle, View } from 'react-native';
import { HeadCell, NameCell, useGridSizes, ValueCell } from '@/components/grid/cells';
import { PinnedGrid } from '@/components/grid/PinnedGrid';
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

interface CellProps {
  row: SummaryRow;
  column: ReportColumn;
  style: TextStyle;
}

const ReportCell = memo(function ReportCell({ row, column, style }: CellProps): ReactElement {
  const cell = column.cellOf(row);
  return (
    <ValueCell
      style={style}
      label={`${fullName(row.student)}, ${column.title}, ${cell.text}`}
      onPress={() => openProfile(row.student.id)}
      {...cell}
    />
  );
});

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
          columns={columns}
          minColumnWidth={minColumnWidth + 12}
          corner={<Text variant="label" color="secondary" style={styles.corner}>{t`Student`}</Text>}
          renderHead={({ key, tag, title: name, onPress }, _columnIndex, width) => (
            <HeadCell key={key} tag={tag} title={name} width={width} onPress={onPress} />
          )}
          renderPinned={(row) => (
            <NameCell
              name={names.get(row.student.id) ?? ''}
              label={`${fullName(row.student)}, ${captionOf(row)}`}
              onPress={() => openProfile(row.student.id)}
            >
              {dotted(captionOf(row), leftLabel(row.student))}
            </NameCell>
          )}
          renderCell={(row, column, style) => (
            <ReportCell key={column.key} row={row} column={column} style={style} />
          )}
        />
      )}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.sm, paddingBottom: space.sm },
  corner: { padding: space.sm },
});
