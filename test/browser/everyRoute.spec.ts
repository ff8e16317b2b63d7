import AxeBuilder from '@axe-core/playwright';
import { routePatterns } from '../support/routeFiles';
import { control, expect, test } from './support/app';
import { findLayoutFaults } from './support/layoutFaults';
import { loadSampleSchool, waitUntilLoaded } from './support/routes';

test.use({ locale: 'tr-TR' });
test.describe.configure({ timeout: 300_000 });

const VIEWPORTS = [
  { width: 1024, height: 768 },
  { width: 320, height: 640 },
];

async function findAxeViolations(page) {
  // A document preview is a frame without scripts, where axe cannot run.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .exclude('iframe')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id} ${nodes[0].html}`);
}

async function findFaultsAt(page, viewport) {
  await page.setViewportSize(viewport);
  // Lists measure themselves again over several frames after a resize.
  await page.evaluate(async () => {
    for (let frame = 0; frame < 8; frame++) await new Promise(requestAnimationFrame);
  });
  return (await page.evaluate(findLayoutFaults)).map((fault) => `at ${viewport.width} wide, ${fault}`);
}

test('every route is accessible in Turkish at the largest text size, on a small phone and a tablet', async ({
  page,
}) => {
  const toUrl = await loadSampleSchool(page);
  await page.goto('/settings');
  await control(page, 'radio', 'En büyük').click();
  for (const pattern of [...routePatterns, '/no-such-route']) {
    await page.goto(toUrl(pattern));
    await waitUntilLoaded(page);
    expect.soft(await findAxeViolations(page), pattern).toEqual([]);
    for (const viewport of VIEWPORTS)
      await expect.poll(() => findFaultsAt(page, viewport), pattern).toEqual([]);
  }
});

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
