import type { AllowanceRules } from '../content/allowanceSchema';
import { calculatePercentCents } from '../money/cents';
import type { Occupants, StayType } from './stay';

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

/** Sums the percentages of everyone but the `baseCount` oldest occupants, whom the base percentage covers. */
function sumAdditionalPercents(occupants: Occupants, baseCount: number, percents: AgeBandPercents): number {
  const additionalCount = Math.max(0, occupants.age12OrOverCount + occupants.under12Count - baseCount);
  const age12OrOverCount = Math.max(0, occupants.age12OrOverCount - baseCount);
  const under12Count = additionalCount - age12OrOverCount;
  return age12OrOverCount * percents.age12OrOverPercent + under12Count * percents.under12Percent;
}

export function calculateTlaSharePercent({ tla }: AllowanceRules, occupants: Occupants): number {
  if (occupants.age12OrOverCount + occupants.under12Count === 1) return tla.oneOccupantPercent;
  return tla.twoOccupantsPercent + sumAdditionalPercents(occupants, 2, tla);
}

export function calculateTlaLodgingCeilingCents(rules: AllowanceRules, day: TlaDay): number {
  return calculatePercentCents(day.lodgingRateCents, calculateTlaSharePercent(rules, day.occupants));
}

export function calculateTlaMealsCents(rules: AllowanceRules, day: TlaDay): number {
  const sharePercent = calculateTlaSharePercent(rules, day.occupants);
  const mealsPercent = day.isMealsRateHalved ? rules.tla.kitchenMealsPercent : 100;
  return calculatePercentCents(day.mealsRateCents, (sharePercent * mealsPercent) / 100);
}

/** One day of Temporary Lodging Allowance: the lodging cost up to its ceiling, plus flat-rate meals. */
export function calculateTlaDayCents(rules: AllowanceRules, day: TlaDay): number {
  const lodgingCents = Math.min(day.lodgingCostCents, calculateTlaLodgingCeilingCents(rules, day));
  return lodgingCents + calculateTlaMealsCents(rules, day);
}

export function calculateTqsaSharePercent(
  { tqsa }: AllowanceRules,
  day: Omit<TqsaDay, 'perDiemCents'>,
): number {
  const tiers = tqsa.tiers[day.stayType];
  const tier = tiers.findLast(({ firstDayNumber }) => firstDayNumber <= day.dayNumber) ?? tiers[0];
  return tier.firstOccupantPercent + sumAdditionalPercents(day.occupants, 1, tier);
}

/** The most that Temporary Quarters Subsistence Allowance pays for one day. */
export function calculateTqsaCeilingCents(rules: AllowanceRules, day: TqsaDay): number {
  return calculatePercentCents(day.perDiemCents, calculateTqsaSharePercent(rules, day));
}
