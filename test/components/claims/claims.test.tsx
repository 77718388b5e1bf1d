import { screen } from 'expo-router/testing-library';
import { createStay } from '../../../dev/samples/support/moneyRecords';
import { seedReceipt } from '../../../dev/samples/support/seedReceipt';
import { listStays, saveStay } from '../../../src/services/claims/stayRepository';
import { listReceipts } from '../../../src/services/receipts/receiptRepository';
import { createHotelBill } from '../../support/claimFixtures';
import {
  createTestDependencies,
  enterText,
  pickValue,
  pressButton,
  renderApp,
} from '../../support/renderApp';

const RECEIPTS_ROUTE = '/money?section=receipts';
const FIRST_CLAIM_ROUTE = '/stays/stay/1';

let dependencies;

/** Opens `route` on night 24 of a stay whose first ten nights are logged. A `stay` of null stores none. */
async function openRoute(route, { stay = {}, bill = {}, status = 'activeDuty' } = {}) {
  dependencies = await createTestDependencies({
    household: { status, keyDate: '2027-06-15' },
    now: '2027-07-08T10:00+02:00',
  });
  if (stay) saveStay(dependencies.database, createStay({ id: 'stay', ...stay }));
  seedReceipt(dependencies, createHotelBill(bill));
  await renderApp(dependencies, route);
}

describe('a stay', () => {
  test('turns the receipts that are already logged into a claim', async () => {
    await openRoute(RECEIPTS_ROUTE, { stay: null });

    await pressButton(/Add your hotel stay/);
    await pressButton('Age 12 or over: one more');
    await enterText('Lodging rate', '200');
    await enterText('Meals rate', '100');
    await pressButton('Save');
    await pressButton(/TLA claim 1 is ready to file/);

    expect(screen.getByText('$2,500.00')).toBeOnTheScreen();
  });

  test('takes an extension from its prompt', async () => {
    await openRoute(RECEIPTS_ROUTE);

    await pressButton(/Enter an extension/);
    await enterText('Nights approved', '45');
    await pressButton('Save');

    expect(screen.getByText('Night 24 of 45')).toBeOnTheScreen();
  });

  test('makes its last claim ready at check-out', async () => {
    await openRoute(RECEIPTS_ROUTE);

    await pressButton(/Enter an extension or check-out/);
    await pickValue('Check-out', '2027-07-08');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /TLA claim 3 is ready to file/ })).toHaveTextContent(
      /Jul 5 – Jul 7/,
    );
  });

  test('applies a rate change to the days from its date on', async () => {
    await openRoute('/stays');

    await pressButton(/Add a rate change/);
    await pickValue('First day at these rates', '2027-06-20');
    await enterText('Meals rate', '110');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /TLA claim 1/ })).toHaveTextContent(
      /\$2,550\.00 estimated claim/,
    );
  });

  test('keeps its receipts when it is deleted', async () => {
    await openRoute('/stays');

    await pressButton('Edit stay');
    await pressButton('Delete stay');

    expect([listStays(dependencies.database).length, listReceipts(dependencies.database).length]).toEqual([
      0, 1,
    ]);
  });
});

describe('the people in a stay', () => {
  const LATE_ARRIVAL_STAY = {
    occupants: { age12OrOverCount: 1, under12Count: 0 },
    occupancyChanges: [{ startDate: '2027-06-20', age12OrOverCount: 2, under12Count: 0, hasKitchen: false }],
  };

  function listOccupancyChanges() {
    return listStays(dependencies.database)[0].occupancyChanges;
  }

  test('change the estimate from the night on which someone arrives', async () => {
    await openRoute('/stays');

    await pressButton(/Someone arrives or leaves/);
    await pickValue('From the night of', '2027-06-20');
    await pressButton('Under 12: one more');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /TLA claim 1/ })).toHaveTextContent(/\$2,625\.00/);
  });

  test('can be corrected at check-in', async () => {
    await openRoute('/stays');

    await pressButton(/People at check-in/);
    await pressButton('Under 12: one more');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /TLA claim 1/ })).toHaveTextContent(/\$2,750\.00/);
  });

  test('keep one change when its date is edited', async () => {
    await openRoute('/stays', { stay: LATE_ARRIVAL_STAY });

    await pressButton(/People from Jun 20/);
    await pickValue('From the night of', '2027-06-22');
    await pressButton('Save');

    expect(listOccupancyChanges()).toMatchObject([{ startDate: '2027-06-22', age12OrOverCount: 2 }]);
  });

  test('lose a deleted change', async () => {
    await openRoute('/stays', { stay: LATE_ARRIVAL_STAY });

    await pressButton(/People from Jun 20/);
    await pressButton('Delete change');

    expect(listOccupancyChanges()).toEqual([]);
  });

  test('regain a deleted change on Undo', async () => {
    await openRoute('/stays', { stay: LATE_ARRIVAL_STAY });

    await pressButton(/People from Jun 20/);
    await pressButton('Delete change');
    await pressButton('Undo');

    expect(listOccupancyChanges()).toEqual(LATE_ARRIVAL_STAY.occupancyChanges);
  });

  test('are not called one person in a claim during which a second arrives', async () => {
    await openRoute(FIRST_CLAIM_ROUTE, { stay: LATE_ARRIVAL_STAY });

    expect(screen.getByText('estimated claim')).toBeOnTheScreen();
  });
});

describe('a claim', () => {
  test('says that meal receipts do not raise TLA', async () => {
    await openRoute(FIRST_CLAIM_ROUTE);

    expect(screen.getByText(/meal receipts don’t raise TLA/)).toBeOnTheScreen();
  });

  test('shows its calculation after one tap', async () => {
    await openRoute(FIRST_CLAIM_ROUTE);

    await pressButton('How it’s calculated');

    expect(screen.getAllByText('$150.00 lodging + $100.00 meals')).toHaveLength(10);
  });

  test('says when its estimate counts only one person', async () => {
    await openRoute(FIRST_CLAIM_ROUTE, { stay: { occupants: { age12OrOverCount: 1, under12Count: 0 } } });

    expect(screen.getByText('estimated claim for one person')).toBeOnTheScreen();
  });

  test('flags a receipt without a photo', async () => {
    await openRoute(FIRST_CLAIM_ROUTE);

    expect(screen.getByText('1 receipt without a photo')).toBeOnTheScreen();
  });

  test('lists euros beside the estimate while there is no exchange rate', async () => {
    await openRoute(FIRST_CLAIM_ROUTE, { bill: { currency: 'EUR' } });

    expect(screen.getByText('Plus €1,500.00 that isn’t in the estimate')).toBeOnTheScreen();
  });

  test('includes euros at the rate that the user types', async () => {
    await openRoute(FIRST_CLAIM_ROUTE, { bill: { currency: 'EUR' } });

    await pressButton(/Enter an exchange rate/);
    await enterText('Dollars for one euro', '1,1');
    await pressButton('Save');

    expect(screen.getByText('$2,650.00')).toBeOnTheScreen();
  });

  test('takes new rates from its own first day, so that earlier claims keep theirs', async () => {
    await openRoute('/stays/stay/2');

    await pressButton(/^Rates/);
    await enterText('Meals rate', '110');
    await pressButton('Save');

    expect(listStays(dependencies.database)).toMatchObject([
      {
        rates: { mealsRateCents: 10_000 },
        rateChanges: [{ startDate: '2027-06-25', mealsRateCents: 11_000 }],
      },
    ]);
  });

  test('shares its PDF under the claim’s name', async () => {
    await openRoute(FIRST_CLAIM_ROUTE);

    await pressButton('Share PDF');

    expect(dependencies.shareSheet.sharedFiles[0].path).toBe('cache/exports/TLA-claim-1-2027-06-15.pdf');
  });

  test('shows progress while its PDF is rendered', async () => {
    await openRoute(FIRST_CLAIM_ROUTE);
    dependencies.printer.writePdf = () => new Promise(() => {});

    await pressButton('Share PDF');

    expect(screen.getByRole('progressbar', { name: 'Export progress' })).toBeOnTheScreen();
  });

  test('goes from filed to paid', async () => {
    await openRoute(FIRST_CLAIM_ROUTE);

    await pressButton('Mark filed');
    await pressButton('Mark paid');

    expect(screen.getByRole('radio', { name: 'Paid' })).toBeChecked();
  });

  test.each([RECEIPTS_ROUTE, '/stays', FIRST_CLAIM_ROUTE, `${FIRST_CLAIM_ROUTE}/calculation`])(
    'is never mentioned to a contractor at %s',
    async (route) => {
      await openRoute(route, { status: 'contractor', stay: { allowance: 'none' } });

      expect(screen.getByText(/Expense report 1/)).toBeOnTheScreen();
      expect(screen.queryAllByText(/claim/i)).toEqual([]);
    },
  );
});

describe('Home', () => {
  test('offers to add a stay after arrival', async () => {
    await openRoute('/', { stay: null });

    expect(screen.getByText('In a hotel? Add your stay')).toBeOnTheScreen();
  });

  test('shows the running stay', async () => {
    await openRoute('/');

    expect(screen.getByText('Night 24 of 30')).toBeOnTheScreen();
  });

  test('stops showing a claim once it is filed', async () => {
    await openRoute('/');

    await pressButton(/TLA claim 1 is ready to file/);
    await pressButton('Mark filed');
    await pressButton('Back');

    expect(screen.queryByText('TLA claim 1 is ready to file')).toBeNull();
  });
});
