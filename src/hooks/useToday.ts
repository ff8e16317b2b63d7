import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { type Day, today } from '@/lib/dates';

function watchClock(listener: () => void): () => void {
  const timer = setInterval(listener, 60_000);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Today, also for a screen that was left open overnight. */
export function useToday(): Day {
  return useSyncExternalStore(watchClock, today);
}
