// FlatList's scroll view and cell, without the events of a hidden screen.
import type { ReactElement } from 'react';
import { type CellRendererProps, ScrollView, type ScrollViewProps, View } from 'react-native';
import { ignoreHiddenLayout, ignoreHiddenScroll } from './visibleEvents';

export function renderListScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <ScrollView {...props} onScroll={ignoreHiddenScroll(props.onScroll)} />;
}

export function ListCell({
  style,
  onFocusCapture,
  onLayout,
  children,
}: CellRendererProps<string>): ReactElement {
  // View accepts onFocusCapture, which keeps a focused row mounted, but its types omit the prop.
  const viewProps = { style, onFocusCapture, children };
  return <View {...viewProps} onLayout={ignoreHiddenLayout(onLayout)} />;
}
