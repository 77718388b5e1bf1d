import { createReceipt, createStay } from '../../../dev/samples/support/moneyRecords';
import {
  buildTestClaim,
  createHotelBill,
  NO_RATES,
  RATES_WITH_EXCHANGE_RATE,
} from '../../support/claimFixtures';

// The default stay is a couple's: TLA has a $200 lodging ceiling and $100 for meals; TQSA has a $375 ceiling.
const TQSA_STAY = { allowance: 'tqsa', dayLimit: 90 };

describe('TLA', () => {
  test('adds flat-rate meals to ten nights of lodging', () => {
    expect(buildTestClaim({ receipts: [createHotelBill()] }).estimate.dayByDayCents).toBe(250_000);
  });

  test('is not raised by a meal receipt', () => {
    const receipts = [createHotelBill(), createReceipt({ kind: 'dinner' })];

    expect(buildTestClaim({ receipts }).estimate.dayByDayCents).toBe(250_000);
  });

  test('applies one ceiling to two rooms on the same night', () => {
    expect(buildTestClaim({ receipts: [createHotelBill(), createHotelBill()] }).estimate.dayByDayCents).toBe(
      300_000,
    );
  });

  test('halves meals for a kitchen except on the first and last day', () => {
    const { days } = buildTestClaim({ stay: { hasKitchen: true, checkOutDate: '2027-06-19' } });

    expect(days.map(({ estimate }) => estimate.flatMealsCents)).toEqual([10_000, 5000, 5000, 10_000]);
  });

  test('takes only its own nights of a bill that spans two periods', () => {
    const receipts = [createHotelBill({ nightCount: 14, amountCents: 140_000 })];

    expect(buildTestClaim({ receipts, claimNumber: 2 }).totals).toEqual({ USD: 40_000, EUR: 0 });
  });

  test('counts no future day that has nothing logged', () => {
    expect(buildTestClaim({ today: '2027-06-17' }).estimate.dayByDayCents).toBe(30_000);
  });
});

describe('TQSA', () => {
  test('pays actual spending below the ceiling', () => {
    const receipts = [createHotelBill(), createReceipt({ kind: 'laundry', amountCents: 850 })];

    expect(buildTestClaim({ stay: TQSA_STAY, receipts }).estimate.dayByDayCents).toBe(150_850);
  });

  test('caps an expensive day in the day-by-day figure but not in the whole-period one', () => {
    const receipts = [createReceipt({ kind: 'groceries', amountCents: 50_000 })];

    expect(buildTestClaim({ stay: TQSA_STAY, receipts }).estimate).toEqual({
      dayByDayCents: 37_500,
      wholePeriodCents: 50_000,
    });
  });

  test('applies the lower ceiling in the second period', () => {
    const receipts = [createReceipt({ date: '2027-07-15', amountCents: 50_000 })];

    expect(buildTestClaim({ stay: TQSA_STAY, receipts, claimNumber: 2 }).estimate.dayByDayCents).toBe(33_000);
  });
});

describe('an occupancy change', () => {
  const ONE_ADULT = { age12OrOverCount: 1, under12Count: 0 };
  const FAMILY_OF_FOUR = { age12OrOverCount: 2, under12Count: 2, hasKitchen: false };

  test('raises TLA from the night on which the family arrives', () => {
    const stay = { occupants: ONE_ADULT, occupancyChanges: [{ ...FAMILY_OF_FOUR, startDate: '2027-06-19' }] };

    // 4 × ($130 + $65) + 6 × ($150 + $150)
    expect(buildTestClaim({ stay, receipts: [createHotelBill()] }).estimate.dayByDayCents).toBe(258_000);
  });

  test('lasts until the next one', () => {
    const occupancyChanges = [
      { ...FAMILY_OF_FOUR, startDate: '2027-06-16' },
      { ...ONE_ADULT, hasKitchen: false, startDate: '2027-06-18' },
    ];

    const { days } = buildTestClaim({ stay: { occupancyChanges, checkOutDate: '2027-06-19' } });

    expect(days.map(({ estimate }) => estimate.ceilingCents)).toEqual([20_000, 30_000, 30_000, 13_000]);
  });

  test('halves TLA meals from the night with a kitchen', () => {
    const occupancyChanges = [{ ...FAMILY_OF_FOUR, hasKitchen: true, startDate: '2027-06-17' }];

    const { days } = buildTestClaim({ stay: { occupancyChanges, checkOutDate: '2027-06-19' } });

    expect(days.map(({ estimate }) => estimate.flatMealsCents)).toEqual([10_000, 10_000, 7500, 15_000]);
  });

  test('does not restart the TQSA tiers', () => {
    const occupancyChanges = [{ ...FAMILY_OF_FOUR, startDate: '2027-07-10' }];

    const { days } = buildTestClaim({ stay: { ...TQSA_STAY, occupancyChanges }, claimNumber: 2 });

    expect(days[0]).toMatchObject({ date: '2027-07-15', estimate: { sharePercents: [65, 45, 35, 35] } });
  });
});

describe('euros', () => {
  const receipts = [createReceipt({ currency: 'EUR', amountCents: 5000 })];

  test('stay out of the estimate until a rate is entered', () => {
    expect(buildTestClaim({ stay: TQSA_STAY, receipts })).toMatchObject({
      estimate: { dayByDayCents: 0 },
      unconvertedEuroCents: 5000,
    });
  });

  test('enter the estimate at the typed rate and remain euros in the totals', () => {
    const claim = buildTestClaim({ stay: { ...TQSA_STAY, rates: RATES_WITH_EXCHANGE_RATE }, receipts });

    expect(claim).toMatchObject({ estimate: { dayByDayCents: 5500 }, totals: { USD: 0, EUR: 5000 } });
  });
});

describe('rates', () => {
  test('give no estimate while one is missing', () => {
    expect(
      buildTestClaim({ stay: { rates: { ...NO_RATES, lodgingRateCents: 20_000 } } }).estimate,
    ).toBeNull();
  });

  test('change from their start date on, and a blank one keeps its value', () => {
    const rateChanges = [{ ...NO_RATES, startDate: '2027-06-16', mealsRateCents: 12_000 }];

    const { days } = buildTestClaim({ stay: { rateChanges, checkOutDate: '2027-06-17' } });

    expect(days.map(({ estimate }) => estimate)).toMatchObject([
      { ceilingCents: 20_000, flatMealsCents: 10_000 },
      { ceilingCents: 20_000, flatMealsCents: 12_000 },
    ]);
  });
});

describe('a receipt on check-out day', () => {
  const stay = { ...TQSA_STAY, checkOutDate: '2027-06-20' };
  const receipts = [createReceipt({ date: '2027-06-20', amountCents: 1800 })];

  test('is listed but not estimated', () => {
    expect(buildTestClaim({ stay, receipts })).toMatchObject({
      totals: { USD: 1800 },
      estimate: { dayByDayCents: 0 },
    });
  });

  test('is left to a stay that begins that day', () => {
    const otherStays = [createStay({ checkInDate: '2027-06-20' })];

    expect(buildTestClaim({ stay, otherStays, receipts }).entries).toEqual([]);
  });
});
