import type { RowsByTable, TableRow } from '../../utils/backup/backupFormat';
import type { Database } from '../device/database';

/** The pairing belongs to one phone, and content can be downloaded again. Every other table is backed up. */
const EXCLUDED_TABLE_NAMES = ['pairing', 'unpair_notice', 'content_download', 'content_check'];

function listTableNames(database: Database): string[] {
  return database
    .selectRows<{ name: string }>(
      "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB 'sqlite_*'",
    )
    .map(({ name }) => name)
    .filter((name) => !EXCLUDED_TABLE_NAMES.includes(name));
}

/** The names in the statement come from the schema. `rows` supplies only values. */
function insertRows(database: Database, tableName: string, rows: TableRow[]): void {
  const columnNames = database
    .selectRows<{ name: string }>('SELECT name FROM pragma_table_info(?) ORDER BY cid', [tableName])
    .map(({ name }) => name);
  const sql = `INSERT INTO "${tableName}" VALUES (${columnNames.map(() => '?').join(', ')})`;
  for (const row of rows) {
    const values = columnNames.map((columnName) => {
      const value = row[columnName];
      if (value === undefined)
        throw new Error(`insertRows: no columnName=${columnName} in a row of tableName=${tableName}`);
      return value;
    });
    database.runStatement(sql, values);
  }
}

export function exportTables(database: Database): RowsByTable {
  // NOT INDEXED returns the rows in rowid order, by which some lists are sorted.
  return Object.fromEntries(
    listTableNames(database).map((name) => [
      name,
      database.selectRows<TableRow>(`SELECT * FROM "${name}" NOT INDEXED`),
    ]),
  );
}

/** `database` must be empty and have the schema from which `rowsByTable` was exported. */
export function importTables(database: Database, rowsByTable: RowsByTable): void {
  database.runTransaction(() => {
    database.executeScript('PRAGMA defer_foreign_keys = ON');
    for (const tableName of listTableNames(database)) {
      const rows = rowsByTable[tableName];
      if (!rows) throw new Error(`importTables: no tableName=${tableName} in rowsByTable`);
      insertRows(database, tableName, rows);
    }
  });
}
