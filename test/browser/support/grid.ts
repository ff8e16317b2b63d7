import { button, control, dialog, tap } from './app';

/** A cell by its accessible name: student, criterion and, if given, level. */
export const getCell = (page, ...nameParts) => button(page, nameParts.join(', '));

export const getScoreCell = (page, student, score) => button(page, `${student}, score ${score}`);

/** Three taps from an Assess tab that has no scale. */
export async function chooseReadyScale(page, name) {
  await tap(page, 'Choose a scale');
  await tap(dialog(page), name);
  await tap(page, 'Use this scale');
}

export async function fillGrid(page, level) {
  await tap(page, 'Apply to all');
  await tap(dialog(page), level);
}

export async function runScaleAction(page, action) {
  await tap(page, 'Scale and round actions');
  await tap(dialog(page), action);
}

export async function copyScaleToAllClasses(page) {
  await runScaleAction(page, 'Copy to other classes');
  await control(page, 'checkbox', 'Select all').click();
  await tap(dialog(page), 'Copy');
}
