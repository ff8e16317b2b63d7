import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '@/theme/tokens';

/** `fraction` runs from 0 to 1. */
export function ProgressBar({
  fraction,
  label,
  onDark,
}: {
  fraction: number;
  label: string;
  onDark?: boolean;
}): ReactElement {
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: onDark ? colors.onDarkTile : colors.tint }]}
    >
      <View
        style={[
          styles.track,
          { width: `${percent}%`, backgroundColor: onDark ? colors.teal : colors.primary },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ track: { height: 8, borderRadius: radius.round } });
