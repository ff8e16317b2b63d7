import { Database } from 'node-sqlite3-wasm';
import { openDatabase } from '@/lib/db/database';

/**
 * Real SQLite, in memory unless `filePath` is given.
 * `log` holds every statement; `fail` makes those that it matches throw.
 */
export function nodeDriver(filePath) {
  const connection = new Database(filePath);
  // As on the phone, where the app must switch them on itself.
  connection.exec('PRAGMA foreign_keys = OFF');

  const note = (sql, params = []) => {
    driver.log.push({ sql, params });
    if (driver.fail?.(sql)) throw new Error('database or disk is full');
  };
  const driver = {
    connection,
    log: [],
    fail: undefined,
    exec: async (script) => {
      note(script);
      connection.exec(script);
    },
    run: async (sql, params) => {
      note(sql, params);
      connection.run(sql, params);
    },
    all: async (sql, params = []) => {
      note(sql, params);
      // This library gives rows as objects. A subquery renames columns that share a name.
      const distinctNames = /^select/i.test(sql) ? `select * from (${sql})` : sql;
      return connection.all(distinctNames, params).map((row) => Object.values(row));
    },
  };
  return driver;
}

export async function testDatabase(filePath) {
  const driver = nodeDriver(filePath);
  return { ...(await openDatabase(driver)), driver };
}
