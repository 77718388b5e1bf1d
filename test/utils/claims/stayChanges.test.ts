import { createStay } from '../../../dev/samples/support/moneyRecords';
import { validateChangeDate } from '../../../src/utils/claims/stayChanges';

const stay = createStay({ checkInDate: '2027-06-15', checkOutDate: '2027-07-10' });
const otherChanges = [{ startDate: '2027-07-01' }];

test.each(['2027-06-16', '2027-07-09'])('accepts a change on %s', (startDate) => {
  expect(validateChangeDate(stay, otherChanges, startDate)).toEqual({});
});

test.each([
  ['the check-in date', '2027-06-15', 'Choose a day after check-in, Jun 15.'],
  ['the check-out date', '2027-07-10', 'Choose a day before check-out, Jul 10.'],
  ['the date of another', '2027-07-01', 'There’s already a change on that day. Edit that one instead.'],
])('rejects a change on %s', (_description, startDate, expected) => {
  expect(validateChangeDate(stay, otherChanges, startDate)).toEqual({ startDate: expected });
});
