import { seedStatements } from '../../support/classSeed';

/** Has the next page load store the class seeds before the app reads its database. */
export async function seedClasses(page, ...seeds) {
  await page.addInitScript((statements) => {
    if (window !== window.top || location.protocol !== 'http:' || sessionStorage.isSeeded) return;
    sessionStorage.isSeeded = true;
    window.seedStatements = statements;
  }, seeds.flatMap(seedStatements));
}
