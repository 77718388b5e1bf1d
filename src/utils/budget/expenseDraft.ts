import * as v from 'valibot';
import type { IsoDate } from '../calendar/isoDate';
import { CURRENCIES } from '../money/currency';
import { createAmountSchema, formatAmountField, noteSchema } from '../money/fieldSchemas';
import { EXPENSE_CATEGORIES, type Expense } from './expense';

export type ExpenseDraft = Omit<Expense, 'id' | 'amountCents'> & { amount: string };

export function convertExpenseToDraft({
  amountCents,
  currency,
  category,
  date,
  note,
}: Expense): ExpenseDraft {
  return { amount: formatAmountField(amountCents), currency, category, date, note };
}

/** A new expense takes the currency and category of `latestExpense`. */
export function createExpenseDraft(latestExpense: Expense | undefined, today: IsoDate): ExpenseDraft {
  const { currency = 'EUR', category = 'food' } = latestExpense ?? {};
  return { amount: '', currency, category, date: today, note: '' };
}

export function createExpenseSchema(draft: ExpenseDraft): v.GenericSchema<ExpenseDraft, Omit<Expense, 'id'>> {
  return v.pipe(
    v.object({
      amount: createAmountSchema(draft.currency),
      currency: v.picklist(CURRENCIES),
      category: v.picklist(EXPENSE_CATEGORIES),
      date: v.string(),
      note: noteSchema,
    }),
    v.transform(({ amount, ...fields }) => ({ ...fields, amountCents: amount })),
  );
}
