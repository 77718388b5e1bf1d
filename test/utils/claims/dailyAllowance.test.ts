import { calculateTlaDayCents, calculateTqsaCeilingCents } from '../../../src/utils/claims/dailyAllowance';
import { rules } from '../../support/claimFixtures';

describe('published examples', () => {
  test('pays a member alone $120.90 of TLA (source af-tla)', () => {
    const day = {
      occupants: { age12OrOverCount: 1, under12Count: 0 },
      lodgingRateCents: 11_600,
      mealsRateCents: 7000,
      lodgingCostCents: 11_600,
      isMealsRateHalved: false,
    };

    expect(calculateTlaDayCents(rules, day)).toBe(12_090);
  });

  test('pays a family of four with a kitchen $169.50 of TLA (source navy-2)', () => {
    const day = {
      occupants: { age12OrOverCount: 2, under12Count: 2 },
      lodgingRateCents: 7600,
      mealsRateCents: 7400,
      lodgingCostCents: 13_800,
      isMealsRateHalved: true,
    };

    expect(calculateTlaDayCents(rules, day)).toBe(16_950);
  });

  test.each(['arrival', 'departure'])(
    'sets a TQSA %s ceiling of $372.30 for five (sources tqsa-in, tqsa-out)',
    (stayType) => {
      const day = {
        occupants: { age12OrOverCount: 3, under12Count: 2 },
        perDiemCents: 14_600,
        stayType,
        dayNumber: 1,
      };

      expect(calculateTqsaCeilingCents(rules, day)).toBe(37_230);
    },
  );
});

describe('TLA', () => {
  const day = {
    occupants: { age12OrOverCount: 2, under12Count: 0 },
    lodgingRateCents: 20_000,
    mealsRateCents: 10_000,
    lodgingCostCents: 0,
    isMealsRateHalved: false,
  };

  test.each([
    [1, 0, 6500],
    [2, 0, 10_000],
    [1, 1, 10_000],
    [2, 1, 12_500],
    [1, 2, 12_500],
    [3, 0, 13_500],
    [4, 2, 22_000],
  ])(
    'pays %i older and %i younger occupants %i cents of a $100 meals rate',
    (age12OrOverCount, under12Count, expected) => {
      expect(calculateTlaDayCents(rules, { ...day, occupants: { age12OrOverCount, under12Count } })).toBe(
        expected,
      );
    },
  );

  test('pays only the actual cost of lodging below the ceiling', () => {
    expect(calculateTlaDayCents(rules, { ...day, lodgingCostCents: 15_000 })).toBe(25_000);
  });

  test('takes its percentages from the content', () => {
    const editedRules = { ...rules, tla: { ...rules.tla, twoOccupantsPercent: 90 } };

    expect(calculateTlaDayCents(editedRules, day)).toBe(9000);
  });
});

describe('TQSA', () => {
  const day = {
    occupants: { age12OrOverCount: 2, under12Count: 1 },
    perDiemCents: 10_000,
    stayType: 'arrival',
  };

  test.each([
    [30, 16_500],
    [31, 14_500],
    [60, 14_500],
    [61, 12_500],
    [150, 12_500],
  ])('limits arrival day %i to %i cents of a $100 per diem', (dayNumber, expected) => {
    expect(calculateTqsaCeilingCents(rules, { ...day, dayNumber })).toBe(expected);
  });
});
