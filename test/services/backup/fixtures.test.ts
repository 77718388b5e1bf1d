import { readdirSync, readFileSync } from 'node:fs';
import { SAMPLE_TASK_ID } from '../../../dev/samples/backup';
import { listAppointments } from '../../../src/services/appointments/appointmentRepository';
import { listExpenses } from '../../../src/services/budget/expenseRepository';
import { readChecklist, readTaskNotes } from '../../../src/services/checklist/checklistRepository';
import { listStays } from '../../../src/services/claims/stayRepository';
import { readContent } from '../../../src/services/content/contentRepository';
import { MIGRATIONS, readSchemaVersion } from '../../../src/services/database/migrateDatabase';
import { openDatabase } from '../../../src/services/database/openDatabase';
import { listLetters } from '../../../src/services/letters/letterRepository';
import { readPartner } from '../../../src/services/pairing/pairingRepository';
import { listFavoritePlaceIds } from '../../../src/services/places/favoriteRepository';
import { homeAddressPreference } from '../../../src/services/preferences/homeAddressPreference';
import { readPreference } from '../../../src/services/preferences/preferenceRepository';
import { listPhotoPaths, listReceipts } from '../../../src/services/receipts/receiptRepository';
import { BACKUP_FORMAT_VERSION } from '../../../src/utils/backup/backupFormat';
import { createEmptyPhone, editBackup, restoreBytes } from './support/backupPhone';

const FIXTURE_NAMES = readdirSync('test/fixtures');

const EXPECTED_RECORDS = {
  household: { phase: 'incoming', status: 'activeDuty', keyDate: '2027-06-15' },
  customTask: { title: 'Sell the kayak' },
  taskNotes: 'Ask the neighbors first',
  expenses: [{ amountCents: 4250, currency: 'EUR', date: '2027-06-15', note: 'Wardrobes and lamps' }],
  receipts: [
    { kind: 'dinner', amountCents: 4250, note: 'Bäckerei Müller, "groß"' },
    { kind: 'lodging', amountCents: 169_000, nightCount: 10 },
  ],
  stays: [{ allowance: 'tla', rateChanges: [{ lodgingRateCents: 21_000 }], filings: [{ status: 'filed' }] }],
  letters: [
    { templateId: 'lease', status: 'draft', fields: { street: 'Musterweg 4' } },
    { templateId: 'internet', status: 'sent', snapshot: { letterDate: '2027-05-07' } },
  ],
  appointments: [{ title: 'Meet the landlord', date: '2027-06-17', time: '09:00' }],
  favoritePlaceIds: ['burg-nanstein', 'kapaun-vehicle-registration', 'kmc-housing-office'],
  homeAddress: { street: 'Musterweg 4' },
};

function readFixture(fileName) {
  return new Uint8Array(readFileSync(`test/fixtures/${fileName}`));
}

function readRecords(database) {
  const { household, tasks } = readChecklist(database, readContent(database));
  return {
    household,
    customTask: tasks.find(({ id }) => id === SAMPLE_TASK_ID),
    taskNotes: readTaskNotes(database, SAMPLE_TASK_ID),
    expenses: listExpenses(database),
    receipts: listReceipts(database),
    stays: listStays(database),
    letters: listLetters(database).toSorted((left, right) => left.status.localeCompare(right.status)),
    appointments: listAppointments(database),
    favoritePlaceIds: listFavoritePlaceIds(database).toSorted(),
    homeAddress: readPreference(database, homeAddressPreference),
    partner: readPartner(database),
  };
}

test.each(FIXTURE_NAMES.filter((name) => name.endsWith('.db')))('opens %s', async (fileName) => {
  const phone = await createEmptyPhone();
  phone.databaseFile.replaceContent(readFixture(fileName));

  expect(openDatabase(phone)).toBe('ready');
  expect(readRecords(phone.database)).toMatchObject({ ...EXPECTED_RECORDS, partner: { name: 'Sam' } });
});

test.each(FIXTURE_NAMES.filter((name) => name.endsWith('.zip')))('restores %s', async (fileName) => {
  const phone = await createEmptyPhone();

  await restoreBytes(phone, readFixture(fileName));

  expect(readRecords(phone.database)).toMatchObject({ ...EXPECTED_RECORDS, partner: null });
  expect(
    listPhotoPaths(phone.database).filter((path) => phone.fileStore.hasFile(`documents/${path}`)),
  ).toHaveLength(3);
});

test.each([
  ['schema-7-format-1.zip', []],
  [
    'schema-8-format-1.zip',
    [{ startDate: '2027-06-29', age12OrOverCount: 2, under12Count: 2, hasKitchen: true }],
  ],
])('restores the occupancy changes of %s', async (fileName, expected) => {
  const phone = await createEmptyPhone();

  await restoreBytes(phone, readFixture(fileName));

  expect(listStays(phone.database)[0].occupancyChanges).toEqual(expected);
});

test('migrates a backup of the first schema', async () => {
  const phone = await createEmptyPhone();
  const fileBytes = editBackup(readFixture('schema-7-format-1.zip'), ({ manifest }) =>
    Object.assign(manifest, { schemaVersion: 1, photoPaths: [] }),
  );

  await restoreBytes(phone, fileBytes);

  expect(readSchemaVersion(phone.database)).toBe(MIGRATIONS.length);
  expect(readRecords(phone.database)).toMatchObject({ taskNotes: 'Ask the neighbors first', receipts: [] });
});

test('has a backup fixture of the current versions, written by dev/writeFixtures.ts', () => {
  expect(FIXTURE_NAMES).toContain(`schema-${MIGRATIONS.length}-format-${BACKUP_FORMAT_VERSION}.zip`);
});

test('has a row in every table of the current database fixture', async () => {
  const { database, databaseFile } = await createEmptyPhone();
  databaseFile.replaceContent(readFixture(`schema-${MIGRATIONS.length}.db`));

  const tables = database.selectRows("SELECT name FROM sqlite_schema WHERE type = 'table'");

  expect(tables.filter(({ name }) => database.selectRows(`SELECT 1 FROM ${name}`).length === 0)).toEqual([]);
});

test('the migrations still produce the schema of the current database fixture', async () => {
  const { database, databaseFile } = await createEmptyPhone();
  const migratedSchema = database.selectRows('SELECT sql FROM sqlite_schema');

  databaseFile.replaceContent(readFixture(`schema-${MIGRATIONS.length}.db`));

  expect(migratedSchema).toEqual(database.selectRows('SELECT sql FROM sqlite_schema'));
});
