import { memo, type ReactElement, type ReactNode, useMemo } from 'react';
import { Animated, type NativeScrollEvent, ScrollView, StyleSheet, View } from 'react-native';
import { useStableCallback } from '@/hooks/useStableCallback';
import { colors } from '@/theme/tokens';
import { layout } from '../layout';
import { ignoreHiddenLayout, ignoreHiddenScroll } from '../visibleEvents';

interface HeadsProps {
  scrollX: Animated.Value;
  contentWidth: number;
  children: ReactNode;
}

/** The heads follow the columns on the UI thread, so they stay aligned while JavaScript is busy. */
const ScrolledHeads = memo(function ScrolledHeads({
  scrollX,
  contentWidth,
  children,
}: HeadsProps): ReactElement {
  const transform = useMemo(() => [{ translateX: Animated.multiply(scrollX, -1) }], [scrollX]);
  return (
    <View style={styles.headViewport}>
      <Animated.View style={[styles.across, { width: contentWidth, transform }]}>{children}</Animated.View>
    </View>
  );
});

interface Props extends Record<'corner' | 'heads' | 'pinnedColumn' | 'cells', ReactNode> {
  pinnedWidth: number;
  /** The size of all the cells together. */
  contentWidth: number;
  contentHeight: number;
  onScrollX: (offset: number) => void;
  onScrollY: (offset: number) => void;
  onViewportHeight: (height: number) => void;
}

/** A grid's scroll views. The pinned column and the cells share the vertical one, so they cannot slip. */
export function GridFrame(props: Props): ReactElement {
  const { corner, heads, pinnedColumn, cells, pinnedWidth, contentWidth, contentHeight } = props;
  const { onScrollY, onViewportHeight } = props;
  const onScrollX = useStableCallback(props.onScrollX);

  const { scrollX, onColumnsScroll } = useMemo(() => {
    const x = new Animated.Value(0);
    return {
      scrollX: x,
      onColumnsScroll: Animated.event<NativeScrollEvent>([{ nativeEvent: { contentOffset: { x } } }], {
        useNativeDriver: true,
        listener: ignoreHiddenScroll(({ nativeEvent }) => onScrollX(nativeEvent.contentOffset.x)),
      }),
    };
  }, [onScrollX]);
  // A new object or array prop, children included, makes Animated reattach its native scroll event.
  const contentSize = useMemo(
    () => ({ width: contentWidth, height: contentHeight }),
    [contentWidth, contentHeight],
  );

  return (
    <View style={styles.grid}>
      <View style={styles.head}>
        <View style={[styles.pinned, { width: pinnedWidth }]}>{corner}</View>
        <ScrolledHeads scrollX={scrollX} contentWidth={contentWidth}>
          {heads}
        </ScrolledHeads>
      </View>
      <ScrollView
        testID="grid-rows"
        onLayout={ignoreHiddenLayout(({ nativeEvent }) => onViewportHeight(nativeEvent.layout.height))}
        scrollEventThrottle={1}
        onScroll={ignoreHiddenScroll(({ nativeEvent }) => onScrollY(nativeEvent.contentOffset.y))}
        contentContainerStyle={styles.across}
      >
        <View style={[styles.pinned, { width: pinnedWidth, height: contentHeight }]}>{pinnedColumn}</View>
        <Animated.ScrollView
          testID="grid-columns"
          horizontal
          bounces={false}
          tabIndex={0}
          style={layout.fill}
          contentContainerStyle={contentSize}
          scrollEventThrottle={1}
          onScroll={onColumnsScroll}
        >
          <>{cells}</>
        </Animated.ScrollView>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, backgroundColor: colors.card },
  head: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.wash,
  },
  headViewport: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
  across: { flexDirection: 'row' },
  pinned: { borderRightWidth: 1, borderColor: colors.fieldBorder },
});
