import { seedStatements } from './classSeed';
import { testDatabase } from './database';

/** An in-memory database that holds the given class seeds. */
export async function createSeededDatabase(...seeds) {
  const database = await testDatabase();
  for (const [query, params] of seeds.flatMap(seedStatements)) await database.driver.run(query, params);
  return database;
}
