// Writes the fixtures of the current schema and backup format. Those of released versions must never change.
import { mkdirSync, writeFileSync } from 'node:fs';
import initSqlJs from 'sql.js';
import { createBackup } from '../src/services/backup/createBackup';
import { migrateDatabase, MIGRATIONS } from '../src/services/database/migrateDatabase';
import { BACKUP_FORMAT_VERSION } from '../src/utils/backup/backupFormat';
import { createFakeClock } from './fakes/fakeClock';
import { createFakeFileStore } from './fakes/fakeFileStore';
import { createFakeSecretStore } from './fakes/fakeSecretStore';
import { createSqlJsDatabase } from './fakes/sqlJsDatabase';
import { webCryptoRandomSource } from './fakes/webCryptoRandomSource';
import { seedEveryRecord } from './samples/backup';

const OUTPUT_DIRECTORY = 'test/fixtures';

/** The rows that the app writes by itself. The download is outdated, so its content can be empty. */
const INSERT_APP_ROWS = `
  INSERT INTO content_download VALUES (1, 1, 'outdated', '{}');
  INSERT INTO content_check VALUES (1, 1811054460000, 'upToDate');
  INSERT INTO unpair_notice VALUES (1, 'partnerUnpaired', 'Sam');
`;

async function writeFixtures(): Promise<void> {
  const database = createSqlJsDatabase(await initSqlJs());
  const dependencies = {
    clock: createFakeClock(),
    database,
    databaseFile: database.file,
    fileStore: createFakeFileStore(),
    randomSource: webCryptoRandomSource,
    secretStore: createFakeSecretStore(),
  };
  dependencies.clock.setTime('2027-05-23T08:41+02:00');
  migrateDatabase(database);
  await seedEveryRecord(dependencies);
  database.executeScript(INSERT_APP_ROWS);
  const { archivePath } = await createBackup(dependencies, () => {});

  const pathPrefix = `${OUTPUT_DIRECTORY}/schema-${MIGRATIONS.length}`;
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(`${pathPrefix}.db`, database.file.readContent());
  writeFileSync(
    `${pathPrefix}-format-${BACKUP_FORMAT_VERSION}.zip`,
    await dependencies.fileStore.readBytes(archivePath),
  );
}

void writeFixtures();
