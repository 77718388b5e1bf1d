import { groupItems } from '../collections/groupItems';
import { sumCents } from '../money/cents';
import { CURRENCIES, sumByCurrency, type Currency } from '../money/currency';
import type { Expense, ExpenseCategory } from './expense';

/** Integer cents per currency; null where no cap is set. */
export type SpendingCaps = Record<Currency, number | null>;
type CategoryTotal = { category: ExpenseCategory; totalCents: number };
export type CurrencySummary = {
  currency: Currency;
  totalCents: number;
  capCents: number | null;
  /** The categories with spending, largest first. */
  categoryTotals: CategoryTotal[];
};

/** Returns one summary for each currency that has spending or a cap. Nothing is converted. */
export function summarizeBudget(expenses: readonly Expense[], caps: SpendingCaps): CurrencySummary[] {
  const categories = [...groupItems(expenses, ({ category }) => category)].map(([category, items]) => ({
    category,
    totals: sumByCurrency(items),
  }));
  const summaries = CURRENCIES.map((currency) => {
    const categoryTotals = categories
      .map(({ category, totals }) => ({ category, totalCents: totals[currency] }))
      .filter(({ totalCents }) => totalCents > 0)
      .sort((left, right) => right.totalCents - left.totalCents);
    const totalCents = sumCents(categoryTotals, (categoryTotal) => categoryTotal.totalCents);
    return { currency, totalCents, capCents: caps[currency], categoryTotals };
  });
  return summaries.filter(({ totalCents, capCents }) => totalCents > 0 || capCents !== null);
}
