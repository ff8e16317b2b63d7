import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/hooks/useLayout';
import { useStableCallback } from '@/hooks/useStableCallback';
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

interface TabButtonProps extends Tab<string> {
  isSelected: boolean;
  isWide: boolean;
  hasFixedTextSize: boolean;
  onSelect: (value: string) => void;
}

const TabButton = memo(function TabButton({
  value,
  label,
  icon,
  isSelected,
  isWide,
  hasFixedTextSize,
  onSelect,
}: TabButtonProps): ReactElement {
  const color = isSelected ? 'primary' : 'muted';
  return (
    <Touch
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onSelect(value)}
      style={[styles.tab, isWide && styles.wideTab, isSelected && styles.selected]}
    >
      <Icon name={icon} size={16} color={colors[color]} />
      <Text
        variant="tag"
        color={color}
        numberOfLines={1}
        allowFontScaling={!hasFixedTextSize}
        style={hasFixedTextSize && styles.fixedSize}
      >
        {label}
      </Text>
    </Touch>
  );
});

export function UnderlineTabs<V extends string>({ tabs, value, onChange }: Props<V>): ReactElement {
  const { width, isWide, textScale } = useLayout();
  const selectTab = useStableCallback((selected: string) => onChange(selected as V));
  // Every tab stays in view, so labels grow with the text size only where there is room.
  const hasFixedTextSize = width / tabs.length < 62 * textScale;
  return (
    <View role="tablist" style={styles.bar}>
      {tabs.map((tab) => (
        <TabButton
          key={tab.value}
          {...tab}
          isSelected={tab.value === value}
          isWide={isWide}
          hasFixedTextSize={hasFixedTextSize}
          onSelect={selectTab}
        />
      ))}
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
  fixedSize: { fontSize: 11 },
});
