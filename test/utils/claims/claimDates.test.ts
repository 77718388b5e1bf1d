import { createStay } from '../../../dev/samples/support/moneyRecords';
import { listClaimDates } from '../../../src/utils/claims/claimDates';
import { rules } from '../../support/claimFixtures';

const TQSA_STAY = { allowance: 'tqsa', dayLimit: 90 };

function listDatesByTitle(titlePart, stay, today = '2027-06-15') {
  const claimDates = listClaimDates(rules, createStay({ id: 'stay', ...stay }), today);
  return claimDates.filter(({ title }) => title.includes(titlePart));
}

test('dates each unfiled claim on the morning after its last night', () => {
  const stay = {
    checkOutDate: '2027-06-28',
    filings: [{ firstDayNumber: 1, dayCount: 10, status: 'filed' }],
  };

  expect(listDatesByTitle('ready to file', stay)).toMatchObject([
    { date: '2027-06-28', reminderDate: '2027-06-28', route: '/stays/stay/2' },
  ]);
});

test('sets the reminder for an extension on night 24 of 30', () => {
  expect(listDatesByTitle('TLA runs out', {})).toMatchObject([
    {
      date: '2027-07-14',
      reminderDate: '2027-07-08',
      reminderBody: 'Your last covered night is Wed, Jul 14. Need an extension? Ask the Housing Office now.',
    },
  ]);
});

test('omits the limit when the check-out lies within it', () => {
  expect(listDatesByTitle('runs out', { checkOutDate: '2027-07-15' })).toEqual([]);
});

test('sets a reminder a week before each drop of the TQSA ceiling', () => {
  expect(listDatesByTitle('TQSA ceiling drops', TQSA_STAY)).toMatchObject([
    { date: '2027-07-15', reminderDate: '2027-07-08' },
    { date: '2027-08-14', reminderDate: '2027-08-07' },
  ]);
});

test('omits a ceiling drop that has passed', () => {
  expect(listDatesByTitle('TQSA ceiling drops', TQSA_STAY, '2027-07-16')).toMatchObject([
    { date: '2027-08-14' },
  ]);
});
