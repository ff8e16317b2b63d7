import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColumnCount } from '@/hooks/useLayout';

/** Lays its children out in as many equal columns of at least `minWidth` as fit, up to `most`. */
export function Columns({
  minWidth,
  most = 3,
  children,
}: {
  minWidth: number;
  most?: number;
  children: ReactNode;
}): ReactElement {
  const count = Math.min(most, useColumnCount(minWidth));
  return (
    <View style={styles.columns}>
      {Children.map(
        children,
        (child) =>
          child && (
            <View style={[styles.cell, { width: `${Math.floor(10_000 / count) / 100}%` }]}>{child}</View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', margin: -5 },
  cell: { padding: 5 },
});
