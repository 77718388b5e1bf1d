import type { Expense } from '../../utils/budget/expense';
import { useDatabaseMutation, type DatabaseMutation } from '../database/useDatabaseMutation';
import { useDatabaseQuery } from '../database/useDatabaseQuery';
import { deleteExpense, listExpenses, saveExpense } from './expenseRepository';

const expensesQueryKey = ['expenses'];

export function useExpensesQuery(): Expense[] {
  return useDatabaseQuery(expensesQueryKey, listExpenses);
}

export function useSaveExpenseMutation(): DatabaseMutation<Expense> {
  return useDatabaseMutation([expensesQueryKey], ({ database }, expense: Expense) =>
    saveExpense(database, expense),
  );
}

/** Resolves to the deleted expense, for Undo. */
export function useDeleteExpenseMutation(): DatabaseMutation<Expense, Expense> {
  return useDatabaseMutation([expensesQueryKey], ({ database }, expense: Expense) => {
    deleteExpense(database, expense.id);
    return expense;
  });
}
