import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { migrate } from './migrate';
import { inTransaction } from './transaction';

export type SqlValue = string | number | null;

/** One SQLite connection. */
export interface SqlDriver {
  exec: (script: string) => Promise<void>;
  run: (sql: string, params: SqlValue[]) => Promise<void>;
  all: (sql: string, params: SqlValue[]) => Promise<SqlValue[][]>;
}

/** What a repository function queries. It is valid only inside the call that handed it out. */
export type Db = SqliteRemoteDatabase;
export type Work<T> = (db: Db) => Promise<T>;

/** A statement that is built, and runs when it is awaited. */
export interface Statement extends PromiseLike<unknown> {
  run: () => Promise<unknown>;
}

/** All work waits in one queue, in the order asked. Never call these from inside one another. */
export interface Database {
  /** No write runs between the queries of one read. Reads that are adjacent in the queue run concurrently. */
  read: <T>(work: Work<T>) => Promise<T>;
  /** One transaction. */
  write: <T>(work: Work<T>) => Promise<T>;
  /** A single statement, which is atomic without BEGIN and COMMIT. */
  writeOne: (build: (db: Db) => Statement) => Promise<void>;
  /** Rewrites the file, so that nothing deleted stays in it. */
  compact: () => Promise<void>;
  onWrite: (listener: () => void) => () => void;
}

export async function openDatabase(driver: SqlDriver): Promise<Database> {
  // This is the only connection, so it keeps its file lock instead of taking one per statement.
  await driver.exec('PRAGMA locking_mode = EXCLUSIVE;');
  await driver.exec('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON;');
  // A 32 MB page cache holds a school year; the default is 2 MB.
  await driver.exec('PRAGMA cache_size = -32768;');
  await migrate(driver);

  const db = drizzle(async (sql, params, method) => {
    if (method === 'run') return driver.run(sql, params).then(() => ({ rows: [] }));
    const rows = await driver.all(sql, params);
    return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
  });

  const listeners = new Set<() => void>();
  let allJobs: Promise<unknown> = Promise.resolve();
  let exclusiveJobs = allJobs;

  function enqueueExclusive<T>(job: () => Promise<T>): Promise<T> {
    const result = allJobs.then(job);
    allJobs = exclusiveJobs = result.catch(() => {});
    return result;
  }

  function enqueueRead<T>(work: Work<T>): Promise<T> {
    const result = exclusiveJobs.then(() => work(db));
    allJobs = Promise.allSettled([allJobs, result]).then(() => {});
    return result;
  }

  async function enqueueWrite<T>(job: () => Promise<T>): Promise<T> {
    const result = await enqueueExclusive(job);
    listeners.forEach((listener) => listener());
    return result;
  }

  return {
    read: enqueueRead,
    write: (work) => enqueueWrite(() => inTransaction(driver, () => work(db))),
    writeOne: (build) => enqueueWrite(async () => void (await build(db).run())),
    compact: () => enqueueExclusive(() => driver.exec('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);')),
    onWrite: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
