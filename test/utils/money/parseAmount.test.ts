import fc from 'fast-check';
import { formatDecimal } from '../../../src/utils/money/formatMoney';
import { parseAmount } from '../../../src/utils/money/parseAmount';

const anyAmountCents = fc.integer({ min: 1, max: 10_000_000 });

test.each([
  ['42,50', 4250],
  ['42.50', 4250],
  ['42,5', 4250],
  ['€ 42,50', 4250],
  ['42,50\u00a0€', 4250],
  [' $42.50 ', 4250],
  ['42,50 eur', 4250],
  ['42', 4200],
  ['42,', 4200],
  ['42,-', 4200],
  ['.50', 50],
  ['80.60', 8060],
  ['1.234,56', 123_456],
  ['1,234.56', 123_456],
  ['1 234,56', 123_456],
  ['0.01', 1],
  ['100000', 10_000_000],
  ['100,000.00', 10_000_000],
])('parses %j as %i cents', (text, amountCents) => {
  expect(parseAmount(text)).toEqual({ amountCents });
});

test.each([
  ['', 'empty'],
  [' € ', 'empty'],
  ['1,234', 'ambiguous'],
  ['1.234', 'ambiguous'],
  ['0', 'notPositive'],
  ['0,00', 'notPositive'],
  ['-5', 'notPositive'],
  ['-$5', 'notPositive'],
  ['100000.01', 'tooLarge'],
  ['1,234,567', 'tooLarge'],
  ['0,125', 'tooManyDecimals'],
  ['1234.567', 'tooManyDecimals'],
  ['abc', 'notANumber'],
  [',', 'notANumber'],
  ['1e3', 'notANumber'],
  ['12 50', 'notANumber'],
  ['1,23,4', 'notANumber'],
  ['1.234.56', 'notANumber'],
])('rejects %j as %s', (text, error) => {
  expect(parseAmount(text)).toEqual({ error });
});

test('rejects a number with more digits than a double can hold', () => {
  expect(parseAmount('9'.repeat(100_000))).toEqual({ error: 'tooLarge' });
});

test('returns the stored amount when a form is reopened and saved', () => {
  fc.assert(
    fc.property(anyAmountCents, (amountCents) => {
      expect(parseAmount(formatDecimal(amountCents))).toEqual({ amountCents });
    }),
  );
});

test.each(['en-US', 'de-DE'])('reads every amount that Intl formats for %s', (locale) => {
  const formatter = new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR' });
  fc.assert(
    fc.property(anyAmountCents, (amountCents) => {
      expect(parseAmount(formatter.format(amountCents / 100))).toEqual({ amountCents });
    }),
  );
});
