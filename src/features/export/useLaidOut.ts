import { useEffect, useState } from 'react';
import type { Document } from '@/lib/documents/document';
import { paginate } from '@/lib/documents/paginate';
import { mapInSteps } from '@/lib/documents/steps';
import type { LaidOut } from './deliver';

interface Layout {
  document?: Document;
  progress: number;
  laidOut?: LaidOut;
  error?: unknown;
}

/** Breaks a document into pages without freezing the screen. An earlier document's pages are never given. */
export function useLaidOut(document: Document | undefined): Layout {
  const [layout, setLayout] = useState<Layout>({ progress: 0 });

  useEffect(() => {
    if (!document) return;
    let isCurrent = true;
    const report = (state: Layout): void => void (isCurrent && setLayout({ ...state, document }));
    mapInSteps(
      document.sheets,
      (sheet) => (isCurrent ? paginate(sheet) : []),
      (progress) => report({ progress }),
    ).then(
      (pages) => report({ progress: 1, laidOut: { document, pages: pages.flat() } }),
      (error: unknown) => report({ progress: 0, error }),
    );
    return () => void (isCurrent = false);
  }, [document]);

  if (layout.document !== document) return { progress: 0 };
  if (layout.error) throw layout.error;
  return layout;
}
