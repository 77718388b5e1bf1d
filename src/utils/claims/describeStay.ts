import { formatShortDate } from '../calendar/formatDate';
import type { IsoDate } from '../calendar/isoDate';
import { formatExchangeRate } from '../money/exchangeRate';
import { formatDollars } from '../money/formatMoney';
import { formatCount } from '../text/formatCount';
import { joinDetails } from '../text/joinDetails';
import type { ClaimPeriod } from './claimPeriods';
import { ALLOWANCE_TERMS } from './describeClaim';
import { countNights, getRatesOnDate, type Stay, type StayRates } from './stay';
import type { StayDraft } from './stayDraft';

/** "Jun 15 to Jul 26 · 41 nights approved" */
export function describeStayLength(
  { allowance, checkInDate, checkOutDate, dayLimit }: Stay,
  today: IsoDate,
): string {
  const checkInText = formatShortDate(checkInDate, today);
  return joinDetails([
    checkOutDate === null
      ? `From ${checkInText}, no check-out yet`
      : `${checkInText} to ${formatShortDate(checkOutDate, today)}`,
    allowance !== 'none' && `${formatCount(dayLimit, ALLOWANCE_TERMS[allowance].dayNoun)} approved`,
  ]);
}

/** "$200.00 lodging · $100.00 meals · $1.08 a euro" */
export function describeRates({ lodgingRateCents, mealsRateCents, exchangeRateMicros }: StayRates): string {
  const ratesText = joinDetails([
    lodgingRateCents !== null && `${formatDollars(lodgingRateCents)} lodging`,
    mealsRateCents !== null && `${formatDollars(mealsRateCents)} meals`,
    exchangeRateMicros !== null && `$${formatExchangeRate(exchangeRateMicros)} a euro`,
  ]);
  return ratesText || 'None entered';
}

/** "$200.00 lodging · $100.00 meals · New rates from Jul 1" */
export function describePeriodRates({ stay, startDate, endDate }: ClaimPeriod): string {
  const changeTexts = stay.rateChanges
    .filter((change) => startDate < change.startDate && change.startDate <= endDate)
    .map((change) => `New rates from ${formatShortDate(change.startDate)}`);
  return joinDetails([describeRates(getRatesOnDate(stay, startDate)), ...changeTexts]);
}

/** "41 nights in all, 11 more than approved. Ask for an extension." */
export function describeCheckOut(draft: StayDraft): string {
  const nightCount = countNights(draft);
  if (draft.checkOutDate === null || nightCount < 1) return 'Leave it open until you know.';
  const totalText = `${formatCount(nightCount, 'night')} in all`;
  const excessNightCount = nightCount - Number(draft.dayLimit);
  return draft.allowance !== 'none' && excessNightCount > 0
    ? `${totalText}, ${excessNightCount} more than approved. Ask for an extension.`
    : `${totalText}.`;
}
