import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';

/** A calendar date as yyyy-MM-dd. It has no time zone, and string order is date order. */
export type IsoDate = string;

export const MILLISECONDS_PER_MINUTE = 60_000;
export const MILLISECONDS_PER_DAY = 86_400_000;
export const SUNDAY_INDEX = 0;
export const SATURDAY_INDEX = 6;

// Day arithmetic runs in UTC, where every day has 24 hours. Date.parse reads yyyy-MM-dd as UTC midnight.

/** Returns the UTC calendar date of `timestampMs`. */
export function getUtcDate(timestampMs: number): IsoDate {
  return new Date(timestampMs).toISOString().slice(0, 10);
}

export function addCalendarDays(date: IsoDate, dayCount: number): IsoDate {
  return getUtcDate(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY);
}

/** Returns a negative count if `endDate` is before `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

/** Returns `dayCount` consecutive dates, the first of which is `startDate`. */
export function listConsecutiveDates(startDate: IsoDate, dayCount: number): IsoDate[] {
  return Array.from({ length: dayCount }, (_, dayIndex) => addCalendarDays(startDate, dayIndex));
}

export function getLaterDate(left: IsoDate, right: IsoDate): IsoDate {
  return left > right ? left : right;
}

export function getEarlierDate(left: IsoDate, right: IsoDate): IsoDate {
  return left < right ? left : right;
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekdayIndex(date: IsoDate): number {
  return new Date(date).getUTCDay();
}

/** Clamps to the last day of a shorter month: 31 January plus one month is 28 February. */
export function addCalendarMonths(date: IsoDate, monthCount: number): IsoDate {
  return formatISO(addMonths(parseISO(date), monthCount), { representation: 'date' });
}

export function getMonthEnd(date: IsoDate): IsoDate {
  return formatISO(endOfMonth(parseISO(date)), { representation: 'date' });
}

function isIsoDate(text: string): boolean {
  const timestampMs = Date.parse(text);
  return /^\d{4}-/.test(text) && !Number.isNaN(timestampMs) && getUtcDate(timestampMs) === text;
}

export const isoDateSchema = v.pipe(
  v.string(),
  v.check(isIsoDate, 'Expected an existing date as yyyy-MM-dd'),
);
