import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';
import type { Database } from '../device/database';

const DATABASE_NAME = 'hallo-k-town.db';

let connection: SQLiteDatabase | undefined;

function getConnection(): SQLiteDatabase {
  if (!connection) {
    const newConnection = openDatabaseSync(DATABASE_NAME);
    newConnection.execSync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');
    connection = newConnection;
  }
  return connection;
}

export const nativeDatabase: Database = {
  executeScript: (sql) => getConnection().execSync(sql),
  runStatement: (sql, parameters = []) => getConnection().runSync(sql, parameters).changes,
  selectRows: (sql, parameters = []) => getConnection().getAllSync(sql, parameters),
  runTransaction<Result>(callback: () => Result): Result {
    let result!: Result;
    getConnection().withTransactionSync(() => {
      result = callback();
    });
    return result;
  },
};
