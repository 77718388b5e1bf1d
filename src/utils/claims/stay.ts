import { MAX_NIGHT_COUNT } from '../../config/moneyLimits';
import { addCalendarDays, countDaysBetween, type IsoDate } from '../calendar/isoDate';

export type Allowance = 'tla' | 'tqsa' | 'none';
export type StayType = 'arrival' | 'departure';

/** Includes the sponsor. */
export type Occupants = { age12OrOverCount: number; under12Count: number };

/** The people and the kitchen on one night. */
export type Occupancy = Occupants & { hasKitchen: boolean };

/** The occupancy from the night of `startDate` on. */
export type OccupancyChange = Occupancy & { startDate: IsoDate };

/** Each value is null until the user enters it. Per diem rates are in dollars. */
export type StayRates = {
  lodgingRateCents: number | null;
  mealsRateCents: number | null;
  exchangeRateMicros: number | null;
};

/** Rates that apply from `startDate` on. A null value keeps the previous one. */
export type RateChange = StayRates & { startDate: IsoDate };

export type FilingStatus = 'filed' | 'paid';

/** `dayCount` pins the period's length, so that a later extension adds no days to a filed claim. */
export type ClaimFiling = { firstDayNumber: number; dayCount: number; status: FilingStatus };

export type Stay = {
  id: string;
  allowance: Allowance;
  stayType: StayType;
  checkInDate: IsoDate;
  /** The morning after the last night; null while unknown. */
  checkOutDate: IsoDate | null;
  /** The number of days approved, including extensions. */
  dayLimit: number;
  /** With `hasKitchen`, the occupancy on `checkInDate`. */
  occupants: Occupants;
  hasKitchen: boolean;
  /** In ascending order of `startDate`. */
  occupancyChanges: OccupancyChange[];
  /** The rates on `checkInDate`. */
  rates: StayRates;
  /** In ascending order of `startDate`. */
  rateChanges: RateChange[];
  filings: ClaimFiling[];
};

export const STAY_TYPE_LABELS: Record<StayType, string> = { arrival: 'Arrival', departure: 'Departure' };

export function countOccupants({ age12OrOverCount, under12Count }: Occupants): number {
  return age12OrOverCount + under12Count;
}

/** Returns 1 for the check-in date, and less for an earlier one. */
export function getDayNumber(stay: Stay, date: IsoDate): number {
  return countDaysBetween(stay.checkInDate, date) + 1;
}

export function getDayDate(stay: Stay, dayNumber: number): IsoDate {
  return addCalendarDays(stay.checkInDate, dayNumber - 1);
}

/** Returns Infinity while the stay has no check-out date. */
export function countNights({
  checkInDate,
  checkOutDate,
}: Pick<Stay, 'checkInDate' | 'checkOutDate'>): number {
  return checkOutDate === null ? Infinity : countDaysBetween(checkInDate, checkOutDate);
}

/** Claims cover one day per night, up to check-out or the limit, whichever is first. */
export function countCoveredDays(stay: Stay): number {
  return Math.min(countNights(stay), stay.dayLimit);
}

/** Returns another stay that covers a day which `stay` covers too, so that the day would be claimed twice. */
export function findOverlappingStay(stay: Stay, stays: readonly Stay[]): Stay | undefined {
  const startsBeforeEnd = (first: Stay, second: Stay): boolean =>
    getDayNumber(second, first.checkInDate) <= countCoveredDays(second);
  return stays.find(
    (other) => other.id !== stay.id && startsBeforeEnd(stay, other) && startsBeforeEnd(other, stay),
  );
}

/** Returns the latest stay that has begun, unless it has checked out. `stays` lists the earliest first. */
export function findRunningStay(stays: readonly Stay[], today: IsoDate): Stay | undefined {
  const stay = stays.findLast(({ checkInDate }) => checkInDate <= today);
  return stay && getDayNumber(stay, today) <= Math.min(countNights(stay), MAX_NIGHT_COUNT) ? stay : undefined;
}

/** Returns the filings of `stay` with day numbers that count from `checkInDate`, so that each keeps its dates. */
export function renumberFilings(stay: Stay, checkInDate: IsoDate): ClaimFiling[] {
  const offsetDays = countDaysBetween(checkInDate, stay.checkInDate);
  return stay.filings
    .map((filing) => {
      const shiftedDayNumber = filing.firstDayNumber + offsetDays;
      const firstDayNumber = Math.max(1, shiftedDayNumber);
      return { ...filing, firstDayNumber, dayCount: filing.dayCount - (firstDayNumber - shiftedDayNumber) };
    })
    .filter(({ dayCount }) => dayCount > 0);
}
