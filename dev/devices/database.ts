import { openDatabase, type SqlDriver } from '@/lib/db/database';
import { openSqlite } from '@/lib/device/core/sqlite';
import { UserError } from '@/lib/errors';
import { loadAskedSample, offerSample } from '../sample/offerSample';

declare global {
  interface Window {
    /** Runs SQL on the app's database, from the console or a test. */
    sql: SqlDriver['all'];
    /** How many of the app's statements are running. Tests wait for 0 before they reload the page. */
    runningStatementCount: number;
    /** SQL and parameters that a test sets before the page loads, to run once the database is open. */
    seedStatements?: Parameters<SqlDriver['run']>[];
  }
}

let isOnlyTab = false;

/** Takes a lock that lasts as long as this tab. */
function claimTab(): Promise<boolean> {
  return new Promise((resolve) => {
    navigator.locks
      .request('cetele-database', { signal: AbortSignal.timeout(3000) }, () => {
        resolve(true);
        return new Promise(() => {});
      })
      .catch(() => resolve(false));
  });
}

async function countWhileRunning<T>(statement: Promise<T>): Promise<T> {
  window.runningStatementCount++;
  try {
    return await statement;
  } finally {
    window.runningStatementCount--;
  }
}

async function runSeedStatements(driver: SqlDriver): Promise<void> {
  if (!window.seedStatements) return;
  await openDatabase(driver);
  for (const [sql, params] of window.seedStatements) await driver.run(sql, params);
}

/** The real SQLite, which a browser lets only one tab open. */
export async function openBrowserDatabase(): Promise<SqlDriver> {
  isOnlyTab ||= await claimTab();
  if (!isOnlyTab) throw new UserError('Çetele is open in another tab. Close that tab, then try again.');
  const driver = await openSqlite();
  await loadAskedSample(driver);
  await runSeedStatements(driver);
  offerSample(driver);
  window.sql = (sql, params = []) => driver.all(sql, params);
  window.runningStatementCount = 0;
  return {
    exec: (script) => countWhileRunning(driver.exec(script)),
    run: (sql, params) => countWhileRunning(driver.run(sql, params)),
    all: (sql, params) => countWhileRunning(driver.all(sql, params)),
  };
}
