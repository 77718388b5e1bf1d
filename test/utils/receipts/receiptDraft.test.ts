import * as v from 'valibot';
import { createReceipt } from '../../../dev/samples/support/moneyRecords';
import { describeLodgingOverlap, describeNights } from '../../../src/utils/receipts/describeReceipt';
import {
  convertReceiptToDraft,
  createReceiptDraft,
  createReceiptSchema,
  getDefaultKind,
} from '../../../src/utils/receipts/receiptDraft';
import { createHotelBill } from '../../support/claimFixtures';

test.each([
  ['07:30', 'breakfast'],
  ['12:15', 'lunch'],
  ['19:00', 'dinner'],
  ['00:30', 'dinner'],
])('defaults the kind at %s to %s', (time, expected) => {
  expect(getDefaultKind(time)).toBe(expected);
});

test.each([
  ['lunch', 'USD'],
  ['lodging', 'EUR'],
])('defaults %s to %s after a euro hotel bill and a dollar meal', (kind, expected) => {
  const receipts = [createReceipt({ kind: 'lodging', currency: 'EUR' }), createReceipt({ currency: 'USD' })];

  expect(createReceiptDraft(kind, '2027-06-16', receipts).currency).toBe(expected);
});

test('changes nothing when a receipt is reopened and saved', () => {
  const receipt = createReceipt({ kind: 'lodging', nightCount: 7, amountCents: 123_400, note: 'Inn' });
  const draft = convertReceiptToDraft(receipt);

  expect({ id: receipt.id, ...v.parse(createReceiptSchema(draft), draft) }).toEqual(receipt);
});

test('ignores the night count after the kind changes from lodging', () => {
  const draft = { ...convertReceiptToDraft(createReceipt({ kind: 'dinner' })), nightCount: '7' };

  expect(v.parse(createReceiptSchema(draft), draft).nightCount).toBe(1);
});

test('restates a hotel bill with its check-out morning and nightly price', () => {
  const draft = convertReceiptToDraft(
    createReceipt({ kind: 'lodging', nightCount: 10, amountCents: 169_000 }),
  );

  expect(describeNights(draft)).toBe('Up to the morning of Fri, Jun 25, at $169.00 a night.');
});

test.each([
  ['2027-06-25', null],
  ['2027-06-24', 'Another bill covers the night of Thu, Jun 24.'],
  ['2027-06-15', 'Another bill covers 10 of these nights, from Tue, Jun 15.'],
])('compares a hotel bill from %s with one for ten nights from 15 June', (date, expected) => {
  const draft = convertReceiptToDraft(createHotelBill({ date }));

  expect(describeLodgingOverlap(draft, [createHotelBill()])).toBe(expected);
});
