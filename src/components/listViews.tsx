// A hidden screen can report a size and scroll offset of 0. FlatList would store those values and then
// render the wrong rows when the screen is shown again, so these views drop such events.
import type { ReactElement } from 'react';
import { type CellRendererProps, ScrollView, type ScrollViewProps, View } from 'react-native';

export function renderListScrollView({ onScroll, ...props }: ScrollViewProps): ReactElement<ScrollViewProps> {
  return (
    <ScrollView
      {...props}
      onScroll={(event) => event.nativeEvent.layoutMeasurement.height > 0 && onScroll?.(event)}
    />
  );
}

export function ListCell({
  style,
  onFocusCapture,
  onLayout,
  children,
}: CellRendererProps<string>): ReactElement {
  // View accepts onFocusCapture, which keeps a focused row mounted, but its types omit the prop.
  const viewProps = { style, onFocusCapture, children };
  return (
    <View {...viewProps} onLayout={(event) => event.nativeEvent.layout.width > 0 && onLayout?.(event)} />
  );
}
