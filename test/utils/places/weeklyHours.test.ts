import { parseWeeklyHours } from '../../../src/utils/places/weeklyHours';

function countRangesByDay(text) {
  return parseWeeklyHours(text).map((ranges) => ranges.length);
}

test('assigns each rule to its listed days', () => {
  expect(countRangesByDay('Mon-Wed, Fri 08:00-12:00, 13:00-16:00; Sat 08:00-12:00')).toEqual([
    0, 2, 2, 2, 0, 2, 1,
  ]);
});

test('wraps a day range around the end of the week', () => {
  expect(countRangesByDay('Fri-Sun 10:00-24:00')).toEqual([1, 0, 0, 0, 0, 1, 1]);
});

test.each([
  ['free text', 'Weekdays until four'],
  ['a nonexistent time', 'Mon 08:00-25:00'],
  ['a range that ends before it starts', 'Mon 16:00-08:00'],
  ['overlapping ranges', 'Mon 08:00-13:00, 12:00-16:00'],
  ['a day named twice', 'Mon-Fri 08:00-16:00; Fri 08:00-12:00'],
])('rejects %s', (_description, text) => {
  expect(parseWeeklyHours(text)).toBeNull();
});
