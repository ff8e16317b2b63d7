import { planWorkbook } from '../../../dev/sample/planWorkbook';
import { control, tap } from './app';

/** A week's card on the Plan tab or in the import preview. */
export const weekCard = (page, weekNo) => control(page, 'group', `Week ${weekNo}`);

/** From an empty Plan tab or the plan editor to the preview, in one tap. */
export async function pickPlanFile(page, content = planWorkbook('2026-2027'), name = 'plan.xlsx') {
  const choosing = page.waitForEvent('filechooser');
  await tap(page, /^(Import a plan|Planı içe aktar)$/);
  await (
    await choosing
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

/** Two taps. If other classes share the grade and subject, their dialog is then open: tap Copy or Cancel. */
export async function importPlan(page, content = undefined) {
  await pickPlanFile(page, content);
  await tap(page, /^Import \d+ weeks?$/);
}
