export const CURRENCIES = ['USD', 'EUR'] as const;

export type Currency = (typeof CURRENCIES)[number];
export type Money = { amountCents: number; currency: Currency };
/** Integer cents per currency. */
export type CurrencyTotals = Record<Currency, number>;

export const CURRENCY_SYMBOLS: Record<Currency, string> = { USD: '$', EUR: '€' };
export const CURRENCY_NAMES: Record<Currency, string> = { USD: 'dollars', EUR: 'euros' };

export function sumByCurrency(amounts: readonly Money[]): CurrencyTotals {
  const totals = { USD: 0, EUR: 0 };
  for (const { amountCents, currency } of amounts) totals[currency] += amountCents;
  return totals;
}
