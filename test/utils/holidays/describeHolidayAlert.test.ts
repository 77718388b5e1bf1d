import { builtInContent } from '../../../src/services/content/contentRepository';
import { describeHolidayAlert } from '../../../src/utils/holidays/describeHolidayAlert';

test('returns null 8 days before a holiday', () => {
  expect(describeHolidayAlert(builtInContent, '2027-05-19')).toBeNull();
});

test.each([
  ['2027-05-20', 'Next Thursday is Corpus Christi.'],
  ['2027-05-23', 'Thursday is Corpus Christi.'],
  ['2027-05-26', 'Tomorrow is Corpus Christi.'],
  ['2027-05-27', 'Today is Corpus Christi.'],
])('on %s has the title "%s"', (today, expected) => {
  expect(describeHolidayAlert(builtInContent, today).title).toBe(expected);
});

test('names a holiday of both countries once, with both closures', () => {
  expect(describeHolidayAlert(builtInContent, '2026-12-31')).toEqual({
    title: "Tomorrow is New Year's Day.",
    message: 'German shops and offices are closed. Most offices on base are closed.',
  });
});

test('mentions a second holiday within the 7 days', () => {
  expect(describeHolidayAlert(builtInContent, '2027-05-26').message).toBe(
    'German shops and offices are closed. Then Memorial Day on Mon, May 31.',
  );
});
