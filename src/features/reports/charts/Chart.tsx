import { lazy, type ReactElement, Suspense } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/hooks/useLayout';
import { formatPercent } from '@/lib/numbers';
import { space } from '@/theme/tokens';
import type { DrawingProps } from './drawings';

const Drawing = lazy(() => import('./drawings'));

/** A chart of percentages that fills a card. A screen reader gets its figures. */
export function Chart({ shape, points }: Omit<DrawingProps, 'width'>): ReactElement {
  const width = useLayout().contentWidth - 2 * space.md;
  const spoken = points
    .filter(({ percent }) => percent !== null)
    .map(({ label, percent }) => `${label}: ${formatPercent(percent)}`);
  return (
    <View accessible role="img" aria-label={spoken.join(', ')} style={styles.chart}>
      <Suspense>
        <Drawing key={spoken.join()} shape={shape} points={points} width={width} />
      </Suspense>
    </View>
  );
}

const styles = StyleSheet.create({ chart: { minHeight: 190, overflow: 'hidden' } });
