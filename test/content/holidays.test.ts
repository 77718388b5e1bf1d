import Holidays from 'date-holidays';
import { builtInContent } from '../../src/services/content/contentRepository';

const YEARS = [...new Set(builtInContent.holidays.map(({ date }) => Number(date.slice(0, 4))))];

function listBundledDates(matchesHoliday) {
  return builtInContent.holidays.filter(matchesHoliday).map(({ date }) => date);
}

function listReferenceDates(calendar, matchesHoliday = ({ type }) => type === 'public') {
  const holidays = YEARS.flatMap((year) => calendar.getHolidays(year)).filter(matchesHoliday);
  return [...new Set(holidays.map(({ date }) => date.slice(0, 10)))].sort();
}

test('covers 2027 through 2029', () => {
  expect(YEARS).toEqual(expect.arrayContaining([2027, 2028, 2029]));
});

test('agrees with date-holidays on the holidays of Rhineland-Palatinate', () => {
  expect(listBundledDates(({ country }) => country === 'DE')).toEqual(
    listReferenceDates(new Holidays('DE', 'RP')),
  );
});

test('agrees with date-holidays on which German holidays are national', () => {
  expect(listBundledDates(({ country, scope }) => country === 'DE' && scope === 'national')).toEqual(
    listReferenceDates(new Holidays('DE')),
  );
});

test('agrees with date-holidays on the observed US federal holidays', () => {
  // date-holidays gives the substitute for Veterans Day the type "bank".
  const isFederal = ({ type, substitute }) => type === 'public' || (type === 'bank' && substitute);
  const expectedDates = listReferenceDates(new Holidays('US'), isFederal).filter(
    (date) => ![0, 6].includes(new Date(date).getUTCDay()),
  );

  expect(listBundledDates(({ country }) => country === 'US')).toEqual(expectedDates);
});
