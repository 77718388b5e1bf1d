import type { IsoDate } from '../../utils/calendar/isoDate';
import { convertToWallClock, type TimeZone } from '../../utils/calendar/wallClock';

/** The current time and the phone's current time zone. */
export type Clock = TimeZone & { getTimestampMs: () => number };

export const systemClock: Clock = {
  getTimestampMs: () => Date.now(),
  getUtcOffsetMinutes: (timestampMs) => -new Date(timestampMs).getTimezoneOffset(),
};

export function getToday(clock: Clock): IsoDate {
  return convertToWallClock(clock.getTimestampMs(), clock).date;
}
