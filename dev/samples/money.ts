import { MAX_NIGHT_COUNT } from '../../src/config/moneyLimits';
import { spendingCapsPreference } from '../../src/services/budget/budgetPreferences';
import { saveExpense } from '../../src/services/budget/expenseRepository';
import { saveStay } from '../../src/services/claims/stayRepository';
import type { Dependencies } from '../../src/services/dependencies';
import { getToday } from '../../src/services/device/clock';
import { writePreference } from '../../src/services/preferences/preferenceRepository';
import type { Expense } from '../../src/utils/budget/expense';
import { addCalendarDays, listConsecutiveDates, type IsoDate } from '../../src/utils/calendar/isoDate';
import type { Stay } from '../../src/utils/claims/stay';
import { createExpense, createStay } from './support/moneyRecords';
import { seedReceipt, type ReceiptSeed } from './support/seedReceipt';

// Each sample adds to a household that another sample has seeded. The per diem rates are illustrations.

type MoneySeedDependencies = Pick<Dependencies, 'clock' | 'database' | 'fileStore' | 'randomSource'>;

const FAMILY_OF_FOUR = { age12OrOverCount: 2, under12Count: 2 };

function getPastDate({ clock }: MoneySeedDependencies, dayCount: number): IsoDate {
  return addCalendarDays(getToday(clock), -dayCount);
}

/** Stores a stay in which today is day `dayNumber`, and returns its check-in date. */
function seedStay(dependencies: MoneySeedDependencies, dayNumber: number, overrides: Partial<Stay>): IsoDate {
  const checkInDate = getPastDate(dependencies, dayNumber - 1);
  saveStay(dependencies.database, createStay({ checkInDate, ...overrides }));
  return checkInDate;
}

function seedHotelBill(
  dependencies: MoneySeedDependencies,
  date: IsoDate,
  nightCount: number,
  seed: ReceiptSeed = {},
): void {
  const amountCents = nightCount * 16_900;
  seedReceipt(dependencies, { kind: 'lodging', date, nightCount, amountCents, photoCount: 1, ...seed });
}

function seedMeals(dependencies: MoneySeedDependencies, startDate: IsoDate, dayCount: number): void {
  listConsecutiveDates(startDate, dayCount).forEach((date, dayIndex) => {
    const variationCents = ((dayIndex * 7) % 11) * 130;
    const seeds: ReceiptSeed[] = [
      { kind: 'breakfast', amountCents: 1240 + variationCents, currency: 'EUR', note: 'Bäckerei Müller' },
      { kind: 'dinner', amountCents: 4250 + 4 * variationCents, currency: 'EUR' },
    ];
    if (dayIndex % 7 === 3) seeds.push({ kind: 'groceries', amountCents: 16_418, note: 'Commissary' });
    if (dayIndex % 7 === 4) seeds.push({ kind: 'laundry', amountCents: 850, photoCount: 0 });
    for (const seed of seeds) seedReceipt(dependencies, { date, photoCount: 1, ...seed });
  });
}

/** Expenses in both currencies: within the euro cap and over the dollar cap. */
export function seedBudget(dependencies: MoneySeedDependencies): void {
  const expenses: Partial<Expense>[] = [
    { amountCents: 8640, category: 'food', currency: 'USD', note: 'First commissary run' },
    { amountCents: 38_990, category: 'household', note: 'Wardrobes and lamps' },
    { amountCents: 290_000, category: 'deposits', note: 'Rental deposit' },
    { amountCents: 74_500, category: 'transport', note: 'Rental car, two weeks' },
    { amountCents: 4250, category: 'food' },
    { amountCents: 48_000, category: 'other', currency: 'USD', note: 'Kennel' },
  ];
  expenses.forEach((expense, index) => {
    const date = getPastDate(dependencies, Math.floor(index / 2));
    saveExpense(dependencies.database, createExpense({ ...expense, date }));
  });
  writePreference(dependencies.database, spendingCapsPreference, { USD: 50_000, EUR: 600_000 });
}

/** Night 24 of 30: the first claim is paid, the second is ready to file. */
export function seedTlaStay(dependencies: MoneySeedDependencies): void {
  const checkInDate = seedStay(dependencies, 24, {
    id: 'sample-tla',
    occupants: FAMILY_OF_FOUR,
    hasKitchen: true,
    filings: [{ firstDayNumber: 1, dayCount: 10, status: 'paid' }],
  });
  seedHotelBill(dependencies, checkInDate, 10);
  seedHotelBill(dependencies, addCalendarDays(checkInDate, 10), 14, { photoCount: 2 });
}

/** Night 24 of 30. The sponsor came alone, and the family joined on night 15 in a suite with a kitchen. */
export function seedLateArrivalStay(dependencies: MoneySeedDependencies): void {
  const checkInDate = seedStay(dependencies, 24, {
    id: 'sample-late-arrival',
    occupants: { age12OrOverCount: 1, under12Count: 0 },
    occupancyChanges: [{ startDate: getPastDate(dependencies, 9), ...FAMILY_OF_FOUR, hasKitchen: true }],
  });
  seedHotelBill(dependencies, checkInDate, 14, { amountCents: 14 * 11_900 });
  seedHotelBill(dependencies, addCalendarDays(checkInDate, 14), 10);
}

/** Day 8, with one night unlogged and a rate change on day 5. */
export function seedTqsaStay(dependencies: MoneySeedDependencies): void {
  const rates = { lodgingRateCents: 20_000, mealsRateCents: 10_000, exchangeRateMicros: 1_080_000 };
  const rateChanges = [{ ...rates, startDate: getPastDate(dependencies, 3), lodgingRateCents: 21_000 }];
  const checkInDate = seedStay(dependencies, 8, {
    id: 'sample-tqsa',
    allowance: 'tqsa',
    dayLimit: 90,
    rates,
    rateChanges,
  });
  seedHotelBill(dependencies, checkInDate, 5);
  seedHotelBill(dependencies, addCalendarDays(checkInDate, 6), 2);
  seedMeals(dependencies, checkInDate, 8);
}

/** Day 58, three days before the ceiling drops, with euros but no exchange rate. */
export function seedLongTqsaStay(dependencies: MoneySeedDependencies): void {
  const checkInDate = seedStay(dependencies, 58, { id: 'sample-long-tqsa', allowance: 'tqsa', dayLimit: 90 });
  seedHotelBill(dependencies, checkInDate, 58);
  seedMeals(dependencies, checkInDate, 58);
}

/** Night 34 of 30, without per diem rates or receipts. */
export function seedOverdueStay(dependencies: MoneySeedDependencies): void {
  const rates = { lodgingRateCents: null, mealsRateCents: null, exchangeRateMicros: null };
  seedStay(dependencies, 34, { id: 'sample-overdue', rates });
}

/** Six nights without an allowance that ended yesterday. */
export function seedExpenseReportStay(dependencies: MoneySeedDependencies): void {
  const checkInDate = seedStay(dependencies, 8, {
    id: 'sample-report',
    allowance: 'none',
    checkOutDate: getPastDate(dependencies, 1),
    dayLimit: MAX_NIGHT_COUNT,
    rates: { lodgingRateCents: null, mealsRateCents: null, exchangeRateMicros: 1_080_000 },
  });
  seedHotelBill(dependencies, checkInDate, 6, { currency: 'EUR' });
  seedMeals(dependencies, checkInDate, 7);
}
