import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, type Ref, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/hooks/useLayout';
import { space } from '@/theme/tokens';

export type ListRef<T> = FlashListRef<T>;

export interface ListProps<T> extends Pick<FlashListProps<T>, 'overrideProps'> {
  items: readonly T[];
  keyOf: (item: T) => string;
  /** Rows are recycled, so they keep no state. While this function is stable, only changed items re-render. */
  renderItem: (item: T, index: number) => ReactElement;
  /** Scrolls with the rows, above and below them. */
  header?: ReactNode;
  footer?: ReactNode;
  ref?: Ref<ListRef<T>>;
}

const ANCHORING = { disabled: true };

/** A virtualised list between the page's gutters, for a page with `scroll={false}`. */
export function List<T>({ items, keyOf, renderItem, header, footer, ...rest }: ListProps<T>): ReactElement {
  const { gutter } = useLayout();
  const renderListItem = useCallback(
    ({ item, index }: { item: T; index: number }) => renderItem(item, index),
    [renderItem],
  );
  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      renderItem={renderListItem}
      ListHeaderComponent={<View style={header ? styles.end : styles.space}>{header}</View>}
      ListFooterComponent={<View style={styles.end}>{footer}</View>}
      contentContainerStyle={{ paddingHorizontal: gutter }}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={ANCHORING}
      tabIndex={0}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  end: { gap: space.md, paddingVertical: space.md },
  space: { height: space.md },
});
