import { createStay } from '../../../dev/samples/support/moneyRecords';
import { describeCheckOut } from '../../../src/utils/claims/describeStay';
import {
  convertStayToDraft,
  createDefaultStay,
  parseStayDraft,
  validateStayDraft,
} from '../../../src/utils/claims/stayDraft';
import { NO_RATES, RATES_WITH_EXCHANGE_RATE, rules } from '../../support/claimFixtures';

function validateDraft(overrides, stays = []) {
  return validateStayDraft({ ...convertStayToDraft(createStay()), ...overrides }, stays);
}

test.each([
  ['activeDuty', 'incoming', { allowance: 'tla', dayLimit: 30 }],
  ['activeDuty', 'outbound', { allowance: 'tla', dayLimit: 10 }],
  ['civilian', 'incoming', { allowance: 'tqsa', dayLimit: 90 }],
  ['civilian', 'outbound', { allowance: 'tqsa', dayLimit: 30 }],
  ['naf', 'incoming', { allowance: 'none' }],
  ['contractor', 'incoming', { allowance: 'none' }],
])('suggests to a %s, %s household %j', (status, phase, expected) => {
  expect(createDefaultStay(rules, { status, phase, keyDate: null }, '2027-06-15')).toMatchObject(expected);
});

test('changes nothing when a stay is reopened and saved', () => {
  const stay = createStay({
    rates: RATES_WITH_EXCHANGE_RATE,
    occupancyChanges: [{ startDate: '2027-06-20', age12OrOverCount: 1, under12Count: 0, hasKitchen: true }],
    filings: [{ firstDayNumber: 1, dayCount: 10, status: 'paid' }],
  });

  expect(parseStayDraft(convertStayToDraft(stay))).toEqual(stay);
});

test('rejects a check-out on the check-in date', () => {
  expect(validateDraft({ checkOutDate: '2027-06-15' })).toEqual({
    checkOutDate: 'Choose a day after check-in, Jun 15.',
  });
});

test('rejects a check-in during another stay', () => {
  const errors = validateDraft({}, [createStay({ checkInDate: '2027-06-01' })]);

  expect(errors.checkInDate).toMatch('This overlaps your stay from Jun 1.');
});

test('rejects an extension into a later stay', () => {
  const errors = validateDraft({ dayLimit: '45' }, [createStay({ checkInDate: '2027-07-20' })]);

  expect(errors.checkOutDate).toMatch('This overlaps your stay from Jul 20.');
});

test('accepts a check-in on the day that another stay checks out', () => {
  expect(validateDraft({}, [createStay({ checkInDate: '2027-06-01', checkOutDate: '2027-06-15' })])).toEqual(
    {},
  );
});

test('ignores the hidden per diem fields of a stay without an allowance', () => {
  expect(validateDraft({ allowance: 'none', lodgingRate: 'abc' })).toEqual({});
});

test.each([
  ['rate', { rateChanges: [{ ...NO_RATES, startDate: '2027-06-20' }] }],
  ['occupancy', { occupancyChanges: [{ startDate: '2027-06-20', age12OrOverCount: 1, under12Count: 0 }] }],
])(
  'rejects moving check-in onto a change of %s, which would override the values at check-in',
  (_kind, changes) => {
    const stay = createStay(changes);

    const errors = validateStayDraft({ ...convertStayToDraft(stay), checkInDate: '2027-06-20' }, [stay]);

    expect(errors).toEqual({
      checkInDate:
        'The rates or people change on Jun 20. Choose an earlier day, or delete that change first.',
    });
  },
);

test('accepts an extension of a stored stay that has a change before its check-in', () => {
  const stay = createStay({ rateChanges: [{ ...NO_RATES, startDate: '2027-06-10' }] });

  expect(validateStayDraft({ ...convertStayToDraft(stay), dayLimit: '45' }, [stay])).toEqual({});
});

test.each([
  ['2027-07-15', '30 nights in all.'],
  ['2027-07-26', '41 nights in all, 11 more than approved. Ask for an extension.'],
])('compares a check-out on %s with the 30 approved nights', (checkOutDate, expected) => {
  expect(describeCheckOut(convertStayToDraft(createStay({ checkOutDate })))).toBe(expected);
});
