import { t } from '@lingui/core/macro';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Loadable } from '@/hooks/useRead';
import { describeError } from '@/lib/errors';
import { colors, radius, space } from '@/theme/tokens';
import { Button } from './Button';
import { cardStyles } from './Card';
import { Notice } from './Notice';
import { Page, PageBody } from './Page';

export function Skeleton(): ReactElement {
  return (
    <View role="progressbar" aria-label={t`Loading`} style={[cardStyles.card, styles.skeleton]}>
      {(['55%', '100%', '80%'] as const).map((width) => (
        <View key={width} style={[styles.bar, { width }]} />
      ))}
    </View>
  );
}

interface Props<T> {
  query: Loadable<T>;
  /** What the content stands for, so that its skeleton and error are laid out alike. */
  as?: 'page' | 'body' | 'part';
  children: (data: T) => ReactNode;
}

/** Shows a skeleton while loading and a red card on failure, and otherwise its children. */
export function Loaded<T>({ query, as = 'part', children }: Props<T>): ReactNode {
  if (!query.error && query.data !== undefined) return children(query.data);

  const state = query.error ? (
    <Notice
      tone="danger"
      message={describeError(query.error, t`Couldn't load this. Your records are unchanged.`)}
    >
      <Button label={t`Try again`} icon="refresh-cw" onPress={() => query.refetch()} grow />
    </Notice>
  ) : (
    <Skeleton />
  );
  if (as === 'page') return <Page title="">{state}</Page>;
  return as === 'body' ? <PageBody>{state}</PageBody> : state;
}

const styles = StyleSheet.create({
  skeleton: { gap: space.md, paddingVertical: space.lg },
  bar: { height: 10, borderRadius: radius.round, backgroundColor: colors.tint },
});
