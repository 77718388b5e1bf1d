import { builtInContent } from '../../../src/services/content/contentRepository';
import { convertDsnNumber } from '../../../src/utils/emergency/convertDsnNumber';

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
