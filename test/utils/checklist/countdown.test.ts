import { calculateCountdown, formatCountdown } from '../../../src/utils/checklist/countdown';

test.each([
  ['incoming', '2027-03-01', '30 days to go'],
  ['incoming', '2027-03-30', '1 day to go'],
  ['incoming', '2027-03-31', 'Arrival day'],
  ['incoming', '2027-04-03', 'Day 3 since arrival'],
  ['outbound', '2027-03-31', 'Departure day'],
  ['outbound', '2027-04-03', 'Day 3 since departure'],
  ['settled', '2027-03-01', null],
])('phase %s with key date 31 March reads on %s as %j', (phase, today, expectedText) => {
  expect(formatCountdown(calculateCountdown({ phase, keyDate: '2027-03-31' }, today))).toBe(expectedText);
});
