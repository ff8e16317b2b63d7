/** Told how much is done, from 0 to 1. */
export type OnProgress = (fraction: number) => void;

const STEP_MS = 80;

/** Maps a long list, pausing now and then so that the screen can draw the progress. */
export async function mapInSteps<T, R>(
  items: T[],
  convert: (item: T) => R,
  onProgress?: OnProgress,
): Promise<R[]> {
  const results: R[] = [];
  let stepStart = performance.now();
  for (const item of items) {
    results.push(convert(item));
    if (onProgress && performance.now() - stepStart > STEP_MS) {
      onProgress(results.length / items.length);
      await new Promise((resolve) => setTimeout(resolve, 0));
      stepStart = performance.now();
    }
  }
  return results;
}
