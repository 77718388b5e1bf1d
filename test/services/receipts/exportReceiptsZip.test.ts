import { seedReceipt } from '../../../dev/samples/support/seedReceipt';
import { exportReceiptsZip } from '../../../src/services/receipts/exportReceiptsZip';
import { listReceipts } from '../../../src/services/receipts/receiptRepository';
import { groupEntriesByDate } from '../../../src/utils/receipts/receiptEntries';
import { readZipEntries } from '../../support/readZipEntries';
import { createStorageDependencies } from '../../support/testDatabase';

let dependencies;

beforeEach(async () => {
  dependencies = await createStorageDependencies();
});

async function exportAndRead() {
  const { database, fileStore } = dependencies;
  const entries = [...groupEntriesByDate(listReceipts(database)).values()].flat();
  const { path } = await exportReceiptsZip(fileStore, 'Receipts', entries, () => {});
  return readZipEntries(await fileStore.readBytes(path));
}

function seedBillAndDinner() {
  seedReceipt(dependencies, { kind: 'lodging', nightCount: 2, amountCents: 10_001, photoCount: 1 });
  seedReceipt(dependencies, { currency: 'EUR', note: 'Bäckerei Müller, "groß"', photoCount: 2 });
}

test('points each row of the CSV to its photos', async () => {
  seedBillAndDinner();

  const zipEntries = await exportAndRead();

  expect(zipEntries['receipts.csv'].toString().split('\r\n')).toEqual([
    '\uFEFFReceipt,Date,Kind,Amount,Currency,Part of bill,Note,Photos',
    '1,2027-06-15,Lodging,50.01,USD,Night 1 of 2 (total 100.01),,photos/001-2027-06-15-lodging-1.jpg',
    '2,2027-06-15,Dinner,42.50,EUR,,"Bäckerei Müller, ""groß""",photos/002-2027-06-15-dinner-1.jpg; photos/002-2027-06-15-dinner-2.jpg',
    '1,2027-06-16,Lodging,50.00,USD,Night 2 of 2 (total 100.01),,photos/001-2027-06-15-lodging-1.jpg',
  ]);
});

test('holds each photo once, also after the cache was cleared', async () => {
  seedBillAndDinner();
  dependencies.fileStore.clearDirectory('cache/');

  expect(Object.keys(await exportAndRead())).toEqual([
    'receipts.csv',
    'photos/001-2027-06-15-lodging-1.jpg',
    'photos/002-2027-06-15-dinner-1.jpg',
    'photos/002-2027-06-15-dinner-2.jpg',
  ]);
});

describe('with a photo that is gone', () => {
  beforeEach(() => {
    seedReceipt(dependencies, { kind: 'lunch', photoPaths: ['receipt-photos/gone.jpg'] });
    seedReceipt(dependencies, { kind: 'dinner', photoCount: 1 });
  });

  test('flags its row', async () => {
    const zipEntries = await exportAndRead();

    expect(zipEntries['receipts.csv'].toString()).toContain('1,2027-06-15,Lunch,42.50,USD,,,Photo missing');
  });

  test('exports the rest', async () => {
    expect(Object.keys(await exportAndRead())).toEqual([
      'receipts.csv',
      'photos/002-2027-06-15-dinner-1.jpg',
    ]);
  });
});
