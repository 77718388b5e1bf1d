import type { Database } from '../device/database';

/**
 * Implements Database.runTransaction. SQLite can roll back by itself, on a full disk for example, and ROLLBACK
 * then fails. expo-sqlite's withTransactionSync throws that second error and loses the cause.
 */
export function runTransaction<Result>(
  database: Pick<Database, 'executeScript'>,
  callback: () => Result,
): Result {
  database.executeScript('BEGIN');
  try {
    const result = callback();
    database.executeScript('COMMIT');
    return result;
  } catch (error) {
    try {
      database.executeScript('ROLLBACK');
    } catch {
      // No transaction is active.
    }
    throw error;
  }
}
