import { startTransition, useEffect, useMemo, useRef, useState } from 'react';
import { type Axis, getVisibleSpan, type Span, widenSpan } from './spans';

interface RenderWindow {
  /** Lags during a scroll, and is exact after it. */
  visible: Span;
  rendered: Span;
  onScroll: (offset: number) => void;
}

const OVERSCAN_STEP = 6;
/** A scroll moves the window by this many items at a time, few enough to mount within two frames. */
const SCROLL_STEP = 3;
const IDLE_DELAY_MS = 100;

function useStableSpan({ first, end }: Span): Span {
  return useMemo(() => ({ first, end }), [first, end]);
}

/**
 * Chooses the items of `axis` to render: the visible ones and up to `maxOverscan` on each side. Only
 * visible items render synchronously. The others render in batches, as transitions that a tap interrupts.
 */
export function useRenderWindow(axis: Axis, maxOverscan: number): RenderWindow {
  const { itemCount, itemSize } = axis;
  const [windowOffset, setWindowOffset] = useState(0);
  const [overscan, setOverscan] = useState(0);
  const requestedOffset = useRef(0);
  const idleTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  // The overscan grows while the window is not moving.
  useEffect(() => {
    if (overscan >= maxOverscan) return;
    const growOverscan = (): void => setOverscan(Math.min(maxOverscan, overscan + OVERSCAN_STEP));
    const timer = setTimeout(() => startTransition(growOverscan), IDLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [overscan, maxOverscan, windowOffset]);

  useEffect(() => () => clearTimeout(idleTimer.current), []);

  function handleScroll(offset: number): void {
    const stepSize = Math.min(SCROLL_STEP, overscan / 2) * itemSize;
    const moveWindow = (): void => {
      requestedOffset.current = offset;
      setWindowOffset(offset);
    };

    clearTimeout(idleTimer.current);
    if (Math.abs(offset - windowOffset) >= (overscan - 1) * itemSize) {
      // The viewport has reached the window's last item. A small window fills it soonest.
      moveWindow();
      setOverscan(Math.min(maxOverscan, OVERSCAN_STEP));
    } else if (Math.abs(offset - requestedOffset.current) >= stepSize) {
      startTransition(moveWindow);
    } else {
      idleTimer.current = setTimeout(() => startTransition(moveWindow), IDLE_DELAY_MS);
    }
  }

  const visible = useStableSpan(getVisibleSpan(axis, windowOffset));
  const rendered = useStableSpan(widenSpan(visible, overscan, itemCount));
  return { visible, rendered, onScroll: handleScroll };
}
