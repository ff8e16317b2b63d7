import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, type Tone } from '@/theme/tokens';
import { cardStyles } from './Card';
import { type IconName, IconTile } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

export interface Figure {
  label: string;
  value: string | number;
}

const FigureTile = memo(function FigureTile({
  label,
  value,
  onDark,
}: Figure & { onDark?: boolean }): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[styles.tile, onDark ? styles.darkTile : styles.lightTile]}
    >
      <Text variant="caption" color={onDark ? 'onDarkMuted' : 'muted'}>
        {label}
      </Text>
      <Text variant={onDark ? 'section' : 'strong'} color={onDark ? 'onDark' : 'text'}>
        {value}
      </Text>
    </View>
  );
});

export function FigureTiles({ figures, onDark }: { figures: Figure[]; onDark?: boolean }): ReactElement {
  return (
    <View style={styles.tiles}>
      {figures.map((figure) => (
        <FigureTile key={figure.label} {...figure} onDark={onDark} />
      ))}
    </View>
  );
}

/** The navy panel of live counts. */
export function SummaryPanel({
  title,
  figures,
  children,
}: {
  title?: string;
  figures: Figure[];
  children?: ReactNode;
}): ReactElement {
  return (
    <View style={styles.panel}>
      {!!title && (
        <Text variant="label" color="onDarkMuted">
          {title}
        </Text>
      )}
      <FigureTiles figures={figures} onDark />
      {children}
    </View>
  );
}

interface CardProps extends Figure {
  icon: IconName;
  tone?: Tone;
  detail?: string;
}

export function FigureCard({ icon, tone, label, value, detail }: CardProps): ReactElement {
  const spoken = [`${label}: ${value}`, detail].filter(Boolean).join(', ');
  return (
    <View accessible role="group" aria-label={spoken} style={[cardStyles.card, styles.card]}>
      <View style={layout.row}>
        <IconTile name={icon} tone={tone} />
        <Text variant={String(value).length > 6 ? 'label' : 'section'} style={layout.fill}>
          {value}
        </Text>
      </View>
      <View>
        <Text variant="label" color="secondary">
          {label}
        </Text>
        {!!detail && (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.sm, padding: space.md, borderRadius: radius.card, backgroundColor: colors.navy },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexGrow: 1,
    minWidth: '17%',
    paddingHorizontal: space.sm,
    paddingVertical: 6,
    borderRadius: radius.small,
  },
  darkTile: { backgroundColor: colors.onDarkTile },
  lightTile: { borderWidth: 1, borderColor: colors.softBorder, backgroundColor: colors.page },
  card: { flexGrow: 1, gap: 6 },
});
