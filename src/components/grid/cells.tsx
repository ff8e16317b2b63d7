import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { useLayout } from '@/hooks/useLayout';
import { colors, levelSwatches, space, type Swatch } from '@/theme/tokens';
import { layout } from '../layout';
import { TapText } from '../TapText';
import { Text } from '../Text';
import { Touch } from '../Touch';

export function useGridSizes(): { rowHeight: number; pinnedWidth: number; minColumnWidth: number } {
  const { isWide, textScale } = useLayout();
  return {
    rowHeight: Math.max(46, Math.round(40 * textScale)),
    pinnedWidth: isWide ? 200 : Math.round(80 + 38 * textScale),
    minColumnWidth: Math.round(60 * textScale),
  };
}

interface HeadProps {
  /** A number, code or date above the title. */
  tag: string;
  title: string;
  width: number;
  onPress: () => void;
}

export function HeadCell({ tag, title, width, onPress }: HeadProps): ReactElement {
  return (
    <Touch aria-label={`${title}, ${tag}`} onPress={onPress} style={[styles.head, { width }]}>
      <Text variant="tag" color="primary" numberOfLines={1}>
        {tag}
      </Text>
      <Text variant="fine" color="secondary" numberOfLines={3}>
        {title}
      </Text>
    </Touch>
  );
}

interface NameProps {
  name: string;
  label: string;
  onPress: () => void;
  /** The line under the name. */
  children: ReactNode;
}

export function NameCell({ name, label, onPress, children }: NameProps): ReactElement {
  return (
    <Touch aria-label={label} onPress={onPress} style={[layout.fill, styles.name]}>
      <Text variant="label" numberOfLines={1}>
        {name}
      </Text>
      <Text variant="caption" color="muted" numberOfLines={1}>
        {children}
      </Text>
    </Touch>
  );
}

interface ValueProps {
  text: string;
  label: string;
  /** One of `levelSwatches`. */
  swatch?: Swatch;
  /** The grid's `cellStyle`. */
  style: TextStyle;
  onPress: () => void;
}

const swatchStyles = new Map<Swatch | undefined, TextStyle>(
  levelSwatches.map((swatch) => [
    swatch,
    StyleSheet.create({ cell: { backgroundColor: swatch.fill, color: swatch.text } }).cell,
  ]),
);

export function ValueCell({ text, label, swatch, style, onPress }: ValueProps): ReactElement {
  return (
    <TapText
      text={text}
      label={label}
      onPress={onPress}
      style={[styles.value, style, swatchStyles.get(swatch)]}
    />
  );
}

const styles = StyleSheet.create({
  head: {
    justifyContent: 'flex-start',
    paddingHorizontal: 3,
    paddingVertical: 3,
    borderLeftWidth: 1,
    borderColor: colors.cardBorder,
  },
  name: { paddingLeft: space.sm, paddingRight: 2 },
  value: { borderLeftWidth: 1, borderColor: colors.softBorder, color: colors.muted },
});
