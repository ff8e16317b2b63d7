import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/hooks/useLayout';
import { colors, space } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

export interface Tab<V> {
  value: V;
  label: string;
  icon: IconName;
}

interface Props<V> {
  tabs: Tab<V>[];
  value: V;
  onChange: (value: V) => void;
}

export function UnderlineTabs<V extends string>({ tabs, value, onChange }: Props<V>): ReactElement {
  const { width, isWide, textScale } = useLayout();
  // Every tab stays in view, so labels grow with the text size only where there is room.
  const isCramped = width / tabs.length < 62 * textScale;
  return (
    <View role="tablist" style={styles.bar}>
      {tabs.map((tab) => {
        const selected = tab.value === value;
        const color = selected ? 'primary' : 'muted';
        return (
          <Touch
            key={tab.value}
            role="tab"
            aria-label={tab.label}
            aria-selected={selected}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, isWide && styles.wideTab, selected && styles.selected]}
          >
            <Icon name={tab.icon} size={16} color={colors[color]} />
            <Text
              variant="tag"
              color={color}
              numberOfLines={1}
              allowFontScaling={!isCramped}
              style={isCramped && styles.cramped}
            >
              {tab.label}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderBottomWidth: 1,
    borderColor: colors.softBorder,
  },
  tab: {
    flexGrow: 1,
    maxWidth: 220,
    alignItems: 'center',
    gap: 2,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  wideTab: { flexDirection: 'row', gap: 6, paddingHorizontal: space.xs },
  selected: { borderColor: colors.primary },
  cramped: { fontSize: 11 },
});
