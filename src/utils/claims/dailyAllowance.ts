import type { AllowanceRules } from '../content/allowanceSchema';
import { calculatePercentCents } from '../money/cents';
import { countOccupants, type Occupants, type StayType } from './stay';

type AgeBandPercents = { age12OrOverPercent: number; under12Percent: number };
type TlaDay = {
  occupants: Occupants;
  lodgingRateCents: number;
  mealsRateCents: number;
  lodgingCostCents: number;
  isMealsRateHalved: boolean;
};
/** `dayNumber` starts at 1. `perDiemCents` is the lodging rate plus the meals rate. */
type TqsaDay = { occupants: Occupants; perDiemCents: number; stayType: StayType; dayNumber: number };

/** Returns one percentage for everyone but the `baseCount` oldest occupants, whom the base percentage covers. */
function listAdditionalPercents(
  occupants: Occupants,
  baseCount: number,
  percents: AgeBandPercents,
): number[] {
  const oldestFirstPercents = [
    ...Array<number>(occupants.age12OrOverCount).fill(percents.age12OrOverPercent),
    ...Array<number>(occupants.under12Count).fill(percents.under12Percent),
  ];
  return oldestFirstPercents.slice(baseCount);
}

export function sumPercents(percents: readonly number[]): number {
  return percents.reduce((total, percent) => total + percent, 0);
}

/** The terms whose sum is the household's share of the per diem rates. */
export function listTlaSharePercents({ tla }: AllowanceRules, occupants: Occupants): number[] {
  if (countOccupants(occupants) === 1) return [tla.oneOccupantPercent];
  return [tla.twoOccupantsPercent, ...listAdditionalPercents(occupants, 2, tla)];
}

export function calculateTlaLodgingCeilingCents(rules: AllowanceRules, day: TlaDay): number {
  return calculatePercentCents(day.lodgingRateCents, sumPercents(listTlaSharePercents(rules, day.occupants)));
}

export function calculateTlaMealsCents(rules: AllowanceRules, day: TlaDay): number {
  const sharePercent = sumPercents(listTlaSharePercents(rules, day.occupants));
  const mealsPercent = day.isMealsRateHalved ? rules.tla.kitchenMealsPercent : 100;
  return calculatePercentCents(day.mealsRateCents, (sharePercent * mealsPercent) / 100);
}

/** One day of Temporary Lodging Allowance: the lodging cost up to its ceiling, plus flat-rate meals. */
export function calculateTlaDayCents(rules: AllowanceRules, day: TlaDay): number {
  const lodgingCents = Math.min(day.lodgingCostCents, calculateTlaLodgingCeilingCents(rules, day));
  return lodgingCents + calculateTlaMealsCents(rules, day);
}

/** The terms whose sum is the household's share of the per diem on `day.dayNumber`. */
export function listTqsaSharePercents({ tqsa }: AllowanceRules, day: TqsaDay): number[] {
  const tiers = tqsa.tiers[day.stayType];
  const tier = tiers.findLast(({ firstDayNumber }) => firstDayNumber <= day.dayNumber) ?? tiers[0];
  return [tier.firstOccupantPercent, ...listAdditionalPercents(day.occupants, 1, tier)];
}

/** The most that Temporary Quarters Subsistence Allowance pays for one day. */
export function calculateTqsaCeilingCents(rules: AllowanceRules, day: TqsaDay): number {
  return calculatePercentCents(day.perDiemCents, sumPercents(listTqsaSharePercents(rules, day)));
}
