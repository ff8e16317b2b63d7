import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, type Tone, tones } from '@/theme/tokens';
import { layout } from './layout';
import { List, type ListProps } from './List';
import { Text } from './Text';

interface Props<T> extends Omit<ListProps<T>, 'renderItem'> {
  /** The tinted head: a title on the left and, if given, one on the right. */
  head: [string, string?];
  renderRow: (item: T, index: number) => ReactNode;
  toneOf?: (item: T, index: number) => Tone | undefined;
}

/** One bordered, virtualised table with a tinted head. */
export function Table<T>({ head, renderRow, toneOf, ...list }: Props<T>): ReactElement {
  function renderItem(item: T, index: number): ReactElement {
    const tone = toneOf?.(item, index);
    return (
      <>
        {index === 0 && (
          <View style={styles.head}>
            <Text variant="label" color="secondary" style={layout.fill}>
              {head[0]}
            </Text>
            <Text variant="label" color="secondary">
              {head[1]}
            </Text>
          </View>
        )}
        <View
          style={[
            styles.row,
            index === list.items.length - 1 && styles.last,
            tone && { backgroundColor: tones[tone].fill },
          ]}
        >
          {renderRow(item, index)}
        </View>
      </>
    );
  }
  return <List {...list} renderItem={renderItem} />;
}

export function RowNumber({ value }: { value: number | string }): ReactElement {
  return (
    <Text variant="tag" color="primary" allowFontScaling={false} style={styles.number}>
      {value}
    </Text>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.wash,
  },
  row: {
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  number: {
    width: 28,
    lineHeight: 28,
    textAlign: 'center',
    borderRadius: 14,
    overflow: 'hidden',
    backgroundColor: colors.wash,
  },
});
