/** Item indexes from `first` up to, but not including, `end`. */
export interface Span {
  first: number;
  end: number;
}

/** A scrolling direction whose items have equal sizes. */
export interface Axis {
  itemCount: number;
  itemSize: number;
  viewportSize: number;
  /** Space before the first item. */
  leadSize: number;
}

export function getVisibleSpan({ itemCount, itemSize, viewportSize, leadSize }: Axis, offset: number): Span {
  // `offset` is out of range during a bounce, and after a rotation or a shorter list.
  const start = Math.min(Math.max(0, offset) - leadSize, itemCount * itemSize - viewportSize);
  return {
    first: Math.max(0, Math.floor(start / itemSize)),
    end: Math.min(itemCount, Math.ceil((start + viewportSize) / itemSize)),
  };
}

export function isInSpan(index: number, { first, end }: Span): boolean {
  return index >= first && index < end;
}

export function mapSpan<T, U>(
  items: readonly T[],
  { first, end }: Span,
  mapItem: (item: T, index: number) => U,
): U[] {
  return items.slice(first, end).map((item, offset) => mapItem(item, first + offset));
}

export function widenSpan({ first, end }: Span, margin: number, itemCount: number): Span {
  return { first: Math.max(0, first - margin), end: Math.min(itemCount, end + margin) };
}
