import { formatMoney, formatTotals } from '../../../src/utils/money/formatMoney';

test.each([
  [5, 'EUR', '€0.05'],
  [8060, 'USD', '$80.60'],
  [123_456_789, 'USD', '$1,234,567.89'],
])('formats %i %s cents as %s', (amountCents, currency, expected) => {
  expect(formatMoney(amountCents, currency)).toBe(expected);
});

test('lists two currencies side by side', () => {
  expect(formatTotals({ USD: 16_900, EUR: 6130 })).toBe('$169.00 + €61.30');
});

test('omits a currency without spending', () => {
  expect(formatTotals({ USD: 0, EUR: 6130 })).toBe('€61.30');
});
