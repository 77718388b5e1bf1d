import { builtInContent } from '../../../src/services/content/contentRepository';
import { getOpeningStatus } from '../../../src/utils/places/openingStatus';

const SHOP = {
  hours: 'Mon-Sat 08:00-20:00',
  onBase: false,
  closesOnHolidays: true,
  closesOnLastWorkday: false,
};
const BASE_OFFICE = { ...SHOP, hours: 'Mon-Fri 08:00-12:00, 13:00-16:00', onBase: true };

function getStatusAt(place, isoTimestamp) {
  return getOpeningStatus(place, Date.parse(isoTimestamp), builtInContent);
}

test.each([
  ['closed', 'on a Sunday', '2027-01-10T10:00+01:00'],
  ['closed', 'on Corpus Christi', '2027-05-27T10:00+02:00'],
  ['open', 'on Epiphany, a holiday only in other states', '2027-01-06T10:00+01:00'],
  ['open', 'on a US holiday', '2027-01-18T10:00+01:00'],
  ['uncertain', 'on Christmas Eve', '2027-12-24T15:00+01:00'],
  ['open', 'at its opening minute in summer time', '2027-07-01T06:00Z'],
  ['closed', 'at the same UTC time in winter', '2027-01-07T06:00Z'],
  ['closed', 'at its closing minute', '2027-01-07T20:00+01:00'],
  ['unknown', 'in a year that the holiday calendar lacks', '2040-01-05T10:00+01:00'],
])('reports a shop as %s %s', (expectedState, _description, isoTimestamp) => {
  expect(getStatusAt(SHOP, isoTimestamp).state).toBe(expectedState);
});

test.each([
  ['closed', 'on a US holiday', '2027-01-18T10:00+01:00'],
  ['uncertain', 'on a German holiday', '2027-05-27T10:00+02:00'],
])('reports a base office as %s %s', (expectedState, _description, isoTimestamp) => {
  expect(getStatusAt(BASE_OFFICE, isoTimestamp).state).toBe(expectedState);
});

test('reads "Call for hours" when the hours are unknown', () => {
  expect(getStatusAt({ ...SHOP, hours: '' }, '2027-01-06T10:00+01:00').summary).toBe('Call for hours');
});

test('gives the reopening time during a lunch break', () => {
  expect(getStatusAt(BASE_OFFICE, '2027-01-06T12:30+01:00').summary).toBe('Opens 1:00 PM');
});

test('skips a Monday holiday when it names the next opening day', () => {
  expect(getStatusAt(BASE_OFFICE, '2027-01-16T10:00+01:00').summary).toBe('Opens Tuesday');
});

test('closes on the last workday when a holiday ends the month', () => {
  const status = getStatusAt({ ...BASE_OFFICE, closesOnLastWorkday: true }, '2027-05-28T10:00+02:00');

  expect(status.title).toBe('Closed for month end');
});

test('is uncertain on a holiday for a place that is not known to close', () => {
  expect(getStatusAt({ ...BASE_OFFICE, closesOnHolidays: false }, '2027-01-18T10:00+01:00').state).toBe(
    'uncertain',
  );
});
