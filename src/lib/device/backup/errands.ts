let running = 0;

/** Runs work that opens one of the phone's own screens, which Android reports as leaving the app. */
export async function onErrand<T>(work: () => Promise<T>): Promise<T> {
  running++;
  try {
    return await work();
  } finally {
    running--;
  }
}

export function isOnErrand(): boolean {
  return running > 0;
}
