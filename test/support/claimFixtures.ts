import { createReceipt, createStay } from '../../dev/samples/support/moneyRecords';
import contentBundle from '../../src/config/contentBundle.json';
import { buildClaim } from '../../src/utils/claims/buildClaim';
import { listClaimPeriods } from '../../src/utils/claims/claimPeriods';
import { groupEntriesByDate } from '../../src/utils/receipts/receiptEntries';

export const rules = contentBundle.allowanceRules;

/** The per diem of createStay, and $1.10 for one euro. */
export const RATES_WITH_EXCHANGE_RATE = {
  lodgingRateCents: 20_000,
  mealsRateCents: 10_000,
  exchangeRateMicros: 1_100_000,
};
export const NO_RATES = { lodgingRateCents: null, mealsRateCents: null, exchangeRateMicros: null };

/** The default is ten nights at $150.00 from 15 June 2027. */
export function createHotelBill(overrides = {}) {
  return createReceipt({ kind: 'lodging', nightCount: 10, amountCents: 150_000, ...overrides });
}

/** `stay` overrides the defaults of createStay. By default the stay lies in the past. */
export function buildTestClaim({
  stay = {},
  otherStays = [],
  receipts = [],
  claimNumber = 1,
  today = '2028-01-01',
} = {}) {
  const claimedStay = createStay(stay);
  const context = {
    rules,
    stays: [claimedStay, ...otherStays],
    entriesByDate: groupEntriesByDate(receipts),
    today,
  };
  return buildClaim(context, listClaimPeriods(rules, claimedStay, today)[claimNumber - 1]);
}
