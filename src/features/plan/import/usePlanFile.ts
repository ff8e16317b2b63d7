import { t } from '@lingui/core/macro';
import { useEffect, useRef, useState } from 'react';
import { LIMITS } from '@/config/limits';
import type { Calendar } from '@/features/schoolYear/calendar';
import { useServices } from '@/hooks/useServices';
import { useStableCallback } from '@/hooks/useStableCallback';
import { describeError } from '@/lib/errors';
import { waitForPaint } from '@/lib/waitForPaint';
import type { PlanDraft } from './draft';

export type FileState =
  | { step: 'waiting'; error?: string }
  | { step: 'reading'; name: string; fraction: number }
  | { step: 'read'; name: string; drafts: PlanDraft[] };

interface PlanFile {
  state: FileState;
  pick: () => Promise<void>;
  cancel: () => void;
}

/** Picks a file and reads its plans, letting the screen draw between the steps. */
export function usePlanFile(calendar: Calendar): PlanFile {
  const { devices } = useServices();
  const [state, setState] = useState<FileState>({ step: 'waiting' });
  const attempts = useRef(0);
  useEffect(() => () => void (attempts.current += 1), []);

  const pick = useStableCallback(async () => {
    const attempt = ++attempts.current;
    const isCurrentAttempt = (): boolean => attempt === attempts.current;
    try {
      const file = await devices.pickFile(LIMITS.fileBytes);
      if (!file) return;
      const reportProgress = async (fraction: number): Promise<void> => {
        if (!isCurrentAttempt()) throw new Error('Cancelled');
        setState({ step: 'reading', name: file.name, fraction });
        await waitForPaint();
      };

      await reportProgress(0.1);
      const [{ readTables }, { readPlans }] = await Promise.all([
        import('@/lib/tables/readTables'),
        import('../reading/readPlans'),
      ]);
      await reportProgress(0.25);
      const drafts = await readPlans(await readTables(file.bytes), calendar, (done) =>
        reportProgress(0.7 + 0.3 * done),
      );
      if (isCurrentAttempt()) setState({ step: 'read', name: file.name, drafts });
    } catch (error) {
      if (isCurrentAttempt())
        setState({ step: 'waiting', error: describeError(error, t`Couldn't read this file`) });
    }
  });

  function cancel(): void {
    attempts.current += 1;
    setState({ step: 'waiting' });
  }

  return { state, pick, cancel };
}
