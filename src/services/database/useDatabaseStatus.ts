import type { Database } from '../device/database';
import { migrateDatabase } from './migrateDatabase';
import { useDatabaseQuery } from './useDatabaseQuery';

export type DatabaseStatus = 'ready' | 'newerVersion' | 'unreadable';

export const databaseStatusQueryKey = ['databaseStatus'];

function openDatabase(database: Database): DatabaseStatus {
  try {
    return migrateDatabase(database);
  } catch {
    return 'unreadable';
  }
}

/** Opens and migrates the database on first use. No other query may run unless the result is `ready`. */
export function useDatabaseStatus(): DatabaseStatus {
  return useDatabaseQuery(databaseStatusQueryKey, openDatabase);
}
