import { openMigratedDatabase, preventDatabaseGrowth } from '../../support/testDatabase';

test('throws the full-disk error, not that of the ROLLBACK after it', async () => {
  const database = await openMigratedDatabase();
  database.executeScript('CREATE TABLE notes (note TEXT)');
  preventDatabaseGrowth(database);
  const insertLargeRow = () => database.runStatement('INSERT INTO notes VALUES (?)', ['a'.repeat(100_000)]);

  expect(() => database.runTransaction(insertLargeRow)).toThrow('database or disk is full');
});

test('refuses a nested transaction', async () => {
  const database = await openMigratedDatabase();

  expect(() => database.runTransaction(() => database.runTransaction(() => {}))).toThrow(
    'within a transaction',
  );
});
