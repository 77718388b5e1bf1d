import content from '../../../src/config/contentBundle.json';
import { listClosedDayWarnings } from '../../../src/utils/appointments/listClosedDayWarnings';

test.each([
  ['2027-01-10', ['Sunday']],
  ['2027-05-27', ['Corpus Christi · German holiday']],
  ['2027-05-31', ['Memorial Day · US federal holiday']],
  ['2028-12-25', ['Christmas Day · German holiday', 'Christmas Day · US federal holiday']],
  ['2027-01-06', []],
  ['2027-01-09', []],
])('labels %s with %j', (date, expected) => {
  expect(listClosedDayWarnings(date, content.holidays).map(({ badgeLabel }) => badgeLabel)).toEqual(expected);
});
