import { t } from '@lingui/core/macro';
import { type ReactElement, useSyncExternalStore } from 'react';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/dialogs/Dialog';
import { openDialog } from '@/components/dialogs/openDialog';
import { ProgressBar } from '@/components/ProgressBar';
import { createStore, type Store } from '@/lib/store';
import type { Progress } from '../progress';

function LiveBar({ fraction, label }: { fraction: Store<number>; label: string }): ReactElement {
  return <ProgressBar fraction={useSyncExternalStore(fraction.subscribe, fraction.get)} label={label} />;
}

/** Holds the screen with a progress bar while `work` runs. */
export async function withProgress<T>(
  title: string,
  work: (progress: Progress) => Promise<T>,
  onCancel?: () => void,
): Promise<T> {
  const fraction = createStore(0);
  let finish = (): void => {};
  void openDialog((close) => {
    finish = close;
    return (
      <Dialog
        title={title}
        icon="clock"
        buttons={onCancel && <Button label={t`Cancel`} kind="neutral" onPress={onCancel} grow />}
      >
        <LiveBar fraction={fraction} label={title} />
      </Dialog>
    );
  });
  try {
    // Rounded, so that a change of less than one percent renders nothing.
    return await work((value) => fraction.set(Math.round(value * 100) / 100));
  } finally {
    finish();
  }
}
