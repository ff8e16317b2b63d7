// A hidden screen can report sizes and scroll offsets of 0. A virtualised list or grid that stored them
// would render the wrong rows when the screen is shown again.
import type { ScrollViewProps } from 'react-native';

type LayoutHandler = NonNullable<ScrollViewProps['onLayout']>;
type ScrollHandler = NonNullable<ScrollViewProps['onScroll']>;

export function ignoreHiddenLayout(onLayout: LayoutHandler | undefined): LayoutHandler {
  return (event) => event.nativeEvent.layout.width > 0 && onLayout?.(event);
}

export function ignoreHiddenScroll(onScroll: ScrollHandler | undefined): ScrollHandler {
  return (event) => event.nativeEvent.layoutMeasurement.width > 0 && onScroll?.(event);
}
