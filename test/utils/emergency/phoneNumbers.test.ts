import { builtInContent } from '../../../src/services/content/contentRepository';
import { convertDsnNumber } from '../../../src/utils/emergency/convertDsnNumber';
import { formatPhoneNumber } from '../../../src/utils/emergency/formatPhoneNumber';

const { contacts, places, dsnPrefixes } = builtInContent;

test.each(['480-1110', '4801110', ' 480 1110 ', '480–1110', '314-480-1110', 'DSN: (314) 480.1110'])(
  'converts the DSN number "%s"',
  (text) => {
    expect(convertDsnNumber(text, dsnPrefixes)).toEqual({ phone: '+496371471110', area: 'Ramstein' });
  },
);

test.each([
  ['incomplete', ''],
  ['incomplete', '314-480-1'],
  ['invalidCharacters', '537-SAFE'],
  ['tooLong', '480-11100'],
  ['otherRegion', '312-480-1110'],
  ['unknownPrefix', '528-2426'],
])('reports %s for the DSN input "%s"', (error, text) => {
  expect(convertDsnNumber(text, dsnPrefixes)).toEqual({ error });
});

test('reproduces every listed number from its DSN, except one separate contractor line', () => {
  const mismatches = [...contacts, ...places].filter(
    ({ dsn, phone }) => dsn && phone && convertDsnNumber(dsn, dsnPrefixes).phone !== phone,
  );

  expect(mismatches.map(({ id }) => id)).toEqual(['vehicle-processing-center']);
});

test.each([
  '112',
  '22833',
  '116 117',
  '0800 071 3516',
  '+1 844 702 5495',
  '+44 20 8762 8384',
  '+49 6371 47 2050',
  '+49 631 536 6060',
  '+49 6131 19240',
  '+49 611 143 537 7233',
  '+49 69 75350',
  '+33123456789',
])('formats a number as "%s"', (expected) => {
  expect(formatPhoneNumber(expected.replaceAll(' ', ''))).toBe(expected);
});
