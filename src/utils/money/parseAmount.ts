import { MAX_AMOUNT_CENTS } from '../../config/moneyLimits';

export type AmountError =
  'empty' | 'notANumber' | 'ambiguous' | 'tooManyDecimals' | 'notPositive' | 'tooLarge';

const CURRENCY_MARK = /^(?:[$€]|usd|euros?|eur)|(?:[$€]|usd|euros?|eur)$/i;
const NEGATIVE_NUMBER = /^[-−–]\s*[$€]?\s*[.,]?\d/;
/** One separator before exactly three digits: thousands in one locale, decimals in the other. */
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** Each pattern captures the integer part and the decimal digits. */
const NUMBER_FORMATS = [
  /^(\d*)(?:[.,](\d*))?$/, // 42  42.5  42,50  .50
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/, // 1,234.56
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/, // 1.234,56
  /^([1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](\d*))?$/, // 1 234,56
];

/** Parses US and German notation to integer cents. The result does not depend on the phone's locale. */
export function parseAmount(text: string): { amountCents: number } | { error: AmountError } {
  // German prices write zero cents as "42,-".
  const numberText = text
    .trim()
    .replace(CURRENCY_MARK, '')
    .trim()
    .replace(/,[-–]$/, ',');
  if (numberText === '') return { error: 'empty' };
  if (NEGATIVE_NUMBER.test(numberText)) return { error: 'notPositive' };
  if (AMBIGUOUS_NUMBER.test(numberText)) return { error: 'ambiguous' };

  const match = NUMBER_FORMATS.map((pattern) => pattern.exec(numberText)).find(Boolean);
  const [, integerPart = '', decimalDigits = ''] = match ?? [];
  if (integerPart === '' && decimalDigits === '') return { error: 'notANumber' };
  if (decimalDigits.length > 2) return { error: 'tooManyDecimals' };

  const amountCents = Number(integerPart.replace(/\D/g, '') + decimalDigits.padEnd(2, '0'));
  if (amountCents === 0) return { error: 'notPositive' };
  if (amountCents > MAX_AMOUNT_CENTS) return { error: 'tooLarge' };
  return { amountCents };
}
