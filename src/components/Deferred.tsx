import { type ReactNode, startTransition, useEffect, useState } from 'react';
import { waitForPaint } from '@/lib/waitForPaint';

/** Mounts `children` after the first frame is painted. For content that usually starts below the viewport. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => {
    void waitForPaint().then(() => startTransition(() => setIsMounted(true)));
  }, []);
  return isMounted && children;
}
