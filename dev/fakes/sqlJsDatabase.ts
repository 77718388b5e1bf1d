import type { Database as SqlJsConnection } from 'sql.js';
import type { Database, SqlParameter } from '../../src/services/device/database';

export function createSqlJsDatabase(connection: SqlJsConnection): Database {
  connection.exec('PRAGMA foreign_keys = ON');
  return {
    executeScript: (sql) => void connection.exec(sql),
    runStatement: (sql, parameters = []) => connection.run(sql, parameters).getRowsModified(),
    selectRows<Row>(sql: string, parameters: SqlParameter[] = []): Row[] {
      const statement = connection.prepare(sql, parameters);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      statement.free();
      return rows;
    },
    runTransaction(callback) {
      connection.exec('BEGIN'); // Throws inside another transaction, as expo-sqlite does.
      try {
        const result = callback();
        connection.exec('COMMIT');
        return result;
      } catch (error) {
        connection.exec('ROLLBACK');
        throw error;
      }
    },
  };
}
