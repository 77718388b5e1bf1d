import { createReceipt } from '../../../dev/samples/support/moneyRecords';
import { buildDayGrid } from '../../../src/utils/claims/dayGrid';
import { explainDay, listCalculationSteps } from '../../../src/utils/claims/explainClaim';
import { renderClaimHtml } from '../../../src/utils/claims/renderClaimHtml';
import {
  buildTestClaim,
  createHotelBill,
  RATES_WITH_EXCHANGE_RATE,
  rules,
} from '../../support/claimFixtures';

test('lays out a TLA grid from the euro bill to the estimate', () => {
  const claim = buildTestClaim({
    stay: { checkOutDate: '2027-06-17', rates: RATES_WITH_EXCHANGE_RATE },
    receipts: [createHotelBill({ nightCount: 2, amountCents: 40_000, currency: 'EUR' })],
  });

  expect(buildDayGrid(claim).map(({ title, cells, total }) => [title, ...cells, total])).toEqual([
    ['Night', '1', '2', 'Total'],
    ['Date', 'Jun 15', 'Jun 16', ''],
    ['Lodging', '€200.00 #1', '€200.00 #1', '€400.00'],
    ['Spent', '$220.00', '$220.00', '$440.00'],
    ['Ceiling', '$200.00', '$200.00', '$400.00'],
    ['Flat-rate meals', '$100.00', '$100.00', '$200.00'],
    ['Estimate', '$300.00', '$300.00', '$600.00'],
  ]);
});

test('explains consecutive days with the same inputs once', () => {
  const steps = listCalculationSteps(rules, buildTestClaim({ stay: { hasKitchen: true } }));

  expect(steps.map(({ startDate, endDate, lines }) => [startDate, endDate, lines.at(-1).formula])).toEqual([
    ['2027-06-15', '2027-06-15', '100% of $100.00, in full on the first and last day'],
    ['2027-06-16', '2027-06-24', '100% of $100.00, then 50% for the kitchen'],
  ]);
});

test('explains a night above the ceiling', () => {
  const { days } = buildTestClaim({ receipts: [createHotelBill({ nightCount: 1, amountCents: 32_000 })] });

  expect(explainDay('tla', days[0])).toBe('$320.00 lodging, capped at $200.00 + $100.00 meals');
});

describe('a child who arrives on night 15', () => {
  const stay = {
    occupancyChanges: [{ startDate: '2027-06-29', age12OrOverCount: 2, under12Count: 1, hasKitchen: false }],
  };

  test('starts a new step of the calculation', () => {
    const steps = listCalculationSteps(rules, buildTestClaim({ stay, claimNumber: 2 }));

    expect(steps.map(({ startDate, lines }) => [startDate, lines[0].formula])).toEqual([
      ['2027-06-25', '2 people 12 or over'],
      ['2027-06-29', '2 people 12 or over, 1 child under 12: 100% + 25%'],
    ]);
  });

  test('is printed with the date in the summary of that claim', () => {
    expect(renderClaimHtml(rules, buildTestClaim({ stay, claimNumber: 2 }), new Map())).toContain(
      'From Jun 29, 2027: 2 people 12 or over, 1 child under 12 · No kitchen',
    );
  });

  test('is not printed in an earlier claim', () => {
    expect(renderClaimHtml(rules, buildTestClaim({ stay }), new Map())).not.toContain('under 12');
  });

  test('is printed without the date in the summary of a later claim', () => {
    expect(renderClaimHtml(rules, buildTestClaim({ stay, claimNumber: 3 }), new Map())).toContain(
      '>2 people 12 or over, 1 child under 12 · No kitchen<',
    );
  });
});

test('prints a note exactly as typed', () => {
  const claim = buildTestClaim({ receipts: [createHotelBill({ note: 'Müller & Söhne <Verwaltung> $&' })] });

  expect(renderClaimHtml(rules, claim, new Map())).toContain('Müller &amp; Söhne &lt;Verwaltung&gt; $&amp;');
});

test('never speaks of a claim in an expense report', () => {
  const claim = buildTestClaim({
    stay: { allowance: 'none' },
    receipts: [createHotelBill(), createReceipt()],
  });

  expect(renderClaimHtml(rules, claim, new Map())).not.toMatch(/claim/i);
});
