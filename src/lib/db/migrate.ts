import { t } from '@lingui/core/macro';
import migrations from '@/generated/migrations.json';
import { UserError } from '@/lib/errors';
import type { SqlDriver } from './database';
import { inTransaction } from './transaction';

/** Runs the scripts that this database has not seen, each whole or not at all. */
export async function migrate(driver: SqlDriver, scripts: string[] = migrations): Promise<void> {
  const [row] = await driver.all('PRAGMA user_version', []);
  const version = Number(row?.[0]);
  if (version > scripts.length) throw new UserError(t`Update the app first`);
  for (const [index, script] of scripts.entries()) {
    if (index < version) continue;
    await inTransaction(driver, () => driver.exec(`${script}\nPRAGMA user_version = ${index + 1};`));
  }
}
