import { createStay } from '../../../dev/samples/support/moneyRecords';
import {
  listClaimPeriods,
  selectFeaturedPeriod,
  setFilingStatus,
} from '../../../src/utils/claims/claimPeriods';
import { renumberFilings } from '../../../src/utils/claims/stay';
import { rules } from '../../support/claimFixtures';

function listPeriods(stay, today = '2028-01-01') {
  return listClaimPeriods(rules, createStay(stay), today);
}

function listDayCounts(stay, today = undefined) {
  return listPeriods(stay, today).map(({ dayCount }) => dayCount);
}

test('splits 41 approved nights of TLA into 10-day periods', () => {
  expect(listDayCounts({ checkOutDate: '2027-07-26', dayLimit: 45 })).toEqual([10, 10, 10, 10, 1]);
});

test('splits 75 days of TQSA into 30-day periods', () => {
  expect(listDayCounts({ allowance: 'tqsa', checkOutDate: '2027-08-29', dayLimit: 90 })).toEqual([
    30, 30, 15,
  ]);
});

test('claims no night past the limit', () => {
  expect(listDayCounts({ checkOutDate: '2027-07-26', dayLimit: 30 })).toEqual([10, 10, 10]);
});

test('lists an open-ended expense report only up to the current period', () => {
  expect(listDayCounts({ allowance: 'none', dayLimit: 180 }, '2027-07-20')).toEqual([30, 30]);
});

test('keeps ten days in a period that spans a clock change', () => {
  expect(listPeriods({ checkInDate: '2027-10-30' })[0]).toMatchObject({
    endDate: '2027-11-08',
    readyDate: '2027-11-09',
  });
});

test.each([
  ['2027-06-14', 'upcoming'],
  ['2027-06-15', 'running'],
  ['2027-06-24', 'running'],
  ['2027-06-25', 'ready'],
])('on %s the first period is %s', (today, expected) => {
  expect(listPeriods({}, today)[0].status).toBe(expected);
});

test('puts the nights of a later extension in a new claim, not in the filed one', () => {
  const filedStay = setFilingStatus(listPeriods({ dayLimit: 35 })[3], 'filed');

  expect(listPeriods({ ...filedStay, dayLimit: 41 }).slice(3)).toMatchObject([
    { dayCount: 5, status: 'filed' },
    { dayCount: 6, status: 'ready' },
  ]);
});

test('makes a claim ready again when its status is cleared', () => {
  const paidStay = setFilingStatus(listPeriods({})[0], 'paid');

  const clearedStay = setFilingStatus(listPeriods(paidStay)[0], null);

  expect(listPeriods(clearedStay)[0].status).toBe('ready');
});

test('features the oldest unfiled claim after check-out', () => {
  const periods = listPeriods({ filings: [{ firstDayNumber: 1, dayCount: 10, status: 'filed' }] });

  expect(selectFeaturedPeriod(periods, '2028-01-01').claimNumber).toBe(2);
});

test('ends an unfiled period before the next filed one, so that no day is claimed twice', () => {
  const filings = [{ firstDayNumber: 6, dayCount: 10, status: 'paid' }];

  expect(listDayCounts({ filings })).toEqual([5, 10, 10, 5]);
});

test.each([
  ['2027-06-14', [{ startDate: '2027-06-15', endDate: '2027-06-24' }]],
  ['2027-06-17', [{ startDate: '2027-06-17', endDate: '2027-06-24' }]],
  ['2027-06-25', []],
])('keeps the dates of a filed claim when check-in moves to %s', (checkInDate, expected) => {
  const stay = createStay({ filings: [{ firstDayNumber: 1, dayCount: 10, status: 'filed' }] });

  const periods = listPeriods({ checkInDate, filings: renumberFilings(stay, checkInDate) });

  expect(periods.filter(({ status }) => status === 'filed')).toMatchObject(expected);
});
