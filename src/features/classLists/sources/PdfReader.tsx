import { toBase64 } from '@exodus/bytes/base64.js';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import page from '@/generated/pdfPage.json';
import { useServices } from '@/hooks/useServices';
import { collectPages } from '@/lib/tables/pdf/collectPages';
import { damaged } from '@/lib/tables/refusals';
import type { Sheet } from '@/lib/tables/sheet';

export interface PdfJob {
  bytes: Uint8Array;
  onProgress: (fraction: number) => void;
  resolve: (sheets: Sheet[]) => void;
  reject: (error: unknown) => void;
}

const LONGEST_SILENCE_MS = 30_000;

/** Keeps pdf.js loaded, out of sight, and runs one job in it. Unmounting ends the job. */
export default function PdfReader({ job }: { job?: PdfJob }): ReactElement {
  const { HiddenPage } = useServices().devices;
  const [heard, setHeard] = useState(0);
  const reading = useMemo(
    () => job && { file: toBase64(job.bytes), collect: collectPages(job.onProgress) },
    [job],
  );

  useEffect(() => {
    const timer = setTimeout(() => job?.reject(damaged()), LONGEST_SILENCE_MS);
    return () => clearTimeout(timer);
  }, [job, heard]);

  function receive(message: string): void {
    setHeard((count) => count + 1);
    try {
      const sheets = reading?.collect(JSON.parse(message));
      if (sheets) job?.resolve(sheets);
    } catch (error) {
      job?.reject(error);
    }
  }

  return (
    <HiddenPage
      html={page.html}
      message={reading?.file}
      onMessage={receive}
      onFailure={() => job?.reject(damaged())}
    />
  );
}
