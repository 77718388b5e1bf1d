import { screen } from 'expo-router/testing-library';
import { createExpense } from '../../dev/samples/support/moneyRecords';
import { listExpenses, saveExpense } from '../../src/services/budget/expenseRepository';
import {
  createTestDependencies,
  enterText,
  pressButton,
  pressControl,
  renderApp,
} from '../support/renderApp';

test('shows a validation error for an expense of 0 and stores nothing', async () => {
  const dependencies = await createTestDependencies({ household: {} });
  await renderApp(dependencies, '/money');

  await pressButton('Add an expense');
  await enterText('Amount', '0');
  await pressButton('Save');

  expect(screen.getByText('Enter an amount greater than 0.')).toBeOnTheScreen();
  expect(listExpenses(dependencies.database)).toEqual([]);
});

test('raises the category total by 42.50 after an expense of €42.50', async () => {
  const dependencies = await createTestDependencies({ household: {} });
  saveExpense(dependencies.database, createExpense({ amountCents: 1000, currency: 'EUR', category: 'food' }));
  await renderApp(dependencies, '/money');

  await pressButton('Add expense');
  await enterText('Amount', '42.50');
  await pressControl('radio', 'Euros');
  await pressControl('radio', 'Food');
  await pressButton('Save');

  expect(screen.getByLabelText('Food total €52.50')).toBeOnTheScreen();
});
