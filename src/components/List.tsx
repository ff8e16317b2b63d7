import {
  createContext,
  memo,
  type ReactElement,
  type ReactNode,
  type Ref,
  use,
  useMemo,
  useState,
} from 'react';
import { FlatList, type ListRenderItemInfo, StyleSheet, View, type ViewToken } from 'react-native';
import { useLayout } from '@/hooks/useLayout';
import { useStableCallback } from '@/hooks/useStableCallback';
import { space } from '@/theme/tokens';
import { ListCell, renderListScrollView } from './listViews';
import { type ListRef, useListScrolling } from './useListScrolling';

interface ListContent {
  items: readonly unknown[];
  renderItem: (item: never, index: number) => ReactElement;
  header: ReactNode;
  footer: ReactNode;
}

/** Carries the content past FlatList, which therefore re-renders only when the keys change. */
const ContentContext = createContext({} as ListContent);

function ListItem({ index }: { index: number }): ReactElement {
  const { items, renderItem } = use(ContentContext);
  const item = items[index] as never;
  return useMemo(() => renderItem(item, index), [renderItem, item, index]);
}

function ListHeader(): ReactElement {
  const { header } = use(ContentContext);
  return <View style={header ? styles.end : styles.space}>{header}</View>;
}

function ListFooter(): ReactNode {
  return use(ContentContext).footer;
}

const extractKey = (key: string): string => key;
const renderListItem = ({ index }: ListRenderItemInfo<string>): ReactElement => <ListItem index={index} />;

interface ScrollerProps {
  keys: string[];
  /** How many items the first frame renders: as many as fit below the header on a phone. */
  initialItemCount: number;
  /** Called when items enter or leave the viewport. */
  onVisibleIndexes?: (indexes: number[]) => void;
  ref?: Ref<ListRef>;
}

const ListScroller = memo(function ListScroller({
  keys,
  initialItemCount,
  onVisibleIndexes,
  ref,
}: ScrollerProps): ReactElement {
  const { gutter } = useLayout();
  const reportVisibleItems = useStableCallback(({ viewableItems }: { viewableItems: ViewToken[] }) =>
    onVisibleIndexes?.(viewableItems.flatMap(({ index }) => index ?? [])),
  );
  return (
    <FlatList
      {...useListScrolling(ref, keys.length)}
      data={keys}
      keyExtractor={extractKey}
      renderItem={renderListItem}
      renderScrollComponent={renderListScrollView}
      CellRendererComponent={ListCell}
      ListHeaderComponent={ListHeader}
      ListFooterComponent={ListFooter}
      ListFooterComponentStyle={styles.end}
      contentContainerStyle={{ paddingHorizontal: gutter }}
      initialNumToRender={initialItemCount}
      maxToRenderPerBatch={initialItemCount}
      windowSize={5}
      onViewableItemsChanged={onVisibleIndexes && reportVisibleItems}
      // On Android, clipping detaches a focused field when the keyboard shrinks the list.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
    />
  );
});

export interface ListProps<T> extends Omit<ScrollerProps, 'keys'> {
  items: readonly T[];
  keyOf: (item: T) => string;
  /** A row loses its state far from the viewport. While this function is stable, only changed items re-render. */
  renderItem: (item: T, index: number) => ReactElement;
  /** Scrolls with the rows, above and below them. */
  header?: ReactNode;
  footer?: ReactNode;
}

/** Returns the previous array for as long as `keys` has the same elements. */
function useStableKeys(keys: string[]): string[] {
  const [previousKeys, setPreviousKeys] = useState(keys);
  if (keys.length === previousKeys.length && keys.every((key, index) => key === previousKeys[index]))
    return previousKeys;
  setPreviousKeys(keys);
  return keys;
}

/** A virtualised list between the page's gutters, for a page with `scroll={false}`. */
export function List<T>({ items, keyOf, renderItem, header, footer, ...rest }: ListProps<T>): ReactElement {
  return (
    <ContentContext value={{ items, renderItem, header, footer }}>
      <ListScroller keys={useStableKeys(items.map(keyOf))} {...rest} />
    </ContentContext>
  );
}

const styles = StyleSheet.create({
  end: { gap: space.md, paddingVertical: space.md },
  space: { height: space.md },
});
