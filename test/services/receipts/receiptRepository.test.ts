import { createReceipt } from '../../../dev/samples/support/moneyRecords';
import { listReceipts, saveReceipt } from '../../../src/services/receipts/receiptRepository';
import { openMigratedDatabase } from '../../support/testDatabase';

const FULL_DATE = '2027-06-20';
const DAY_FULL = { status: 'dayFull', date: FULL_DATE };

let database;

beforeEach(async () => {
  database = await openMigratedDatabase();
});

function saveMeals(receiptCount) {
  const receipts = Array.from({ length: receiptCount }, () => createReceipt({ date: FULL_DATE }));
  for (const receipt of receipts) saveReceipt(database, receipt);
  return receipts;
}

test('reads back a receipt with its photos in order and its note unchanged', () => {
  const receipt = createReceipt({
    note: "=1+1 '; --",
    photoPaths: ['receipt-photos/b.jpg', 'receipt-photos/a.jpg'],
  });

  saveReceipt(database, receipt);

  expect(listReceipts(database)).toEqual([receipt]);
});

test('stores no eleventh entry on a day', () => {
  saveMeals(11);

  expect(listReceipts(database)).toHaveLength(10);
});

test('refuses an edit that moves an entry to a full day', () => {
  const receipt = createReceipt({ date: '2027-06-19' });
  saveReceipt(database, receipt);
  saveMeals(10);

  expect(saveReceipt(database, { ...receipt, date: FULL_DATE })).toEqual(DAY_FULL);
});

test('accepts an edit within a full day', () => {
  const [receipt] = saveMeals(10);

  expect(saveReceipt(database, { ...receipt, amountCents: 100 })).toEqual({ status: 'saved' });
});

test('refuses a hotel bill whose last night is a full day', () => {
  saveMeals(10);

  expect(
    saveReceipt(database, createReceipt({ kind: 'lodging', date: '2027-06-18', nightCount: 3 })),
  ).toEqual(DAY_FULL);
});

test('counts a night of an earlier hotel bill as an entry', () => {
  saveReceipt(database, createReceipt({ kind: 'lodging', date: '2027-06-18', nightCount: 3 }));
  saveMeals(9);

  expect(saveReceipt(database, createReceipt({ date: FULL_DATE }))).toEqual(DAY_FULL);
});

test.each(['file:///photo.jpg', 'receipt-photos/../photo.jpg'])('rejects the photo path %s', (photoPath) => {
  expect(() => saveReceipt(database, createReceipt({ photoPaths: [photoPath] }))).toThrow('CHECK constraint');
});
