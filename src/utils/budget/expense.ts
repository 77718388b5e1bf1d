import type { IsoDate } from '../calendar/isoDate';
import type { Money } from '../money/currency';

export const EXPENSE_CATEGORIES = ['lodging', 'food', 'transport', 'deposits', 'household', 'other'] as const;

export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];
export type Expense = Money & { id: string; category: ExpenseCategory; date: IsoDate; note: string };

export const CATEGORY_LABELS: Record<ExpenseCategory, string> = {
  lodging: 'Lodging',
  food: 'Food',
  transport: 'Transport',
  deposits: 'Deposits',
  household: 'Household',
  other: 'Other',
};
