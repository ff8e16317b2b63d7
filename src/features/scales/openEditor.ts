import { router } from 'expo-router';

let waiting: ((scaleId: string) => void) | undefined;

/** Opens the Scale Editor. `onCreated` hears of a new scale that it saves, so the opener can select it. */
export function openScaleEditor(
  classId: string,
  scaleId: string | null,
  onCreated: (scaleId: string) => void,
): void {
  waiting = onCreated;
  router.push(`/class/${classId}/scale${scaleId ? `?scaleId=${scaleId}` : ''}`);
}

export function announceSavedScale(scaleId: string): void {
  waiting?.(scaleId);
  waiting = undefined;
}
