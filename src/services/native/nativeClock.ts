import { MILLISECONDS_PER_MINUTE } from '../../utils/calendar/isoDate';
import type { TimeZone } from '../../utils/calendar/wallClock';
import { systemClock, type Clock } from '../device/clock';

/** Intl calls into the platform, which is too slow for every render. */
const TIME_ZONE_CHECK_INTERVAL_MS = 5000;

/** Accepts "1/9/2027, 2:05 PM" and "1/9/2027, 14:05": on iOS, the 24-hour setting can override the locale. */
function parseAsUtcMinutes(text: string): number {
  const [month = 0, day = 0, year = 0, hour = 0, minute = 0] = text.split(/\D+/).map(Number);
  const hourOfDay = /[AP]M/.test(text) ? (hour % 12) + (text.includes('PM') ? 12 : 0) : hour;
  return Date.UTC(year, month - 1, day, hourOfDay, minute) / MILLISECONDS_PER_MINUTE;
}

/** `timeZoneName` is an IANA identifier. */
function createIntlTimeZone(timeZoneName: string): TimeZone {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone: timeZoneName,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  return {
    getUtcOffsetMinutes: (timestampMs) =>
      parseAsUtcMinutes(formatter.format(timestampMs)) - Math.floor(timestampMs / MILLISECONDS_PER_MINUTE),
  };
}

/**
 * Hermes's Date keeps the time zone of the launch (facebook/hermes#1751), while its Intl follows the system.
 * The clock takes offsets from `launchClock` until `readTimeZoneName` changes, and from Intl afterwards.
 */
export function createNativeClock(launchClock: Clock, readTimeZoneName: () => string): Clock {
  let timeZone: TimeZone = launchClock;
  let timeZoneName = readTimeZoneName();
  let checkedAtMs = launchClock.getTimestampMs();

  function refreshTimeZone(): void {
    const nowMs = launchClock.getTimestampMs();
    if (Math.abs(nowMs - checkedAtMs) < TIME_ZONE_CHECK_INTERVAL_MS) return;
    checkedAtMs = nowMs;
    const currentName = readTimeZoneName();
    if (currentName === timeZoneName) return;
    timeZoneName = currentName;
    timeZone = createIntlTimeZone(currentName);
  }

  return {
    getTimestampMs: launchClock.getTimestampMs,
    getUtcOffsetMinutes(timestampMs) {
      refreshTimeZone();
      return timeZone.getUtcOffsetMinutes(timestampMs);
    },
  };
}

export const nativeClock = createNativeClock(
  systemClock,
  () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
);
