import type { SqlDriver } from './database';

export async function inTransaction<T>(driver: SqlDriver, work: () => Promise<T>): Promise<T> {
  await driver.exec('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await driver.exec('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and refuses to again.
    await driver.exec('ROLLBACK').catch(() => {});
    throw error;
  }
}
