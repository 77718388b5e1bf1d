import type { Clock } from '../../src/services/device/clock';

export type FakeClock = Clock & {
  /** An IANA time zone name. */
  timeZoneName: string;
  /** `isoTimestamp` includes an offset, such as 2027-05-23T08:00+02:00. The clock keeps running from there. */
  setTime(isoTimestamp: string): void;
};

const offsetFormatters = new Map<string, Intl.DateTimeFormat>();

function getUtcOffsetMinutes(timestampMs: number, timeZone: string): number {
  const formatter =
    offsetFormatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' });
  offsetFormatters.set(timeZone, formatter);
  const [, sign, hours, minutes] = /GMT([+-])(\d\d):(\d\d)/.exec(formatter.format(timestampMs)) ?? [];
  return sign ? Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes)) : 0;
}

/** Runs at a fixed distance from Date.now(), so it also follows Jest's fake timers. */
export function createFakeClock(): FakeClock {
  let shiftMs = 0;
  const clock: FakeClock = {
    timeZoneName: 'Europe/Berlin',
    getTimestampMs: () => Date.now() + shiftMs,
    getUtcOffsetMinutes: (timestampMs) => getUtcOffsetMinutes(timestampMs, clock.timeZoneName),
    setTime(isoTimestamp) {
      shiftMs = Date.parse(isoTimestamp) - Date.now();
    },
  };
  return clock;
}
