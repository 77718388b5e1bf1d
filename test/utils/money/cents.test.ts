import fc from 'fast-check';
import { calculatePercentCents, splitCents, sumCents } from '../../../src/utils/money/cents';

test('splits 100.00 over three nights as 33.34, 33.33 and 33.33', () => {
  expect(splitCents(10_000, 3)).toEqual([3334, 3333, 3333]);
});

test('loses no cent in any split', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 10_000_000 }),
      fc.integer({ min: 1, max: 180 }),
      (amountCents, partCount) => {
        expect(sumCents(splitCents(amountCents, partCount), (cents) => cents)).toBe(amountCents);
      },
    ),
  );
});

test('rounds half a cent up', () => {
  expect(calculatePercentCents(110, 65)).toBe(72);
});
