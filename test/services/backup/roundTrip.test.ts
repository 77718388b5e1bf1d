import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { seedUnreadableDatabase } from '../../../dev/samples/backup';
import { createExpense } from '../../../dev/samples/support/moneyRecords';
import { seedReceipt } from '../../../dev/samples/support/seedReceipt';
import { createBackup } from '../../../src/services/backup/createBackup';
import { exportTables } from '../../../src/services/backup/tableRows';
import { saveExpense } from '../../../src/services/budget/expenseRepository';
import { saveTaskNotes } from '../../../src/services/checklist/checklistRepository';
import { readPairing } from '../../../src/services/pairing/pairingRepository';
import { readProfile } from '../../../src/services/profile/profileRepository';
import { listPhotoPaths, listReceipts } from '../../../src/services/receipts/receiptRepository';
import {
  createBackupBytes,
  createEmptyPhone,
  createSeededPhone,
  readUserData,
  restoreBytes,
} from './support/backupPhone';

const ZIP_SIGNATURES = [
  [0x50, 0x4b, 1, 2],
  [0x50, 0x4b, 3, 4],
  [0x50, 0x4b, 5, 6],
  [0x50, 0x4b, 7, 8],
];

const textArbitrary = fc.oneof(fc.string(), fc.string({ unit: 'grapheme' }));
const amountEntries = {
  amountCents: fc.integer({ min: 1, max: 10_000_000 }),
  currency: fc.constantFrom('EUR', 'USD'),
  note: textArbitrary,
};

/** Sizes include the chunk boundaries, and contents include ZIP's own signatures. */
const photoBytesArbitrary = fc
  .tuple(
    fc.oneof(fc.nat(3000), fc.constantFrom(0, 262_143, 262_144, 262_145, 600_001)),
    fc.oneof(fc.array(fc.nat(255), { minLength: 3 }), fc.constantFrom(...ZIP_SIGNATURES)),
  )
  .map(([byteCount, pattern]) => new Uint8Array(Buffer.alloc(byteCount, Buffer.from(pattern))));

const recordsArbitrary = fc.record({
  expenses: fc.array(fc.record(amountEntries)),
  receipts: fc.array(
    fc.record({ ...amountEntries, photoCount: fc.nat(5), photoBytes: photoBytesArbitrary }),
    { maxLength: 4 },
  ),
  notes: textArbitrary,
});

async function restoreOnNewPhone(oldPhone) {
  const newPhone = await createEmptyPhone();
  await restoreBytes(newPhone, await createBackupBytes(oldPhone));
  return newPhone;
}

test('backup then restore over other data gives equal records and photo bytes', async () => {
  const newPhone = await createSeededPhone();

  const property = fc.asyncProperty(recordsArbitrary, async ({ expenses, receipts, notes }) => {
    const oldPhone = await createSeededPhone();
    for (const expense of expenses) saveExpense(oldPhone.database, createExpense(expense));
    for (const receipt of receipts) seedReceipt(oldPhone, receipt);
    saveTaskNotes(oldPhone, { taskId: 'any-task', notes });

    await restoreBytes(newPhone, await createBackupBytes(oldPhone));

    expect(readUserData(newPhone)).toEqual(readUserData(oldPhone));
  });

  await fc.assert(property, { seed: 20270523, numRuns: 40 });
});

test('keeps the order in which receipts were added', async () => {
  const oldPhone = await createSeededPhone();
  for (const id of ['b', 'c', 'a']) seedReceipt(oldPhone, { id });

  const { database } = await restoreOnNewPhone(oldPhone);

  expect(
    listReceipts(database)
      .slice(0, 3)
      .map(({ id }) => id),
  ).toEqual(['a', 'c', 'b']);
});

test('keeps the device id, to which "Each of you" marks belong', async () => {
  const oldPhone = await createSeededPhone();

  const newPhone = await restoreOnNewPhone(oldPhone);

  expect(readProfile(newPhone.database).deviceId).toBe(readProfile(oldPhone.database).deviceId);
});

test('restores over a database that does not open', async () => {
  const oldPhone = await createSeededPhone();
  const newPhone = await createSeededPhone();
  seedUnreadableDatabase(newPhone);

  await restoreBytes(newPhone, await createBackupBytes(oldPhone));

  expect(readUserData(newPhone)).toEqual(readUserData(oldPhone));
});

test('ends the pairing of the phone that restores', async () => {
  const phone = await createSeededPhone();

  await restoreBytes(phone, await createBackupBytes(phone));

  expect(readPairing(phone.database)).toBeNull();
  expect([...phone.secretStore.secrets.keys()]).toEqual(['pendingUnpairs']);
});

test('writes neither the pairing key nor a pair id to the backup', async () => {
  const phone = await createSeededPhone();
  const { side: _side, ...secretFields } = JSON.parse(phone.secretStore.secrets.get('pairingSecret'));

  const backupText = strFromU8(await createBackupBytes(phone), true);

  expect(Object.values(secretFields).map((value) => backupText.includes(value))).toEqual([
    false,
    false,
    false,
  ]);
});

test('backs up the remaining photos if one is missing', async () => {
  const phone = await createSeededPhone();
  phone.fileStore.deleteFile(`documents/${listPhotoPaths(phone.database)[0]}`);

  const { photos, missingPhotoCount } = await createBackup(phone, () => {});

  expect([photos.length, missingPhotoCount]).toEqual([2, 1]);
});

test('includes a new table without being told about it', async () => {
  const { database } = await createEmptyPhone();
  database.executeScript("CREATE TABLE pets (name TEXT); INSERT INTO pets VALUES ('Rex')");

  expect(exportTables(database).pets).toEqual([{ name: 'Rex' }]);
});

test('writes a standard ZIP', async () => {
  const entries = unzipSync(await createBackupBytes(await createSeededPhone()));

  expect(Object.keys(entries)).toEqual([
    'hallo-k-town-backup.json',
    'records.json',
    'photos/0.jpg',
    'photos/1.jpg',
    'photos/2.jpg',
  ]);
});

test('reports the progress of a restore after each photo', async () => {
  const phone = await createSeededPhone();
  const fractions = [];

  await restoreBytes(phone, await createBackupBytes(phone), (fraction) => fractions.push(fraction));

  expect(fractions).toEqual([1 / 3, 2 / 3, 1]);
});
