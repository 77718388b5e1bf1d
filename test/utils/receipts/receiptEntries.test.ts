import { createReceipt } from '../../../dev/samples/support/moneyRecords';
import { groupEntriesByDate } from '../../../src/utils/receipts/receiptEntries';

test('spreads a hotel bill over its nights across a month end', () => {
  const bill = createReceipt({ kind: 'lodging', date: '2027-10-30', nightCount: 3, amountCents: 10_000 });

  expect([...groupEntriesByDate([bill]).values()].flat()).toMatchObject([
    { date: '2027-10-30', amountCents: 3334 },
    { date: '2027-10-31', amountCents: 3333 },
    { date: '2027-11-01', amountCents: 3333 },
  ]);
});

test('orders the dates from earliest to latest', () => {
  const receipts = [createReceipt({ date: '2027-06-17' }), createReceipt({ date: '2027-06-15' })];

  expect([...groupEntriesByDate(receipts).keys()]).toEqual(['2027-06-15', '2027-06-17']);
});

test('lists lodging first, then the meals in order', () => {
  const receipts = ['dinner', 'lodging', 'breakfast'].map((kind) => createReceipt({ kind }));

  const entries = groupEntriesByDate(receipts).get('2027-06-15');

  expect(entries.map(({ receipt }) => receipt.kind)).toEqual(['lodging', 'breakfast', 'dinner']);
});
