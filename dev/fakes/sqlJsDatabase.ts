import { strFromU8 } from 'fflate';
import type { Database as SqlJsConnection, SqlJsStatic } from 'sql.js';
import { runTransaction } from '../../src/services/database/runTransaction';
import type { Database, SqlParameter } from '../../src/services/device/database';
import type { DatabaseFile } from '../../src/services/device/databaseFile';

export type SqlJsDatabaseFile = DatabaseFile & { readContent(): Uint8Array };
export type SqlJsDatabase = Database & { file: SqlJsDatabaseFile };

const SQLITE_FILE_HEADER = 'SQLite format 3';

function hasSqliteHeader(bytes: Uint8Array): boolean {
  return strFromU8(bytes.subarray(0, SQLITE_FILE_HEADER.length), true) === SQLITE_FILE_HEADER;
}

function createDatabase(getConnection: () => SqlJsConnection): Database {
  const database: Database = {
    executeScript: (sql) => void getConnection().exec(sql),
    runStatement: (sql, parameters = []) => getConnection().run(sql, parameters).getRowsModified(),
    selectRows<Row>(sql: string, parameters: SqlParameter[] = []): Row[] {
      const statement = getConnection().prepare(sql, parameters);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      statement.free();
      return rows;
    },
    runTransaction: (callback) => runTransaction(database, callback),
  };
  return database;
}

/** `initialBytes` is the content of a database file. Without it the database is empty. */
export function createSqlJsDatabase(sqlJs: SqlJsStatic, initialBytes?: Uint8Array): SqlJsDatabase {
  function openConnection(bytes?: Uint8Array): SqlJsConnection {
    // sql.js writes into the array that it receives.
    return new sqlJs.Database(bytes && new Uint8Array(bytes)).run('PRAGMA foreign_keys = ON');
  }

  let openedBytes = initialBytes;
  let fileConnection = openConnection(initialBytes);

  function replaceContent(bytes?: Uint8Array): void {
    fileConnection.close();
    openedBytes = bytes;
    fileConnection = openConnection(bytes);
  }

  const file: SqlJsDatabaseFile = {
    buildContent(populate) {
      const connection = openConnection();
      try {
        const result = populate(createDatabase(() => connection));
        return { bytes: connection.export(), result };
      } finally {
        connection.close();
      }
    },
    replaceContent,
    deleteFile: () => replaceContent(),
    readContent() {
      if (openedBytes && !hasSqliteHeader(openedBytes)) return openedBytes; // export() would throw.
      const bytes = fileConnection.export();
      replaceContent(bytes); // export() resets the connection's pragmas.
      return bytes;
    },
  };
  return Object.assign(
    createDatabase(() => fileConnection),
    { file },
  );
}
