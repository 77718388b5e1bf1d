import { formatShortDate } from '../calendar/formatDate';
import type { IsoDate } from '../calendar/isoDate';
import { formatExchangeRate } from '../money/exchangeRate';
import { formatDollars } from '../money/formatMoney';
import { formatCount } from '../text/formatCount';
import { joinDetails } from '../text/joinDetails';
import type { ClaimPeriod } from './claimPeriods';
import { ALLOWANCE_TERMS } from './describeClaim';
import {
  countNights,
  type Allowance,
  type Occupancy,
  type Occupants,
  type Stay,
  type StayRates,
} from './stay';
import { getRatesOnDate, listChangesWithin } from './stayChanges';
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

/** "2 people 12 or over, 1 child under 12" */
export function describeOccupants({ age12OrOverCount, under12Count }: Occupants): string {
  const olderText = `${formatCount(age12OrOverCount, 'person', 'people')} 12 or over`;
  return under12Count === 0
    ? olderText
    : `${olderText}, ${formatCount(under12Count, 'child', 'children')} under 12`;
}

/** "2 people 12 or over · No kitchen". Only TLA depends on the kitchen. */
export function describeOccupancy(allowance: Allowance, occupancy: Occupancy): string {
  const kitchenText = occupancy.hasKitchen ? 'Kitchen' : 'No kitchen';
  return joinDetails([describeOccupants(occupancy), allowance === 'tla' && kitchenText]);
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
  const changeTexts = listChangesWithin(stay.rateChanges, { startDate, endDate }).map(
    (change) => `New rates from ${formatShortDate(change.startDate)}`,
  );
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
