import initSqlJs from 'sql.js';
import { createFakeClock } from '../../dev/fakes/fakeClock';
import { createFakeFileStore } from '../../dev/fakes/fakeFileStore';
import { createSqlJsDatabase } from '../../dev/fakes/sqlJsDatabase';
import { webCryptoRandomSource } from '../../dev/fakes/webCryptoRandomSource';
import { migrateDatabase } from '../../src/services/database/migrateDatabase';

export const DEFAULT_TEST_TIME = '2027-01-09T10:00+01:00';

export async function openEmptyDatabase() {
  return createSqlJsDatabase(await initSqlJs());
}

export async function openMigratedDatabase() {
  const database = await openEmptyDatabase();
  migrateDatabase(database);
  return database;
}

/** The dependencies of a repository. Imports no React Native, so it works in the node project and benchmarks. */
export async function createStorageDependencies(now = DEFAULT_TEST_TIME) {
  const clock = createFakeClock();
  clock.setTime(now);
  return {
    database: await openMigratedDatabase(),
    clock,
    randomSource: webCryptoRandomSource,
    fileStore: createFakeFileStore(),
  };
}

/** Makes SQLite reject every write. */
export function rejectDatabaseWrites(database) {
  database.executeScript('PRAGMA query_only = ON');
}

/** Makes SQLite report SQLITE_FULL for every write that needs another page. */
export function preventDatabaseGrowth(database) {
  database.executeScript('PRAGMA max_page_count = 1');
}
