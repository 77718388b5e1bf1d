import { MAX_EXCHANGE_RATE, MIN_EXCHANGE_RATE } from '../../config/moneyLimits';

// An exchange rate is stored as an integer: millionths of a dollar per euro.
const MICROS_PER_DOLLAR = 1_000_000;

/** Accepts a decimal point or comma. Returns null unless `text` is a rate within the configured range. */
export function parseExchangeRateMicros(text: string): number | null {
  const numberText = text.replace('$', '').replace(',', '.').trim();
  const rate = Number(numberText);
  const isValid =
    /^\d?(\.\d{0,6})?$/.test(numberText) && rate >= MIN_EXCHANGE_RATE && rate <= MAX_EXCHANGE_RATE;
  return isValid ? Math.round(rate * MICROS_PER_DOLLAR) : null;
}

/** "1.10", "1.0845" */
export function formatExchangeRate(exchangeRateMicros: number): string {
  return (exchangeRateMicros / MICROS_PER_DOLLAR).toFixed(6).replace(/0{1,4}$/, '');
}

export function convertEuroCents(euroCents: number, exchangeRateMicros: number): number {
  return Math.round((euroCents * exchangeRateMicros) / MICROS_PER_DOLLAR);
}
