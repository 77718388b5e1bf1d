import { createStay } from '../../../dev/samples/support/moneyRecords';
import { listClaimNotices } from '../../../src/utils/claims/claimNotices';
import { getDayDate } from '../../../src/utils/claims/stay';
import { listStayNotices } from '../../../src/utils/claims/stayNotices';
import { buildTestClaim, createHotelBill, NO_RATES, rules } from '../../support/claimFixtures';

const TQSA_STAY = { allowance: 'tqsa', dayLimit: 90 };

function listNoticesOnDay(dayNumber, overrides = {}) {
  const stay = createStay(overrides);
  return listStayNotices(rules, stay, getDayDate(stay, dayNumber));
}

describe('the limit', () => {
  test('is not mentioned on night 23 of 30', () => {
    expect(listNoticesOnDay(23)).toEqual([]);
  });

  test('prompts for an extension on night 24 of 30', () => {
    expect(listNoticesOnDay(24)).toMatchObject([
      { kind: 'extensionDue', title: 'Your last covered night is Wed, Jul 14.' },
    ]);
  });

  test('prompts at once when the check-out lies past it', () => {
    expect(listNoticesOnDay(2, { checkOutDate: '2027-07-26' })).toMatchObject([{ kind: 'extensionDue' }]);
  });

  test('is not mentioned when the check-out lies within it', () => {
    expect(listNoticesOnDay(29, { checkOutDate: '2027-07-15' })).toEqual([]);
  });

  test('counts the nights that no claim includes', () => {
    expect(listNoticesOnDay(50, { checkOutDate: '2027-07-26' })).toMatchObject([
      { title: '11 nights past your 30-night limit.' },
    ]);
  });
});

describe('the TQSA ceiling', () => {
  test.each([
    [24, 'From day 31 it’s an estimated $330.00 a day. Check that your hotel still fits.'],
    [60, 'From day 61 it’s an estimated $285.00 a day. Check that your hotel still fits.'],
  ])('has a warning on day %i', (dayNumber, message) => {
    expect(listNoticesOnDay(dayNumber, TQSA_STAY)).toMatchObject([{ kind: 'ceilingDrop', message }]);
  });

  test.each([23, 31, 61])('has no warning on day %i', (dayNumber) => {
    expect(listNoticesOnDay(dayNumber, TQSA_STAY)).toEqual([]);
  });

  test('has no warning if the stay ends before it drops', () => {
    expect(listNoticesOnDay(28, { ...TQSA_STAY, checkOutDate: '2027-07-15' })).toEqual([]);
  });
});

describe('a claim', () => {
  test('offers a hotel bill for the first gap in its nights', () => {
    const receipts = [
      createHotelBill({ nightCount: 3 }),
      createHotelBill({ date: '2027-06-20', nightCount: 4 }),
    ];

    expect(listClaimNotices(buildTestClaim({ receipts }))).toMatchObject([
      {
        title: 'No lodging logged for Jun 18, Jun 19 and Jun 24.',
        action: { route: '/forms/receipt?firstNight=2027-06-18&nightCount=2' },
      },
    ]);
  });

  test('does not flag tonight as missing', () => {
    expect(listClaimNotices(buildTestClaim({ today: '2027-06-15' }))).toEqual([]);
  });

  test('asks for missing per diem rates', () => {
    const claim = buildTestClaim({ stay: { rates: NO_RATES }, receipts: [createHotelBill()] });

    expect(listClaimNotices(claim)).toMatchObject([{ kind: 'ratesMissing' }]);
  });

  test('has no notices once it is filed', () => {
    const claim = buildTestClaim({
      stay: { filings: [{ firstDayNumber: 1, dayCount: 10, status: 'filed' }] },
    });

    expect(listClaimNotices(claim)).toEqual([]);
  });
});
