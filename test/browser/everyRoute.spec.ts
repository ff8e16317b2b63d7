import AxeBuilder from '@axe-core/playwright';
import { control, expect, test } from './support/app';
import { findLayoutFaults } from './support/layoutFaults';
import { listRoutePatterns, loadSampleSchool, waitUntilLoaded } from './support/routes';

test.use({ locale: 'tr-TR' });
test.describe.configure({ timeout: 300_000 });

/** Visits every route in Turkish at the largest text size, and returns the faults that `findFaults` reports. */
async function collectFaults(page, findFaults) {
  const toUrl = await loadSampleSchool(page);
  await page.goto('/settings');
  await control(page, 'radio', 'En büyük').click();
  const faults = [];
  for (const pattern of listRoutePatterns()) {
    await page.goto(toUrl(pattern));
    await waitUntilLoaded(page);
    faults.push(...(await findFaults()).map((fault) => `${pattern}: ${fault}`));
  }
  return faults;
}

test('axe finds no serious violation on any route', async ({ page }) => {
  const faults = await collectFaults(page, async () => {
    // A document preview is a frame without scripts, where axe cannot run.
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().exclude('iframe').analyze();
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id} ${nodes[0].html}`);
  });
  expect(faults).toEqual([]);
});

for (const viewport of [
  { width: 320, height: 640 },
  { width: 1024, height: 768 },
]) {
  test(`no route has a layout fault at ${viewport.width} wide`, async ({ page }) => {
    await page.setViewportSize(viewport);
    expect(await collectFaults(page, () => page.evaluate(findLayoutFaults))).toEqual([]);
  });
}

test('the layout check reports each kind of fault', async ({ page }) => {
  await page.setContent(`<div id="root">
    <div dir="auto" style="width: 20px; overflow-wrap: break-word">narrow</div>
    <div dir="auto" style="margin-left: 380px">outside</div>
    <div dir="auto" style="height: 0">under</div><div dir="auto">over</div>
    <div role="button" aria-label="tiny" style="height: 20px"></div>
  </div>`);
  expect(await page.evaluate(findLayoutFaults)).toEqual([
    'split: narrow',
    'off screen: outside',
    'overlap: under, over',
    'small target: tiny',
  ]);
});
