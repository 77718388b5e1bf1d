import {
  convertEuroCents,
  formatExchangeRate,
  parseExchangeRateMicros,
} from '../../../src/utils/money/exchangeRate';

test.each([
  ['1.085', 1_085_000],
  ['1,085', 1_085_000],
  [' $1.1 ', 1_100_000],
  ['0.987654', 987_654],
])('parses %j as %i micros', (text, expected) => {
  expect(parseExchangeRateMicros(text)).toBe(expected);
});

test.each(['', '.', '0', '108', '-1.08', '1.0812345', '1e0', 'abc'])('rejects %j', (text) => {
  expect(parseExchangeRateMicros(text)).toBeNull();
});

test.each([
  [1_000_000, '1.00'],
  [1_084_500, '1.0845'],
])('formats %i micros as %s', (exchangeRateMicros, expected) => {
  expect(formatExchangeRate(exchangeRateMicros)).toBe(expected);
});

test('converts euros to the nearest dollar cent', () => {
  expect(convertEuroCents(4250, 1_085_000)).toBe(4611);
});
