import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { SAMPLE_PHOTO_BYTES } from '../../../dev/samples/support/samplePhoto';
import {
  createBackupBytes,
  createEmptyPhone,
  createSeededPhone,
  editBackup,
  readUserData,
  restoreBytes,
} from './support/backupPhone';

let backupBytes;
let backedUpData;

beforeAll(async () => {
  const phone = await createSeededPhone();
  backupBytes = await createBackupBytes(phone);
  backedUpData = readUserData(phone);
});

function invertByte(byteIndex) {
  return backupBytes.with(byteIndex, ~backupBytes[byteIndex]);
}

function findByteIndex(text) {
  return Buffer.from(backupBytes).indexOf(text);
}

async function expectRejection(fileBytes, problem) {
  const phone = await createSeededPhone();
  const expectedData = readUserData(phone);

  await expect(restoreBytes(phone, fileBytes)).rejects.toMatchObject({ problem });

  expect(readUserData(phone)).toEqual(expectedData);
  expect(phone.secretStore.secrets.has('pairingSecret')).toBe(true);
}

test.each([
  ['an empty file', 'truncated', () => new Uint8Array()],
  ['the first half of a backup', 'truncated', () => backupBytes.slice(0, backupBytes.length / 2)],
  ['a backup without its last byte', 'truncated', () => backupBytes.slice(0, -1)],
  ['a short text file', 'foreign', () => strToU8('hello')],
  ['a photo', 'foreign', () => SAMPLE_PHOTO_BYTES],
  ['an exported receipts ZIP', 'foreign', () => zipSync({ 'receipts.csv': strToU8('Date,Amount') })],
  ['a changed byte in the records', 'corrupt', () => invertByte(findByteIndex('Wardrobes'))],
  ['a changed byte in the last photo', 'corrupt', () => invertByte(findByteIndex('photos/2.jpg') + 100)],
  ['a file of more than 4 GB', 'tooLarge', () => ({ length: 4_000_000_001 })],
])('rejects %s as %s and changes nothing', async (_description, problem, createFileBytes) => {
  await expectRejection(createFileBytes(), problem);
});

test.each([
  [
    'a later format',
    'newerVersion',
    ({ manifest }) => Object.assign(manifest, { formatVersion: 99, photoPaths: null }),
  ],
  ['a later schema', 'newerVersion', ({ manifest }) => (manifest.schemaVersion += 1)],
  ['10,001 photos', 'tooLarge', ({ manifest }) => (manifest.photoPaths = Array(10_001).fill('a'))],
  ['10 MB of records', 'tooLarge', ({ records }) => (records.expenses[0].note = 'a'.repeat(10_000_000))],
  ['a missing photo entry', 'corrupt', ({ entries }) => delete entries['photos/1.jpg']],
  ['a missing table', 'corrupt', ({ records }) => delete records.expenses],
  ['a missing column', 'corrupt', ({ records }) => delete records.appointments[0].time],
  ['a negative amount', 'corrupt', ({ records }) => (records.expenses[0].amount_cents = -1)],
  ['photos without their receipts', 'corrupt', ({ records }) => (records.receipts = [])],
  ['a malformed letter', 'corrupt', ({ records }) => (records.letters[0].fields = '7')],
  ['no household', 'corrupt', ({ records }) => (records.entries = [])],
])('rejects a backup with %s as %s and changes nothing', async (_description, problem, applyEdit) => {
  await expectRejection(editBackup(backupBytes, applyEdit), problem);
});

test.each(['../outside.jpg', 'receipt-photos/../outside.jpg', 'receipt-photos/a.jpg\0/../../outside.jpg'])(
  'rejects a photo record with the path %j',
  async (photoPath) => {
    const fileBytes = editBackup(backupBytes, ({ manifest, records }) => {
      records.receipt_photos[0].path = photoPath;
      manifest.photoPaths = [photoPath];
    });

    await expectRejection(fileBytes, 'corrupt');
  },
);

test('writes no file for an entry that the manifest does not list', async () => {
  const phone = await createEmptyPhone();
  const fileBytes = editBackup(backupBytes, ({ entries }) => (entries['../wipe-committed'] = strToU8('a')));

  await restoreBytes(phone, fileBytes);

  expect(readUserData(phone)).toEqual(backedUpData);
});

test('after a change to any one byte, restores the exact data or nothing', async () => {
  const property = fc.asyncProperty(fc.nat(backupBytes.length - 1), async (byteIndex) => {
    const phone = await createEmptyPhone();
    const emptyData = readUserData(phone);

    const expectedData = await restoreBytes(phone, invertByte(byteIndex)).then(
      () => backedUpData,
      () => emptyData,
    );

    expect(readUserData(phone)).toEqual(expectedData);
  });

  await fc.assert(property, { seed: 20270523, numRuns: 100 });
});
