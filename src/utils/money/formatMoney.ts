import { CURRENCIES, CURRENCY_SYMBOLS, type Currency, type CurrencyTotals } from './currency';

/** "1234.50", for input fields and CSV cells. */
export function formatDecimal(amountCents: number): string {
  return (amountCents / 100).toFixed(2);
}

/** "$1,234.50" in every locale. */
export function formatMoney(amountCents: number, currency: Currency): string {
  return CURRENCY_SYMBOLS[currency] + formatDecimal(amountCents).replace(/\B(?=(\d{3})+\.)/g, ',');
}

export function formatDollars(amountCents: number): string {
  return formatMoney(amountCents, 'USD');
}

/** "$169.00 + €61.30". A currency whose total is zero is omitted. */
export function formatTotals(totals: CurrencyTotals): string {
  const usedCurrencies = CURRENCIES.filter((currency) => totals[currency] > 0);
  if (usedCurrencies.length === 0) return formatDollars(0);
  return usedCurrencies.map((currency) => formatMoney(totals[currency], currency)).join(' + ');
}
