import { useMemo } from 'react';
import { listBudgetItems, type BudgetItem } from '../../utils/budget/budgetItems';
import { usePreferenceQuery } from '../preferences/preferenceQueries';
import { useReceiptsQuery } from '../receipts/receiptQueries';
import { budgetIncludesReceiptsPreference } from './budgetPreferences';
import { useExpensesQuery } from './expenseQueries';

export function useBudgetItems(): BudgetItem[] {
  const expenses = useExpensesQuery();
  const receipts = useReceiptsQuery();
  const includesReceipts = usePreferenceQuery(budgetIncludesReceiptsPreference);
  return useMemo(
    () => listBudgetItems(expenses, includesReceipts ? receipts : []),
    [expenses, receipts, includesReceipts],
  );
}
