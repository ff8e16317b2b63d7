import { startTransition, useEffect, useState } from 'react';

/** From `first` up to, but not including, `end`. */
export interface Span {
  first: number;
  end: number;
}

interface Axis {
  count: number;
  size: number;
  viewport: number;
  /** Space before the first item. */
  lead: number;
  /** Items kept ready on each side. */
  spare: number;
}

/** Which equal-sized items of a scrolling axis to draw, and the handler for its scroll offset. */
export function useVisibleSpan({
  count,
  size,
  viewport,
  lead,
  spare,
}: Axis): [Span, (offset: number) => void] {
  const [passed, setPassed] = useState(0);
  // The first frame draws only what is seen. Spare items follow in small steps, so no tap waits for them.
  const [ready, setReady] = useState(0);
  useEffect(() => {
    if (ready >= spare) return;
    const timer = setTimeout(() => startTransition(() => setReady(ready + 2)), 80);
    return () => clearTimeout(timer);
  }, [ready, spare]);

  const seen = Math.ceil(viewport / size) + 1;
  const end = Math.min(count, Math.ceil(passed + 1 + (viewport - lead) / size));
  return [
    { first: Math.max(0, end - seen - 1 - ready), end: Math.min(count, end + ready) },
    (offset) => setPassed(Math.max(0, Math.floor(offset / size))),
  ];
}
