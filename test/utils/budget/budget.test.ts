import { createExpense, createReceipt } from '../../../dev/samples/support/moneyRecords';
import { listBudgetItems } from '../../../src/utils/budget/budgetItems';
import { formatBudgetCsv } from '../../../src/utils/budget/formatBudgetCsv';
import { summarizeBudget } from '../../../src/utils/budget/summarizeBudget';

const NO_CAPS = { USD: null, EUR: null };

test('totals each currency separately', () => {
  const expenses = [
    createExpense({ amountCents: 1000 }),
    createExpense({ amountCents: 250 }),
    createExpense({ amountCents: 500, currency: 'USD' }),
  ];

  expect(summarizeBudget(expenses, NO_CAPS)).toMatchObject([
    { currency: 'USD', totalCents: 500 },
    { currency: 'EUR', totalCents: 1250 },
  ]);
});

test('orders the categories by their totals', () => {
  const expenses = [
    createExpense({ amountCents: 1000 }),
    createExpense({ amountCents: 290_000, category: 'deposits' }),
  ];

  expect(summarizeBudget(expenses, NO_CAPS)[0].categoryTotals).toEqual([
    { category: 'deposits', totalCents: 290_000 },
    { category: 'food', totalCents: 1000 },
  ]);
});

test('includes a currency that has a cap but no spending', () => {
  expect(summarizeBudget([], { USD: 50_000, EUR: null })).toEqual([
    { currency: 'USD', totalCents: 0, capCents: 50_000, categoryTotals: [] },
  ]);
});

test.each([
  ['lodging', 'lodging'],
  ['lunch', 'food'],
  ['groceries', 'food'],
  ['laundry', 'household'],
])('counts a %s receipt as %s', (kind, category) => {
  expect(listBudgetItems([], [createReceipt({ kind })])).toMatchObject([{ category, source: 'receipt' }]);
});

test('lists the latest date first', () => {
  const items = listBudgetItems(
    [createExpense({ date: '2027-06-15' })],
    [createReceipt({ date: '2027-06-16' })],
  );

  expect(items.map(({ date }) => date)).toEqual(['2027-06-16', '2027-06-15']);
});

test('exports the amount and the currency in their own columns', () => {
  const csv = formatBudgetCsv(listBudgetItems([createExpense({ amountCents: 123_456, note: 'Rewe' })], []));

  expect(csv).toBe(
    '\uFEFFDate,Category,Amount,Currency,Note,Logged in\r\n2027-06-15,Food,1234.56,EUR,Rewe,Budget',
  );
});
