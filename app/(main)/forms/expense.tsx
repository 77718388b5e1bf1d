import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ExpenseFormScreen } from '../../../src/components/budget/ExpenseFormScreen';

export default function ExpenseFormRoute(): ReactNode {
  const { expenseId } = useLocalSearchParams<{ expenseId?: string }>();
  return <ExpenseFormScreen expenseId={expenseId} />;
}
