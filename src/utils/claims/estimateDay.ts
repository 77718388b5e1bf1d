import type { IsoDate } from '../calendar/isoDate';
import type { AllowanceRules } from '../content/allowanceSchema';
import {
  calculateTlaDayCents,
  calculateTlaLodgingCeilingCents,
  calculateTlaMealsCents,
  listTlaSharePercents,
  calculateTqsaCeilingCents,
  listTqsaSharePercents,
} from './dailyAllowance';
import { countNights, type Occupancy, type Stay } from './stay';
import { getOccupancyOnDate, getRatesOnDate } from './stayChanges';

/** One day's result with the inputs that explain it. All amounts are dollars. */
export type DayEstimate = {
  occupancy: Occupancy;
  lodgingRateCents: number;
  mealsRateCents: number;
  sharePercents: number[];
  isMealsRateHalved: boolean;
  /** Limits lodging under TLA, and all spending under TQSA. */
  ceilingCents: number;
  flatMealsCents: number;
  allowedCents: number;
};

type DayInput = { date: IsoDate; dayNumber: number; spentCents: number };

function isExemptFromKitchenRule({ tla }: AllowanceRules, stay: Stay, dayNumber: number): boolean {
  return tla.hasFullMealsOnFirstAndLastDay && (dayNumber === 1 || dayNumber === countNights(stay));
}

/** Returns null if the stay has no allowance or a per diem rate is missing. */
export function estimateDay(
  rules: AllowanceRules,
  stay: Stay,
  { date, dayNumber, spentCents }: DayInput,
): DayEstimate | null {
  const { allowance, stayType } = stay;
  const { lodgingRateCents, mealsRateCents } = getRatesOnDate(stay, date);
  if (allowance === 'none' || lodgingRateCents === null || mealsRateCents === null) return null;
  const occupancy = getOccupancyOnDate(stay, date);

  if (allowance === 'tla') {
    const isMealsRateHalved = occupancy.hasKitchen && !isExemptFromKitchenRule(rules, stay, dayNumber);
    const day = {
      occupants: occupancy,
      lodgingRateCents,
      mealsRateCents,
      lodgingCostCents: spentCents,
      isMealsRateHalved,
    };
    return {
      occupancy,
      lodgingRateCents,
      mealsRateCents,
      sharePercents: listTlaSharePercents(rules, occupancy),
      isMealsRateHalved,
      ceilingCents: calculateTlaLodgingCeilingCents(rules, day),
      flatMealsCents: calculateTlaMealsCents(rules, day),
      allowedCents: calculateTlaDayCents(rules, day),
    };
  }

  const day = { occupants: occupancy, perDiemCents: lodgingRateCents + mealsRateCents, stayType, dayNumber };
  const ceilingCents = calculateTqsaCeilingCents(rules, day);
  return {
    occupancy,
    lodgingRateCents,
    mealsRateCents,
    sharePercents: listTqsaSharePercents(rules, day),
    isMealsRateHalved: false,
    ceilingCents,
    flatMealsCents: 0,
    allowedCents: Math.min(spentCents, ceilingCents),
  };
}
