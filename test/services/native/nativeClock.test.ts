import { createNativeClock } from '../../../src/services/native/nativeClock';

const LAUNCH_OFFSET_MINUTES = -360;

/** Returns a clock that was created in Chicago one minute before the system reports `timeZoneName`. */
function createClockInTimeZone(timeZoneName: string) {
  let system = { timestampMs: 0, timeZoneName: 'America/Chicago' };
  const clock = createNativeClock(
    { getTimestampMs: () => system.timestampMs, getUtcOffsetMinutes: () => LAUNCH_OFFSET_MINUTES },
    () => system.timeZoneName,
  );
  system = { timestampMs: 60_000, timeZoneName };
  return clock;
}

test('returns the offset of launchClock while the time zone is unchanged', () => {
  const clock = createClockInTimeZone('America/Chicago');

  expect(clock.getUtcOffsetMinutes(Date.parse('2027-07-01T12:00Z'))).toBe(-360);
});

test.each([
  ['Europe/Berlin', '2027-01-09T12:00:00Z', 60],
  ['Europe/Berlin', '2027-03-28T00:59:59.999Z', 60],
  ['Europe/Berlin', '2027-03-28T01:00:00Z', 120],
  ['Europe/Berlin', '2027-12-31T23:30:00Z', 60],
  ['Europe/London', '2027-01-09T12:00:30Z', 0],
  ['Pacific/Honolulu', '2027-01-01T05:00:00Z', -600],
  ['America/St_Johns', '2027-01-09T12:00:00Z', -210],
])('after a change to %s, the offset at %s is %i minutes', (timeZoneName, isoTimestamp, expectedMinutes) => {
  const clock = createClockInTimeZone(timeZoneName);

  expect(clock.getUtcOffsetMinutes(Date.parse(isoTimestamp))).toBe(expectedMinutes);
});
