import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { List } from '@/components/List';
import { useColumnCount } from '@/hooks/useLayout';
import { idsOf, range } from '@/lib/collections';
import type { Day } from '@/lib/dates';
import { space } from '@/theme/tokens';
import { ClassCard } from './ClassCard';
import type { Home } from './home';
import { BAR_CLEARANCE } from './HomeBar';
import { usePrefetchClasses } from './usePrefetchClasses';

const MIN_CARD_WIDTH = 320;
const CARDS_PER_SCREEN = 3;

interface Props {
  home: Home;
  today: Day;
  header: ReactNode;
}

/** The class cards, in as many columns as fit. */
export function ClassList({ home: { classes, lessons, dueTasks }, today, header }: Props): ReactElement {
  const columnCount = useColumnCount(MIN_CARD_WIDTH);
  const lines = useMemo(
    () =>
      classes.flatMap((_, index) =>
        index % columnCount === 0 ? [classes.slice(index, index + columnCount)] : [],
      ),
    [classes, columnCount],
  );

  const [visibleIndexes, setVisibleIndexes] = useState<number[]>([]);
  const visibleClassIds = useMemo(
    () => idsOf(visibleIndexes.flatMap((index) => lines[index] ?? [])),
    [visibleIndexes, lines],
  );
  usePrefetchClasses(visibleClassIds, lessons, today);

  const headerCardCount = [lessons, dueTasks].filter(({ length }) => length > 0).length;

  return (
    <List
      items={lines}
      keyOf={(line) => idsOf(line).join()}
      initialItemCount={CARDS_PER_SCREEN - headerCardCount}
      onVisibleIndexes={setVisibleIndexes}
      renderItem={(line) => (
        <View style={styles.line}>
          {range(0, columnCount - 1).map((column) =>
            line[column] ? (
              <ClassCard key={column} schoolClass={line[column]} />
            ) : (
              <View key={column} style={styles.gap} />
            ),
          )}
        </View>
      )}
      header={header}
      footer={<View style={styles.clearance} />}
    />
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.md, paddingBottom: space.md },
  gap: { flex: 1, padding: space.md + 1 },
  clearance: { height: BAR_CLEARANCE - 2 * space.md },
});
