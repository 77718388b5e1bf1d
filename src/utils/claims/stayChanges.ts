import { formatShortDate } from '../calendar/formatDate';
import type { IsoDate } from '../calendar/isoDate';
import type { Occupancy, Stay, StayRates } from './stay';

type StayChange = { startDate: IsoDate };

export function getRatesOnDate(stay: Stay, date: IsoDate): StayRates {
  let { rates } = stay;
  for (const change of stay.rateChanges) {
    if (change.startDate > date) break;
    rates = {
      lodgingRateCents: change.lodgingRateCents ?? rates.lodgingRateCents,
      mealsRateCents: change.mealsRateCents ?? rates.mealsRateCents,
      exchangeRateMicros: change.exchangeRateMicros ?? rates.exchangeRateMicros,
    };
  }
  return rates;
}

export function getOccupancyOnDate(stay: Stay, date: IsoDate): Occupancy {
  const change = stay.occupancyChanges.findLast(({ startDate }) => startDate <= date);
  return change ?? { ...stay.occupants, hasKitchen: stay.hasKitchen };
}

/** Returns the changes that take effect after `startDate`, up to and including `endDate`. */
export function listChangesWithin<Change extends StayChange>(
  changes: readonly Change[],
  { startDate, endDate }: { startDate: IsoDate; endDate: IsoDate },
): Change[] {
  return changes.filter((change) => startDate < change.startDate && change.startDate <= endDate);
}

/** `otherChanges` are those of the same kind, without the one that is being edited. */
export function validateChangeDate(
  { checkInDate, checkOutDate }: Stay,
  otherChanges: readonly StayChange[],
  startDate: IsoDate,
): { startDate?: string } {
  if (startDate <= checkInDate) {
    return { startDate: `Choose a day after check-in, ${formatShortDate(checkInDate)}.` };
  }
  if (checkOutDate !== null && startDate >= checkOutDate) {
    return { startDate: `Choose a day before check-out, ${formatShortDate(checkOutDate)}.` };
  }
  if (otherChanges.some((change) => change.startDate === startDate)) {
    return { startDate: 'There’s already a change on that day. Edit that one instead.' };
  }
  return {};
}
