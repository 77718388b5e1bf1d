export type SqlParameter = string | number | null;

/** A synchronous SQLite connection. It opens on first use, so any method can throw an open error. */
export type Database = {
  executeScript(sql: string): void;
  /** Returns the number of changed rows. */
  runStatement(sql: string, parameters?: SqlParameter[]): number;
  selectRows<Row>(sql: string, parameters?: SqlParameter[]): Row[];
  /** Rolls back and rethrows if `callback` throws. Transactions cannot nest. */
  runTransaction<Result>(callback: () => Result): Result;
};
