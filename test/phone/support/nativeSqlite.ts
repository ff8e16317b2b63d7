// The native half of expo-sqlite, backed by real SQLite in memory. The library's own JavaScript runs on top of it.
import { nodeDriver } from '../../support/database';

/** The database file. `driver.log` records each statement, and a non-null `openError` makes opening fail. */
export const databaseFile = { driver: nodeDriver(), openError: null, openedPaths: [], statements: [] };

export function resetDatabaseFile() {
  databaseFile.driver.connection.close();
  Object.assign(databaseFile, { driver: nodeDriver(), openError: null, openedPaths: [], statements: [] });
}

/** Runs a query outside the app, so that it is not logged. */
export function selectRows(sql, params = []) {
  return databaseFile.driver.connection.all(sql, params);
}

/** Has one cursor, as in SQLiteModule.kt: `runAsync` steps to the first row and `getAllAsync` reads the rest. */
class NativeStatement {
  remainingRows = [];
  isFinalized = false;

  async runAsync(database, params) {
    if (this.isFinalized) throw new Error('Access to closed resource');
    const [firstRowValues = [], ...remainingRows] = await database.driver.all(
      this.sql,
      Object.values(params),
    );
    this.remainingRows = remainingRows;
    return { firstRowValues };
  }

  async getAllAsync() {
    return this.remainingRows.splice(0);
  }

  // The library requests column names for raw results too, and then ignores them.
  async getColumnNamesAsync() {
    return [];
  }

  async finalizeAsync() {
    this.isFinalized = true;
  }
}

class NativeDatabase {
  constructor(path) {
    if (databaseFile.openError) throw databaseFile.openError;
    databaseFile.openedPaths.push(path);
    this.driver = databaseFile.driver;
  }

  async initAsync() {}

  execAsync(script) {
    return this.driver.exec(script);
  }

  async prepareAsync(statement, sql) {
    statement.sql = sql;
    databaseFile.statements.push(statement);
  }
}

globalThis.expo.modules.ExpoSQLite = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/data/SQLite',
  ensureDatabasePathExistsAsync: async () => {},
};

/** Returns the statements that ran since the last call. */
export const takeStatements = () => databaseFile.driver.log.splice(0);
