import { createContext, memo, type ReactElement, type ReactNode, use, useMemo } from 'react';
import { Animated, type NativeScrollEvent, ScrollView, StyleSheet, View } from 'react-native';
import { useStableCallback } from '@/hooks/useStableCallback';
import { colors } from '@/theme/tokens';
import { layout } from '../layout';

type Slots = Record<'corner' | 'heads' | 'pinnedColumn' | 'cells', ReactNode>;

/** Carries the content past the scroll views, so that a changed cell does not re-render them. */
const SlotContext = createContext({} as Slots);

function Slot({ name }: { name: keyof Slots }): ReactNode {
  return use(SlotContext)[name];
}

interface ScrollerProps {
  pinnedWidth: number;
  /** The size of all the cells together. */
  contentWidth: number;
  contentHeight: number;
  /** These three are not called while the screen is hidden, when sizes and offsets can read 0. */
  onScrollX: (offset: number) => void;
  onScrollY: (offset: number) => void;
  onViewportHeight: (height: number) => void;
}

const GridScroller = memo(function GridScroller(props: ScrollerProps): ReactElement {
  const { pinnedWidth, contentWidth, contentHeight, onScrollX, onScrollY, onViewportHeight } = props;

  // The heads follow the columns on the UI thread, so they stay aligned while JavaScript is busy.
  const { headTransform, onColumnsScroll } = useMemo(() => {
    const x = new Animated.Value(0);
    return {
      headTransform: [{ translateX: Animated.multiply(x, -1) }],
      onColumnsScroll: Animated.event<NativeScrollEvent>([{ nativeEvent: { contentOffset: { x } } }], {
        useNativeDriver: true,
        listener: ({ nativeEvent }) =>
          nativeEvent.layoutMeasurement.width > 0 && onScrollX(nativeEvent.contentOffset.x),
      }),
    };
  }, [onScrollX]);

  return (
    <View style={styles.grid}>
      <View style={styles.head}>
        <View style={[styles.pinned, { width: pinnedWidth }]}>
          <Slot name="corner" />
        </View>
        <View style={styles.headViewport}>
          <Animated.View style={[styles.across, { width: contentWidth, transform: headTransform }]}>
            <Slot name="heads" />
          </Animated.View>
        </View>
      </View>
      <ScrollView
        testID="grid-rows"
        onLayout={({ nativeEvent }) =>
          nativeEvent.layout.height > 0 && onViewportHeight(nativeEvent.layout.height)
        }
        scrollEventThrottle={1}
        onScroll={({ nativeEvent }) =>
          nativeEvent.layoutMeasurement.height > 0 && onScrollY(nativeEvent.contentOffset.y)
        }
        contentContainerStyle={styles.across}
      >
        <View style={[styles.pinned, { width: pinnedWidth, height: contentHeight }]}>
          <Slot name="pinnedColumn" />
        </View>
        <Animated.ScrollView
          testID="grid-columns"
          horizontal
          bounces={false}
          tabIndex={0}
          style={layout.fill}
          contentContainerStyle={{ width: contentWidth, height: contentHeight }}
          scrollEventThrottle={1}
          onScroll={onColumnsScroll}
        >
          <Slot name="cells" />
        </Animated.ScrollView>
      </ScrollView>
    </View>
  );
});

/** A grid's scroll views. The pinned column and the cells share the vertical one, so they cannot slip. */
export function GridFrame({
  slots,
  onScrollX,
  onScrollY,
  ...rest
}: ScrollerProps & { slots: Slots }): ReactElement {
  return (
    <SlotContext value={slots}>
      <GridScroller
        {...rest}
        onScrollX={useStableCallback(onScrollX)}
        onScrollY={useStableCallback(onScrollY)}
      />
    </SlotContext>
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
