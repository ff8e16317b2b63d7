import type { AppStateStatus } from 'react-native';
import { isOnErrand } from '@/lib/device/backup/errands';
import type { PhoneLock } from '@/lib/device/backup/types';
import type { SettingsStore } from '@/lib/settings';
import { createStore, type Store } from '@/lib/store';

/** Long enough for a permission prompt or a glance at a message. */
const GRACE_MS = 30_000;
/** Long enough to sign in, find a file or send one. */
const ERRAND_GRACE_MS = 5 * 60_000;

/** `covered` hides the app while it is away, and needs no unlocking. */
export type LockState = 'open' | 'covered' | 'locked';

export interface Lock {
  state: Store<LockState>;
  onAppState: (status: AppStateStatus) => void;
  /** `lifted` means that the phone has lost its own lock, so the app's was switched off. */
  unlock: (reason: string) => Promise<'opened' | 'refused' | 'lifted'>;
}

export function createLock(settings: SettingsStore, phoneLock: PhoneLock): Lock {
  const state = createStore<LockState>(settings.get().appLock ? 'locked' : 'open');
  let absence: { since: number; grace: number } | undefined;

  function onAppState(status: AppStateStatus): void {
    // The phone's own prompt also takes the app away, which must not lock it again.
    if (state.get() === 'locked') return;
    const isOn = settings.get().appLock;
    if (status === 'background')
      absence ??= { since: Date.now(), grace: isOnErrand() ? ERRAND_GRACE_MS : GRACE_MS };
    if (status !== 'active') return state.set(isOn ? 'covered' : 'open');

    // A clock that was set back counts too.
    const isOverdue = absence && Math.abs(Date.now() - absence.since) >= absence.grace;
    absence = undefined;
    state.set(isOn && isOverdue ? 'locked' : 'open');
  }

  async function unlock(reason: string): ReturnType<Lock['unlock']> {
    const canAsk = await phoneLock.isSet();
    if (canAsk && !(await phoneLock.verify(reason))) return 'refused';
    state.set('open');
    if (canAsk) return 'opened';
    await settings.update({ appLock: false });
    return 'lifted';
  }

  return { state, onAppState, unlock };
}
