import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

/** Keeps the screen on while the caller is mounted. If the system refuses, it dims as usual. */
export function useStayAwake(): void {
  const tag = useId();
  useEffect(() => {
    const activation = activateKeepAwakeAsync(tag).catch(() => {});
    return () => void activation.then(() => deactivateKeepAwake(tag)).catch(() => {});
  }, [tag]);
}
