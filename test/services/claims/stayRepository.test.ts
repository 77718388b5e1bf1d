import { createStay } from '../../../dev/samples/support/moneyRecords';
import { listStays, saveStay } from '../../../src/services/claims/stayRepository';
import { RATES_WITH_EXCHANGE_RATE } from '../../support/claimFixtures';
import { openMigratedDatabase } from '../../support/testDatabase';

const stay = createStay({
  checkOutDate: '2027-07-26',
  hasKitchen: true,
  occupancyChanges: [{ startDate: '2027-06-29', age12OrOverCount: 2, under12Count: 1, hasKitchen: true }],
  rateChanges: [{ ...RATES_WITH_EXCHANGE_RATE, startDate: '2027-07-01' }],
  filings: [{ firstDayNumber: 1, dayCount: 10, status: 'paid' }],
});

test('reads back a stay with its changes and filings', async () => {
  const database = await openMigratedDatabase();

  saveStay(database, stay);

  expect(listStays(database)).toEqual([stay]);
});

test('removes the changes and filings that a saved stay no longer has', async () => {
  const database = await openMigratedDatabase();
  saveStay(database, stay);

  saveStay(database, { ...stay, occupancyChanges: [], rateChanges: [], filings: [] });

  expect(listStays(database)).toMatchObject([{ occupancyChanges: [], rateChanges: [], filings: [] }]);
});
