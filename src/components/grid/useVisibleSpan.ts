import { startTransition, useEffect, useState } from 'react';

/** From `first` up to, but not including, `end`. */
export interface Span {
  first: number;
  end: number;
}

interface Axis {
  itemCount: number;
  itemSize: number;
  viewportSize: number;
  /** Space before the first item. */
  leadSize: number;
  /** How many items are rendered beyond each edge of the viewport. */
  overscan: number;
}

const OVERSCAN_STEP = 2;
const OVERSCAN_DELAY_MS = 80;

/** Returns which equal-sized items of a scrolling axis to render, and the handler for its scroll offset. */
export function useVisibleSpan({
  itemCount,
  itemSize,
  viewportSize,
  leadSize,
  overscan,
}: Axis): [Span, (offset: number) => void] {
  const [scrolledItemCount, setScrolledItemCount] = useState(0);

  // The first frame has no overscan. It grows in small transitions, so that no tap waits for it.
  const [currentOverscan, setCurrentOverscan] = useState(0);
  useEffect(() => {
    if (currentOverscan >= overscan) return;
    const growOverscan = (): void => setCurrentOverscan(Math.min(overscan, currentOverscan + OVERSCAN_STEP));
    const timer = setTimeout(() => startTransition(growOverscan), OVERSCAN_DELAY_MS);
    return () => clearTimeout(timer);
  }, [currentOverscan, overscan]);

  // After a rotation or a shorter list, the stored offset can be past the end until the next scroll event.
  const viewportStart = Math.min(
    scrolledItemCount - leadSize / itemSize,
    itemCount - viewportSize / itemSize,
  );
  return [
    {
      first: Math.max(0, Math.floor(viewportStart) - currentOverscan),
      end: Math.min(itemCount, Math.ceil(viewportStart + viewportSize / itemSize) + currentOverscan),
    },
    (offset) => setScrolledItemCount(Math.max(0, Math.round(offset / itemSize))),
  ];
}
