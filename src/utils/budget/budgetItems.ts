import { RECEIPT_KIND_LABELS, type Receipt, type ReceiptKind } from '../receipts/receipt';
import { compareStrings } from '../text/compareStrings';
import type { Expense, ExpenseCategory } from './expense';

/** An expense, or a receipt that counts as one. `id` identifies the record that `source` names. */
export type BudgetItem = Expense & { source: 'expense' | 'receipt' };

const CATEGORY_BY_RECEIPT_KIND: Record<ReceiptKind, ExpenseCategory> = {
  lodging: 'lodging',
  breakfast: 'food',
  lunch: 'food',
  dinner: 'food',
  groceries: 'food',
  laundry: 'household',
};

function convertReceipt({ id, amountCents, currency, date, kind, note }: Receipt): BudgetItem {
  const category = CATEGORY_BY_RECEIPT_KIND[kind];
  return {
    source: 'receipt',
    id,
    amountCents,
    currency,
    date,
    category,
    note: note || RECEIPT_KIND_LABELS[kind],
  };
}

/** Returns the latest date first. */
export function listBudgetItems(expenses: readonly Expense[], receipts: readonly Receipt[]): BudgetItem[] {
  const expenseItems = expenses.map((expense): BudgetItem => ({ ...expense, source: 'expense' }));
  return [...expenseItems, ...receipts.map(convertReceipt)].sort((left, right) =>
    compareStrings(right.date, left.date),
  );
}
