import content from '../../../src/config/contentBundle.json';
import { describeClosedDueDate } from '../../../src/utils/checklist/describeClosedDueDate';

test.each([
  ['2027-05-30', 'That’s a Sunday.', 'Go by Fri, May 28.'],
  ['2027-05-31', 'That’s Memorial Day, a US federal holiday.', 'Go by Fri, May 28.'],
  ['2027-03-29', 'That’s Easter Monday, a German holiday.', 'Go by Thu, March 25.'],
])('names the closure and the last open day for %s', (dueDate, title, message) => {
  expect(describeClosedDueDate(dueDate, '2027-01-09', content.holidays)).toEqual({ title, message });
});

test('returns null for a business day', () => {
  expect(describeClosedDueDate('2027-05-28', '2027-01-09', content.holidays)).toBeNull();
});

test('names the next open day once the last one has passed', () => {
  const notice = describeClosedDueDate('2027-05-30', '2027-05-29', content.holidays);

  expect(notice.message).toBe('The last open day was Fri, May 28. Offices reopen Tue, June 1.');
});

test('does not advise an open day that precedes earliestDate', () => {
  const notice = describeClosedDueDate('2027-06-20', '2027-05-23', content.holidays, '2027-06-18');

  expect(notice.message).toBe('Thu, June 17 would be too early. Offices reopen Mon, June 21.');
});
