/** Counts the taps on every page loaded after this call. Returns a function that reads the count. */
export async function startTapCounter(page) {
  let tapCount = 0;
  await page.exposeFunction('countTap', () => tapCount++);
  await page.addInitScript(() => addEventListener('pointerdown', () => window.countTap(), true));
  return () => tapCount;
}
