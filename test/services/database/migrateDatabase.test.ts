import { migrateDatabase, readSchemaVersion } from '../../../src/services/database/migrateDatabase';
import { openEmptyDatabase } from '../../support/testDatabase';

const CREATE_FIRST_TABLE = 'CREATE TABLE first_table (id INTEGER)';
const CREATE_SECOND_TABLE = 'CREATE TABLE second_table (id INTEGER)';

function describeSchema(database) {
  const tables = database.selectRows("SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name");
  return { version: readSchemaVersion(database), tableNames: tables.map(({ name }) => name) };
}

test('applies only the pending migrations', async () => {
  const database = await openEmptyDatabase();
  migrateDatabase(database, [CREATE_FIRST_TABLE]);

  migrateDatabase(database, [CREATE_FIRST_TABLE, CREATE_SECOND_TABLE]);

  expect(describeSchema(database)).toEqual({ version: 2, tableNames: ['first_table', 'second_table'] });
});

test('keeps the previous schema if a later migration fails', async () => {
  const database = await openEmptyDatabase();
  migrateDatabase(database, [CREATE_FIRST_TABLE]);

  expect(() => migrateDatabase(database, [CREATE_FIRST_TABLE, CREATE_SECOND_TABLE, 'INVALID'])).toThrow(
    'syntax error',
  );

  expect(describeSchema(database)).toEqual({ version: 1, tableNames: ['first_table'] });
});

test('reports a database with more migrations than the app knows', async () => {
  const database = await openEmptyDatabase();
  migrateDatabase(database, [CREATE_FIRST_TABLE, CREATE_SECOND_TABLE]);

  expect(migrateDatabase(database, [CREATE_FIRST_TABLE])).toBe('newerVersion');
});
