import { fireEvent, screen } from 'expo-router/testing-library';
import { createExpense } from '../../../dev/samples/support/moneyRecords';
import { seedReceipt } from '../../../dev/samples/support/seedReceipt';
import { listExpenses, saveExpense } from '../../../src/services/budget/expenseRepository';
import {
  advanceTime,
  createTestDependencies,
  enterText,
  pressButton,
  renderApp,
} from '../../support/renderApp';
import { rejectDatabaseWrites } from '../../support/testDatabase';

const expense = createExpense({ amountCents: 74_500, category: 'transport', note: 'Rental car' });

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies({ household: {} });
  saveExpense(dependencies.database, expense);
  seedReceipt(dependencies, { kind: 'dinner', amountCents: 4250, currency: 'USD' });
  await renderApp(dependencies, '/money?section=budget');
});

test('updates the total after an edit', async () => {
  await pressButton(/Rental car/);
  await enterText('Amount', '1.234,56');
  await pressButton('Save');

  expect(screen.getByLabelText('Transport total €1,234.56')).toBeOnTheScreen();
});

test('is empty after its only expense is deleted', async () => {
  await pressButton(/Rental car/);
  await pressButton('Delete expense');

  expect(screen.getByText('The first weeks add up fast')).toBeOnTheScreen();
});

test('restores a deleted expense on Undo', async () => {
  await pressButton(/Rental car/);
  await pressButton('Delete expense');
  await pressButton('Undo');

  expect(listExpenses(dependencies.database)).toEqual([expense]);
});

test.each([
  ['1000', '€255.00 left of your €1,000.00 cap'],
  ['700', '€45.00 over your €700.00 cap'],
])('compares the total with a cap of %s', async (cap, expected) => {
  await pressButton('Set a cap');
  await enterText('Cap in euros', cap);
  await pressButton('Save');

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('leaves receipts out by default', () => {
  expect(screen.queryByText('Spent in dollars')).toBeNull();
});

test('counts receipts once the switch is on', async () => {
  fireEvent(screen.getByLabelText('Count my receipts'), 'valueChange', true);
  await advanceTime();

  expect(screen.getByLabelText('Food total $42.50')).toBeOnTheScreen();
});

test('shares the expenses as a CSV', async () => {
  await pressButton('Export budget');

  expect(Buffer.from(dependencies.shareSheet.sharedFiles[0].bytes).toString()).toContain(
    '2027-06-15,Transport,745.00,EUR,Rental car',
  );
});

test('keeps the typed amount when the save fails', async () => {
  await pressButton('Add expense');
  await enterText('Amount', '12,80');
  rejectDatabaseWrites(dependencies.database);
  await pressButton('Save');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12,80');
});
