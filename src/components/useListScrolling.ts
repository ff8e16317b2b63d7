import { type Ref, type RefObject, useEffect, useImperativeHandle, useRef } from 'react';
import type { FlatList, FlatListProps } from 'react-native';
import { useStableCallback } from '@/hooks/useStableCallback';

interface ScrollTarget {
  index: number;
  /** Where the item ends up in the viewport, from 0 at the top to 1 at the bottom. */
  viewPosition?: number;
  animated?: boolean;
}

export interface ListRef {
  /** Ignores an index that the list does not have. */
  scrollToIndex: (target: ScrollTarget) => void;
  scrollToTop: () => void;
}

interface ScrollingProps extends Pick<FlatListProps<string>, 'onScrollToIndexFailed' | 'onScrollBeginDrag'> {
  ref: RefObject<FlatList<string> | null>;
}

const RETRY_DELAY_MS = 50;

/**
 * Implements `ref` and returns the props for its FlatList. FlatList cannot scroll to an item that it has
 * not measured, so this scrolls to the last measured item, which renders further ones, and retries.
 */
export function useListScrolling(ref: Ref<ListRef> | undefined, itemCount: number): ScrollingProps {
  const list = useRef<FlatList<string>>(null);
  const latestTarget = useRef<ScrollTarget>({ index: 0 });
  const retryTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const cancelRetry = useStableCallback(() => clearTimeout(retryTimer.current));
  useEffect(() => cancelRetry, [cancelRetry]);

  const scrollToIndex = useStableCallback((target: ScrollTarget) => {
    cancelRetry();
    latestTarget.current = target;
    if (target.index >= 0 && target.index < itemCount)
      list.current?.scrollToIndex({ animated: false, ...target });
  });

  useImperativeHandle(ref, () => ({
    scrollToIndex,
    scrollToTop: () => {
      cancelRetry();
      list.current?.scrollToOffset({ offset: 0, animated: false });
    },
  }));

  return {
    ref: list,
    onScrollBeginDrag: cancelRetry,
    onScrollToIndexFailed: ({ highestMeasuredFrameIndex }) => {
      list.current?.scrollToIndex({ index: highestMeasuredFrameIndex, animated: false });
      retryTimer.current = setTimeout(() => scrollToIndex(latestTarget.current), RETRY_DELAY_MS);
    },
  };
}
