import { type ReactElement, type ReactNode, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, type Tone, tones } from '@/theme/tokens';
import { layout } from './layout';
import { List, type ListProps } from './List';
import { Text } from './Text';

interface Props<T> extends Omit<ListProps<T>, 'renderItem' | 'initialItemCount'> {
  initialItemCount?: number;
  /** The tinted head: a title on the left and, if given, one on the right. */
  head: [string, string?];
  renderRow: (item: T, index: number) => ReactNode;
  toneOf?: (item: T, index: number) => Tone | undefined;
}

/** The one-line rows that fit on a phone below a short header. */
const ROWS_PER_SCREEN = 13;

/** One bordered, virtualised table with a tinted head. */
export function Table<T>({ head, renderRow, toneOf, ...list }: Props<T>): ReactElement {
  const [leftTitle, rightTitle] = head;
  const lastIndex = list.items.length - 1;
  const renderItem = useCallback(
    (item: T, index: number): ReactElement => {
      const tone = toneOf?.(item, index);
      return (
        <>
          {index === 0 && (
            <View style={styles.head}>
              <Text variant="label" color="secondary" style={layout.fill}>
                {leftTitle}
              </Text>
              <Text variant="label" color="secondary">
                {rightTitle}
              </Text>
            </View>
          )}
          <View
            style={[
              styles.row,
              index === lastIndex && styles.last,
              tone && { backgroundColor: tones[tone].fill },
            ]}
          >
            {renderRow(item, index)}
          </View>
        </>
      );
    },
    [leftTitle, rightTitle, lastIndex, renderRow, toneOf],
  );
  return <List initialItemCount={ROWS_PER_SCREEN} {...list} renderItem={renderItem} />;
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
