import { openDatabase, type SqlDriver } from '@/lib/db/database';
import type { SampleName } from './school/fillSchool';

const LINK_STYLE =
  'position:fixed;top:0;right:0;padding:2px 10px;border-radius:0 0 0 8px;background:#f5c13f;color:#0f172a;font:bold 11px sans-serif';

async function isEmpty(driver: SqlDriver): Promise<boolean> {
  // Before the first migration there is no such table.
  return (await driver.all('select 1 from SchoolClass limit 1', []).catch(() => [])).length === 0;
}

/** Fills an empty app with the sample that the address names, as in /?sample=usual&seed=7. */
export async function loadAskedSample(driver: SqlDriver): Promise<void> {
  const asked = new URLSearchParams(location.search);
  const name = asked.get('sample');
  if (!name) return;
  history.replaceState(null, '', location.pathname);
  if (!(await isEmpty(driver))) return;
  const [{ fillSchool }, database] = await Promise.all([import('./school/fillSchool'), openDatabase(driver)]);
  await database.write((db) => fillSchool(db, name as SampleName, Number(asked.get('seed') ?? 1)));
}

/** Shows a link to the sample school on Home, until the app has a class. */
export function offerSample(driver: SqlDriver): void {
  const link = Object.assign(document.createElement('a'), {
    href: '/?sample=school',
    textContent: 'dev: load the sample school',
  });
  link.style.cssText = LINK_STYLE;
  const timer = setInterval(async () => {
    const isFresh = await isEmpty(driver);
    if (!isFresh) clearInterval(timer);
    if (!isFresh || location.pathname !== '/') link.remove();
    else if (!link.isConnected) document.body.append(link);
  }, 400);
}
