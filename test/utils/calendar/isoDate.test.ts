import * as v from 'valibot';
import { formatLongDate } from '../../../src/utils/calendar/formatDate';
import { countDaysBetween, isoDateSchema } from '../../../src/utils/calendar/isoDate';

test('the date rules run outside UTC', () => {
  expect([480, -60]).toContain(new Date('2027-01-09T12:00Z').getTimezoneOffset());
});

test('counts 90 days across the autumn clock change', () => {
  expect(countDaysBetween('2027-08-26', '2027-11-24')).toBe(90);
});

test('formats a date as the same day in every time zone', () => {
  expect(formatLongDate('2027-03-01')).toBe('Mon, March 1');
});

test.each(['2027-02-29', '2027-13-01', '2027-3-1', '03/01/2027', '2027-03-01T00:00Z', ''])(
  'rejects %j as a date',
  (text) => {
    expect(v.is(isoDateSchema, text)).toBe(false);
  },
);
