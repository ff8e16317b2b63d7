import { useMemo, useState } from 'react';
import { createStore, type Store } from '@/lib/store';

/** Takes one change back, and tells whether that was saved. */
type Revert = () => Promise<boolean>;

export interface UndoHistory {
  steps: Store<Revert[]>;
  /** Remembers a change at once, and forgets it if `saving` fails. */
  record: (saving: Promise<boolean>, revert: Revert) => void;
  undo: () => Promise<void>;
}

export function createHistory(): UndoHistory {
  const steps = createStore<Revert[]>([]);
  const forget = (revert: Revert): void => steps.set(steps.get().filter((step) => step !== revert));
  const remember = (revert: Revert): void => steps.set([...steps.get(), revert]);
  return {
    steps,
    record: (saving, revert) => {
      remember(revert);
      void saving.then((isSaved) => isSaved || forget(revert));
    },
    undo: async () => {
      const revert = steps.get().at(-1);
      if (!revert) return;
      forget(revert);
      if (!(await revert())) remember(revert);
    },
  };
}

/** A screen's history, which ends when `basis` changes. */
export function useUndo(basis: string): UndoHistory {
  const historyOf = useUndoHistories();
  return useMemo(() => historyOf('', basis), [historyOf, basis]);
}

/** The same for a screen that keeps a history under each of several keys. */
export function useUndoHistories(): (key: string, basis: string) => UndoHistory {
  const [historyOf] = useState(() => {
    const kept = new Map<string, { basis: string; history: UndoHistory }>();
    return (key: string, basis: string) => {
      const entry = kept.get(key);
      const history = entry?.basis === basis ? entry.history : createHistory();
      kept.set(key, { basis, history });
      return history;
    };
  });
  return historyOf;
}
