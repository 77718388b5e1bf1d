import { formatCsv } from '../money/formatCsv';
import { formatDecimal } from '../money/formatMoney';
import type { BudgetItem } from './budgetItems';
import { CATEGORY_LABELS } from './expense';

const HEADER_ROW = ['Date', 'Category', 'Amount', 'Currency', 'Note', 'Logged in'];

export function formatBudgetCsv(items: readonly BudgetItem[]): string {
  const rows = items.map(({ date, category, amountCents, currency, note, source }) => [
    date,
    CATEGORY_LABELS[category],
    formatDecimal(amountCents),
    currency,
    note,
    source === 'receipt' ? 'Receipts' : 'Budget',
  ]);
  return formatCsv([HEADER_ROW, ...rows]);
}
