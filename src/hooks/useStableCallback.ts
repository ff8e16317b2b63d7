import { useCallback, useLayoutEffect, useRef } from 'react';

/** A handler that sees the latest render but keeps its identity, so memoised rows stay put. */
export function useStableCallback<A extends unknown[], R>(callback: (...args: A) => R): (...args: A) => R {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...args: A) => latest.current(...args), []);
}
