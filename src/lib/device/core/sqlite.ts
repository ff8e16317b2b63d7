import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import type { SqlDriver, SqlValue } from '@/lib/db/database';

const FILE_NAME = 'cetele.db';

export async function openSqlite(): Promise<SqlDriver> {
  const connection = await openDatabaseAsync(FILE_NAME);
  // Lists travel as one JSON parameter, so the app has a small, fixed set of statements.
  const prepared = new Map<string, SQLiteStatement>();

  async function withStatement<T>(sql: string, work: (statement: SQLiteStatement) => Promise<T>): Promise<T> {
    // Taken out while in use: two reads at once must not share a cursor.
    const idle = prepared.get(sql);
    prepared.delete(sql);
    const statement = idle ?? (await connection.prepareAsync(sql));
    try {
      const result = await work(statement);
      if (!prepared.has(sql)) prepared.set(sql, statement);
      return result;
    } finally {
      // Finalising a failed statement reports its error a second time.
      if (prepared.get(sql) !== statement) await statement.finalizeAsync().catch(() => {});
    }
  }

  return {
    exec: (script) => connection.execAsync(script),
    run: (sql, params) =>
      withStatement(sql, async (statement) => void (await statement.executeAsync(params))),
    all: (sql, params) =>
      withStatement(sql, async (statement) => {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
        return result.getAllAsync();
      }),
  };
}
