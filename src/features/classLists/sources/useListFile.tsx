import { t } from '@lingui/core/macro';
import { lazy, type ReactNode, Suspense, useRef, useState } from 'react';
import { LIMITS } from '@/config/limits';
import { useServices } from '@/hooks/useServices';
import { describeError } from '@/lib/errors';
import type { Sheet } from '@/lib/tables/sheet';
import { waitForPaint } from '@/lib/waitForPaint';
import { readListFile } from '../reading/readList';
import type { FoundClass } from '../reading/types';
import type { PdfJob } from './PdfReader';

const PdfReader = lazy(() => import('./PdfReader'));

export type FileSource = 'spreadsheet' | 'word' | 'pdf';

interface State {
  progress?: { fileName: string; fraction: number };
  error?: string;
  /** Present while pdf.js is loaded. */
  pdf?: { key: number; job?: PdfJob };
}

interface ListFile extends Omit<State, 'pdf'> {
  /** `likely` only says which reader to load while the picker is open: the content decides. */
  pick: (likely: FileSource) => Promise<void>;
  cancel: () => void;
  /** To be rendered somewhere on the screen. It shows nothing. */
  pdfReader: ReactNode;
}

/** Evaluates the largest modules (Zod, SheetJS) while the picker is open. */
async function preloadModules(source: FileSource): Promise<void> {
  await waitForPaint();
  await import('@/features/students/studentSchema');
  if (source === 'spreadsheet') await Promise.all([import('xlsx'), import('@/lib/tables/oldOffice')]);
}

export function useListFile(onRead: (classes: FoundClass[]) => void): ListFile {
  const { devices } = useServices();
  const [{ pdf, ...state }, setState] = useState<State>({});
  const latest = useRef(0);

  async function pick(likely: FileSource): Promise<void> {
    const key = latest.current;
    const update = (change: State): void =>
      setState((now) => (key === latest.current ? { ...now, ...change } : now));
    setState({ pdf: likely === 'pdf' ? { key } : undefined });
    try {
      const [file] = await Promise.all([devices.pickFile(LIMITS.fileBytes), preloadModules(likely)]);
      if (!file) return setState({});
      const classes = await readListFile(file, {
        onProgress: (fraction) => {
          update({ progress: { fileName: file.name, fraction } });
          return waitForPaint();
        },
        readPdf: (bytes, onProgress) =>
          new Promise<Sheet[]>((resolve, reject) =>
            update({ pdf: { key, job: { bytes, onProgress, resolve, reject } } }),
          ),
      });
      if (key === latest.current) onRead(classes);
    } catch (error) {
      update({
        progress: undefined,
        pdf: undefined,
        error: describeError(error, t`Couldn't read this file`),
      });
    }
  }

  function cancel(): void {
    latest.current += 1;
    setState({});
  }

  const pdfReader = pdf && (
    <Suspense>
      <PdfReader key={pdf.key} job={pdf.job} />
    </Suspense>
  );
  return { ...state, pick, cancel, pdfReader };
}
