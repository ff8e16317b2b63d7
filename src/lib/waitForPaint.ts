/** Resolves after the next frame is drawn, so that a state update is visible before synchronous work starts. */
export function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}
