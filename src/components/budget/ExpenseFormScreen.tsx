import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import * as v from 'valibot';
import {
  useDeleteExpenseMutation,
  useExpensesQuery,
  useSaveExpenseMutation,
} from '../../services/budget/expenseQueries';
import { useDependencies } from '../../services/dependencies';
import { useToday } from '../../services/time/useClockValue';
import { CATEGORY_LABELS, type Expense } from '../../utils/budget/expense';
import {
  convertExpenseToDraft,
  createExpenseDraft,
  createExpenseSchema,
  type ExpenseDraft,
} from '../../utils/budget/expenseDraft';
import { listFieldErrors } from '../../utils/money/fieldSchemas';
import { AmountFields } from '../money/AmountFields';
import { TileChoiceField } from '../money/TileChoiceField';
import { FormSheet } from '../ui/form/FormSheet';
import { PickerField } from '../ui/form/PickerField';
import { TextField } from '../ui/form/TextField';
import { useSheetForm } from '../ui/form/useSheetForm';
import { IconButton } from '../ui/IconButton';
import { NotFoundScreen } from '../ui/NotFoundScreen';
import { useDeleteWithUndo } from '../ui/useDeleteWithUndo';
import { CATEGORY_APPEARANCE } from './categoryAppearance';

function ExpenseForm({
  expense,
  initialValues,
}: {
  expense?: Expense;
  initialValues: ExpenseDraft;
}): ReactNode {
  const { randomSource } = useDependencies();
  const saveExpenseMutation = useSaveExpenseMutation();
  const form = useSheetForm({
    initialValues,
    validate: (draft) => listFieldErrors(createExpenseSchema(draft), draft),
    onSave: (draft) =>
      saveExpenseMutation.mutateAsync({
        id: expense?.id ?? randomSource.createUuid(),
        ...v.parse(createExpenseSchema(draft), draft),
      }),
  });
  const deleteExpense = useDeleteWithUndo({
    message: 'Expense deleted',
    deleteMutation: useDeleteExpenseMutation(),
    restoreMutation: saveExpenseMutation,
    onDeleted: form.finishForm,
  });
  return (
    <FormSheet
      form={form}
      title={expense ? 'Edit expense' : 'New expense'}
      headerActions={
        expense && (
          <IconButton
            icon={Trash}
            variant="danger"
            label="Delete expense"
            onPress={() => deleteExpense(expense)}
          />
        )
      }
    >
      <AmountFields
        amountProps={form.getControlProps('amount')}
        currencyProps={form.getControlProps('currency')}
        autoFocus={!expense}
      />
      <TileChoiceField
        label="Category"
        optionLabels={CATEGORY_LABELS}
        appearance={CATEGORY_APPEARANCE}
        {...form.getControlProps('category')}
      />
      <PickerField mode="date" label="Date" {...form.getControlProps('date')} />
      <TextField label="Note" placeholder="Optional" {...form.getControlProps('note')} />
    </FormSheet>
  );
}

/** Edits the expense `expenseId`, or adds one if it is omitted. */
export function ExpenseFormScreen({ expenseId }: { expenseId?: string }): ReactNode {
  const expenses = useExpensesQuery();
  const today = useToday();
  // Read once, so that the sheet keeps its content while it closes after a deletion.
  const [expense] = useState(() => expenses.find(({ id }) => id === expenseId));
  if (expense) return <ExpenseForm expense={expense} initialValues={convertExpenseToDraft(expense)} />;
  if (expenseId !== undefined) return <NotFoundScreen title="That expense is gone" />;
  return <ExpenseForm initialValues={createExpenseDraft(expenses[0], today)} />;
}
