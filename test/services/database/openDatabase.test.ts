import { seedNewerDatabase, seedUnreadableDatabase } from '../../../dev/samples/backup';
import { migrateDatabase, MIGRATIONS } from '../../../src/services/database/migrateDatabase';
import { openDatabase } from '../../../src/services/database/openDatabase';
import { preventDatabaseGrowth } from '../../support/testDatabase';
import { createSeededPhone } from '../backup/support/backupPhone';

function overwriteSecondPage({ databaseFile }) {
  databaseFile.replaceContent(databaseFile.readContent().fill(0xff, 4096, 8192));
}

function fillDiskBeforeMigration({ database, databaseFile }) {
  databaseFile.deleteFile();
  migrateDatabase(database, MIGRATIONS.slice(0, 1));
  preventDatabaseGrowth(database);
}

test.each([
  ['a file that is no database', 'unreadable', seedUnreadableDatabase],
  ['a corrupt page', 'unreadable', overwriteSecondPage],
  ['a later schema', 'newerVersion', seedNewerDatabase],
])(
  'reports %s as %s and leaves the file unchanged',
  async (_description, expectedStatus, prepareDatabase) => {
    const phone = await createSeededPhone();
    prepareDatabase(phone);
    const expectedBytes = phone.databaseFile.readContent();

    expect(openDatabase(phone)).toBe(expectedStatus);
    expect(Buffer.compare(phone.databaseFile.readContent(), expectedBytes)).toBe(0);
  },
);

test('reports a full disk during a migration', async () => {
  const phone = await createSeededPhone();
  fillDiskBeforeMigration(phone);

  expect(openDatabase(phone)).toBe('diskFull');
});
