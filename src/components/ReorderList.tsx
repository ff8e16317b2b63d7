import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { useLayout } from '@/hooks/useLayout';
import { moved } from '@/lib/collections';
import { radius, space, TOUCH } from '@/theme/tokens';
import { IconButton } from './Button';
import { cardStyles } from './Card';
import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

export interface ReorderItem {
  id: string;
  label: string;
}

interface Props {
  items: ReorderItem[];
  onChange: (items: ReorderItem[]) => void;
}

/** Reorders by dragging a handle, or with arrows. Load it with `lazy`: it brings the animation libraries. */
export default function ReorderList({ items, onChange }: Props): ReactElement {
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const { gutter } = useLayout();

  function renderItem({ item: { label }, index }: { item: ReorderItem; index: number }): ReactElement {
    return (
      <View style={[cardStyles.card, styles.row]}>
        <Sortable.Handle>
          <View accessible role="img" aria-label={t`Drag ${label}`} style={styles.handle}>
            <Icon name="menu" />
          </View>
        </Sortable.Handle>
        <Text variant="label" numberOfLines={2} style={layout.fill}>
          {label}
        </Text>
        <IconButton
          icon="arrow-up"
          label={t`Move ${label} up`}
          disabled={index === 0}
          onPress={() => onChange(moved(items, index, index - 1))}
        />
        <IconButton
          icon="arrow-down"
          label={t`Move ${label} down`}
          disabled={index === items.length - 1}
          onPress={() => onChange(moved(items, index, index + 1))}
        />
      </View>
    );
  }

  return (
    <GestureHandlerRootView style={layout.fill}>
      <Animated.ScrollView
        ref={scroller}
        contentContainerStyle={{ paddingHorizontal: gutter, paddingVertical: space.md }}
      >
        <Sortable.Grid
          data={items}
          renderItem={renderItem}
          rowGap={space.xs}
          customHandle
          dragActivationDelay={0}
          overDrag="vertical"
          activeItemScale={1.02}
          scrollableRef={scroller}
          itemEntering={null}
          itemExiting={null}
          onDragEnd={({ data }) => onChange(data)}
        />
      </Animated.ScrollView>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0, borderRadius: radius.control },
  handle: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center' },
});
