import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { createStore } from '@/lib/store';

/** Closes a dialog, with its answer or, when cancelled, with none. */
export type Close<T = never> = (answer?: T) => void;

export const openDialogs = createStore<{ key: number; content: ReactElement }[]>([]);

let opened = 0;

/** Shows a dialog over everything, and resolves when it closes. Only the newest one is visible. */
export function openDialog<T = never>(render: (close: Close<T>) => ReactElement): Promise<T | undefined> {
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const key = ++opened;
    const content = render((answer) => {
      openDialogs.set(openDialogs.get().filter((dialog) => dialog.key !== key));
      resolve(answer);
    });
    openDialogs.set([...openDialogs.get(), { key, content }]);
  });
}
