import type { Expense } from '../../../src/utils/budget/expense';
import type { Stay } from '../../../src/utils/claims/stay';
import type { Receipt } from '../../../src/utils/receipts/receipt';
import { webCryptoRandomSource } from '../../fakes/webCryptoRandomSource';

/** The default is €42.50 for food on 15 June 2027. */
export function createExpense(overrides: Partial<Expense> = {}): Expense {
  return {
    id: webCryptoRandomSource.createUuid(),
    amountCents: 4250,
    currency: 'EUR',
    category: 'food',
    date: '2027-06-15',
    note: '',
    ...overrides,
  };
}

/** The default is a $42.50 dinner on 15 June 2027, without a photo. */
export function createReceipt(overrides: Partial<Receipt> = {}): Receipt {
  return {
    id: webCryptoRandomSource.createUuid(),
    amountCents: 4250,
    currency: 'USD',
    kind: 'dinner',
    date: '2027-06-15',
    nightCount: 1,
    note: '',
    photoPaths: [],
    ...overrides,
  };
}

/** The default is a couple's arrival TLA from 15 June 2027, at sample rates of $200 and $100. */
export function createStay(overrides: Partial<Stay> = {}): Stay {
  return {
    id: webCryptoRandomSource.createUuid(),
    allowance: 'tla',
    stayType: 'arrival',
    checkInDate: '2027-06-15',
    checkOutDate: null,
    dayLimit: 30,
    occupants: { age12OrOverCount: 2, under12Count: 0 },
    hasKitchen: false,
    occupancyChanges: [],
    rates: { lodgingRateCents: 20_000, mealsRateCents: 10_000, exchangeRateMicros: null },
    rateChanges: [],
    filings: [],
    ...overrides,
  };
}
