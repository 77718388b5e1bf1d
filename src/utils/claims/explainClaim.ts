import type { IsoDate } from '../calendar/isoDate';
import type { AllowanceRules } from '../content/allowanceSchema';
import { formatExchangeRate } from '../money/exchangeRate';
import { formatDollars, formatMoney } from '../money/formatMoney';
import { joinDetails } from '../text/joinDetails';
import type { Claim, ClaimDay } from './buildClaim';
import { sumPercents } from './dailyAllowance';
import { describeOccupants } from './describeStay';
import type { Allowance, Stay } from './stay';

type CalculationLine = { label: string; formula: string; result: string };
/** The lines that apply to each day from `startDate` to `endDate`. */
type CalculationStep = { startDate: IsoDate; endDate: IsoDate; lines: CalculationLine[] };

const METHOD_DESCRIPTIONS: Record<Allowance, string> = {
  tla: 'Each night counts the lodging you paid, up to the ceiling, plus a flat rate for meals.',
  tqsa: 'Each day counts what you spent on lodging, meals and laundry, up to that day’s ceiling.',
  none: 'Each day adds up its receipts.',
};

export const FLAT_MEALS_NOTE = 'Meals are flat-rate: meal receipts don’t raise TLA.';

/** Names the logged receipts that the estimate leaves out, if there can be any. */
export function findExclusionNote({ stay, checkOutDay }: Claim): string | null {
  if (checkOutDay && stay.allowance !== 'none') {
    return 'Receipts from check-out day are exported but aren’t in the estimate. Ask whether they count.';
  }
  return stay.allowance === 'tla' ? `${FLAT_MEALS_NOTE} Only hotel bills go into this claim.` : null;
}

export function explainMethod({ allowance }: Stay): string {
  const description = METHOD_DESCRIPTIONS[allowance];
  return allowance === 'none'
    ? description
    : `${description} The office that pays you decides the final amount.`;
}

function listAllowanceLines(
  rules: AllowanceRules,
  { allowance }: Stay,
  { estimate }: ClaimDay,
): CalculationLine[] {
  if (!estimate) return [];
  const share = `${sumPercents(estimate.sharePercents)}%`;
  const shareTerms = estimate.sharePercents.map((percent) => `${percent}%`).join(' + ');
  const occupantsText = describeOccupants(estimate.occupancy);
  const shareLine = {
    label: 'Share of the per diem',
    formula: estimate.sharePercents.length === 1 ? occupantsText : `${occupantsText}: ${shareTerms}`,
    result: share,
  };
  const lodgingRate = formatDollars(estimate.lodgingRateCents);
  const mealsRate = formatDollars(estimate.mealsRateCents);
  const ceiling = formatDollars(estimate.ceilingCents);
  if (allowance === 'tqsa') {
    return [
      shareLine,
      {
        label: 'Daily ceiling',
        formula: `${share} of (${lodgingRate} lodging + ${mealsRate} meals)`,
        result: ceiling,
      },
    ];
  }
  const kitchenText = estimate.isMealsRateHalved
    ? `, then ${rules.tla.kitchenMealsPercent}% for the kitchen`
    : ', in full on the first and last day';
  return [
    shareLine,
    { label: 'Lodging ceiling', formula: `${share} of ${lodgingRate}`, result: ceiling },
    {
      label: 'Flat-rate meals',
      formula: `${share} of ${mealsRate}${estimate.occupancy.hasKitchen ? kitchenText : ''}`,
      result: formatDollars(estimate.flatMealsCents),
    },
  ];
}

function listExchangeLines({ totals }: Claim, { exchangeRateMicros }: ClaimDay): CalculationLine[] {
  if (totals.EUR === 0 || exchangeRateMicros === null) return [];
  return [{ label: 'Exchange rate', formula: '€1.00', result: `$${formatExchangeRate(exchangeRateMicros)}` }];
}

/** Returns one step for each run of consecutive days that are calculated the same way. */
export function listCalculationSteps(rules: AllowanceRules, claim: Claim): CalculationStep[] {
  const steps: CalculationStep[] = [];
  for (const day of claim.days) {
    const lines = [...listAllowanceLines(rules, claim.stay, day), ...listExchangeLines(claim, day)];
    const lastStep = steps.at(-1);
    if (lastStep && JSON.stringify(lastStep.lines) === JSON.stringify(lines)) lastStep.endDate = day.date;
    else steps.push({ startDate: day.date, endDate: day.date, lines });
  }
  return steps.filter(({ lines }) => lines.length > 0);
}

/** "$320.00 lodging, capped at $300.00 + $75.00 meals" */
export function explainDay(
  allowance: Allowance,
  { spentCents, unconvertedEuroCents, estimate }: ClaimDay,
): string {
  const isCapped = estimate !== null && spentCents > estimate.ceilingCents;
  const spentText = `${formatDollars(spentCents)} ${allowance === 'tla' ? 'lodging' : 'spent'}`;
  const capText = isCapped ? `, capped at ${formatDollars(estimate.ceilingCents)}` : '';
  const mealsText = estimate?.flatMealsCents ? ` + ${formatDollars(estimate.flatMealsCents)} meals` : '';
  return joinDetails([
    spentText + capText + mealsText,
    unconvertedEuroCents > 0 && `${formatMoney(unconvertedEuroCents, 'EUR')} not converted`,
  ]);
}

/** Returns null unless the allowance can also be calculated over the whole period. */
export function explainWholePeriod({ estimate }: Claim): string | null {
  if (!estimate || estimate.wholePeriodCents === null) return null;
  const resultText =
    estimate.wholePeriodCents === estimate.dayByDayCents
      ? 'the same'
      : formatDollars(estimate.wholePeriodCents);
  return `Some offices compare the whole period’s spending with the sum of its ceilings. That way the estimate is ${resultText}.`;
}
