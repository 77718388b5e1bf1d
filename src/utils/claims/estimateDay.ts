import type { AllowanceRules } from '../content/allowanceSchema';
import {
  calculateTlaDayCents,
  calculateTlaLodgingCeilingCents,
  calculateTlaMealsCents,
  listTlaSharePercents,
  calculateTqsaCeilingCents,
  listTqsaSharePercents,
} from './dailyAllowance';
import { countNights, type Stay, type StayRates } from './stay';

/** One day's result with the inputs that explain it. All amounts are dollars. */
export type DayEstimate = {
  lodgingRateCents: number;
  mealsRateCents: number;
  sharePercents: number[];
  isMealsRateHalved: boolean;
  /** Limits lodging under TLA, and all spending under TQSA. */
  ceilingCents: number;
  flatMealsCents: number;
  allowedCents: number;
};

type DayInput = { dayNumber: number; rates: StayRates; spentCents: number };

function isKitchenDay({ tla }: AllowanceRules, stay: Stay, dayNumber: number): boolean {
  const isFirstOrLastDay = dayNumber === 1 || dayNumber === countNights(stay);
  return stay.hasKitchen && !(isFirstOrLastDay && tla.hasFullMealsOnFirstAndLastDay);
}

/** Returns null if the stay has no allowance or a per diem rate is missing. */
export function estimateDay(
  rules: AllowanceRules,
  stay: Stay,
  { dayNumber, rates, spentCents }: DayInput,
): DayEstimate | null {
  const { allowance, occupants, stayType } = stay;
  const { lodgingRateCents, mealsRateCents } = rates;
  if (allowance === 'none' || lodgingRateCents === null || mealsRateCents === null) return null;

  if (allowance === 'tla') {
    const isMealsRateHalved = isKitchenDay(rules, stay, dayNumber);
    const day = {
      occupants,
      lodgingRateCents,
      mealsRateCents,
      lodgingCostCents: spentCents,
      isMealsRateHalved,
    };
    return {
      lodgingRateCents,
      mealsRateCents,
      sharePercents: listTlaSharePercents(rules, occupants),
      isMealsRateHalved,
      ceilingCents: calculateTlaLodgingCeilingCents(rules, day),
      flatMealsCents: calculateTlaMealsCents(rules, day),
      allowedCents: calculateTlaDayCents(rules, day),
    };
  }

  const day = { occupants, perDiemCents: lodgingRateCents + mealsRateCents, stayType, dayNumber };
  const ceilingCents = calculateTqsaCeilingCents(rules, day);
  return {
    lodgingRateCents,
    mealsRateCents,
    sharePercents: listTqsaSharePercents(rules, day),
    isMealsRateHalved: false,
    ceilingCents,
    flatMealsCents: 0,
    allowedCents: Math.min(spentCents, ceilingCents),
  };
}
