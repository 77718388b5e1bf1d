import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { convertToTimestampMs, formatClockTime, germanTimeZone } from '../../../src/utils/calendar/wallClock';

test('germanTimeZone agrees with the IANA database for every hour of 2027 and 2028', () => {
  const berlinClock = createFakeClock();
  const timestampsMs = Array.from({ length: 731 * 24 }, (_, hourIndex) => Date.UTC(2027, 0, 1, hourIndex));

  const mismatches = timestampsMs.filter(
    (timestampMs) =>
      germanTimeZone.getUtcOffsetMinutes(timestampMs) !== berlinClock.getUtcOffsetMinutes(timestampMs),
  );

  expect(mismatches).toEqual([]);
});

test.each([
  ['winter time', '2027-02-16', '09:00', '2027-02-16T08:00Z'],
  ['summer time', '2027-03-28', '09:00', '2027-03-28T07:00Z'],
  ['a skipped time', '2027-03-28', '02:30', '2027-03-28T01:30Z'],
  ['a repeated time', '2027-10-31', '02:30', '2027-10-31T00:30Z'],
])('converts %s in Germany to a timestamp', (_description, date, time, expectedTimestamp) => {
  expect(convertToTimestampMs({ date, time }, germanTimeZone)).toBe(Date.parse(expectedTimestamp));
});

test.each([
  ['00:05', '12:05 AM'],
  ['12:00', '12:00 PM'],
  ['22:30', '10:30 PM'],
])('formats %s as %s', (time, expectedText) => {
  expect(formatClockTime(time)).toBe(expectedText);
});
