import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';
import { runTransaction } from '../database/runTransaction';
import type { Database } from '../device/database';
import type { DatabaseFile } from '../device/databaseFile';
import type { FilePath } from '../device/fileStore';
import { nativeFileStore } from './nativeFileStore';

const DATABASE_NAME = 'hallo-k-town.db';
/** expo-sqlite's default directory on both platforms. */
const DATABASE_PATH: FilePath = `documents/SQLite/${DATABASE_NAME}`;
/** expo-sqlite's deleteDatabaseSync deletes the main file only. */
const FILE_SUFFIXES = ['-wal', '-shm', '-journal', ''];

let fileConnection: SQLiteDatabase | undefined;

function openConnection(databaseName: string): SQLiteDatabase {
  // A cached connection is reference counted, so closeSync could leave it open on a deleted file.
  const connection = openDatabaseSync(databaseName, { useNewConnection: true });
  try {
    connection.execSync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;');
    return connection;
  } catch (error) {
    connection.closeSync();
    throw error;
  }
}

function createDatabase(getConnection: () => SQLiteDatabase): Database {
  const database: Database = {
    executeScript: (sql) => getConnection().execSync(sql),
    runStatement: (sql, parameters = []) => getConnection().runSync(sql, parameters).changes,
    selectRows: (sql, parameters = []) => getConnection().getAllSync(sql, parameters),
    runTransaction: (callback) => runTransaction(database, callback),
  };
  return database;
}

function deleteDatabaseFiles(): void {
  const connection = fileConnection;
  fileConnection = undefined;
  connection?.closeSync();
  for (const suffix of FILE_SUFFIXES) nativeFileStore.deleteFile(`${DATABASE_PATH}${suffix}`);
}

export const nativeDatabase = createDatabase(() => (fileConnection ??= openConnection(DATABASE_NAME)));

export const nativeDatabaseFile: DatabaseFile = {
  buildContent(populate) {
    const connection = openConnection(':memory:');
    try {
      const result = populate(createDatabase(() => connection));
      return { bytes: connection.serializeSync(), result };
    } finally {
      connection.closeSync();
    }
  },
  replaceContent(bytes) {
    deleteDatabaseFiles();
    nativeFileStore.writeFile(DATABASE_PATH, bytes);
  },
  deleteFile: deleteDatabaseFiles,
};
