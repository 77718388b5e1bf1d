import * as v from 'valibot';
import {
  addCalendarDays,
  getWeekdayIndex,
  MILLISECONDS_PER_DAY,
  MILLISECONDS_PER_MINUTE,
  type IsoDate,
} from './isoDate';

/** A time of day as HH:mm on a 24-hour clock. */
export type ClockTime = string;
export type WallClock = { date: IsoDate; time: ClockTime };
/** A time zone, expressed as its offset east of UTC at `timestampMs`. */
export type TimeZone = { getUtcOffsetMinutes: (timestampMs: number) => number };

export const clockTimeSchema = v.pipe(v.string(), v.isoTime('Expected a time as HH:mm'));

/** EU summer time starts and ends at 01:00 UTC on the month's last Sunday (Directive 2000/84/EC). */
function getClockChangeTimestampMs(monthEnd: IsoDate): number {
  return Date.parse(`${addCalendarDays(monthEnd, -getWeekdayIndex(monthEnd))}T01:00Z`);
}

export const germanTimeZone: TimeZone = {
  getUtcOffsetMinutes(timestampMs) {
    const year = new Date(timestampMs).getUTCFullYear();
    const isSummerTime =
      timestampMs >= getClockChangeTimestampMs(`${year}-03-31`) &&
      timestampMs < getClockChangeTimestampMs(`${year}-10-31`);
    return isSummerTime ? 120 : 60;
  },
};

export function convertToWallClock(timestampMs: number, timeZone: TimeZone): WallClock {
  const offsetMs = timeZone.getUtcOffsetMinutes(timestampMs) * MILLISECONDS_PER_MINUTE;
  const isoText = new Date(timestampMs + offsetMs).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

/** A time that a clock change repeats or skips is read with the offset before the change (RFC 5545). */
export function convertToTimestampMs({ date, time }: WallClock, timeZone: TimeZone): number {
  const utcReadingMs = Date.parse(`${date}T${time}Z`);
  const getOffsetMs = (timestampMs: number): number =>
    timeZone.getUtcOffsetMinutes(timestampMs) * MILLISECONDS_PER_MINUTE;
  const previousOffsetMs = getOffsetMs(utcReadingMs - MILLISECONDS_PER_DAY);
  const nextOffsetMs = getOffsetMs(utcReadingMs + MILLISECONDS_PER_DAY);
  const validOffsetMs = [previousOffsetMs, nextOffsetMs].find(
    (offsetMs) => getOffsetMs(utcReadingMs - offsetMs) === offsetMs,
  );
  return utcReadingMs - (validOffsetMs ?? previousOffsetMs);
}

/** "10:30 AM" */
export function formatClockTime(time: ClockTime): string {
  const hour = Number(time.slice(0, 2)) % 24;
  return `${hour % 12 || 12}:${time.slice(3)} ${hour < 12 ? 'AM' : 'PM'}`;
}
