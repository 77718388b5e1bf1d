import * as fc from 'fast-check';
import { builtInContent } from '../../../src/services/content/contentRepository';
import { addCalendarDays } from '../../../src/utils/calendar/isoDate';
import { createNoticeCalendar } from '../../../src/utils/letters/letterSchedule';
import {
  calculateEarliestEndDate,
  calculateLatestReceiptDate,
  NOTICE_RULE_NAMES,
  RENEWALS,
} from '../../../src/utils/letters/noticeDates';

const { localHolidayDates: holidayDates } = createNoticeCalendar(builtInContent.holidays, '2027-01-09');

describe.each([
  ['2027-01-05', '2027-03-31', '2027-04-30'],
  ['2027-02-03', '2027-04-30', '2027-05-31'],
  ['2027-03-03', '2027-05-31', '2027-06-30'],
  ['2027-04-03', '2027-06-30', '2027-07-31'],
  ['2027-05-05', '2027-07-31', '2027-08-31'],
  ['2027-06-03', '2027-08-31', '2027-09-30'],
  ['2027-07-03', '2027-09-30', '2027-10-31'],
  ['2027-08-04', '2027-10-31', '2027-11-30'],
  ['2027-09-03', '2027-11-30', '2027-12-31'],
  ['2027-10-04', '2027-12-31', '2028-01-31'],
  ['2027-11-04', '2028-01-31', '2028-02-29'],
  ['2027-12-03', '2028-02-29', '2028-03-31'],
])('a statutory lease notice due on %s', (thirdWorkingDay, expectedEndDate, expectedLateEndDate) => {
  test(`ends the lease on ${expectedEndDate} if received that day`, () => {
    expect(calculateEarliestEndDate('leaseStatutory', thirdWorkingDay, holidayDates)).toBe(expectedEndDate);
  });

  test(`ends the lease on ${expectedLateEndDate} if received a day later`, () => {
    const receivedDate = addCalendarDays(thirdWorkingDay, 1);

    expect(calculateEarliestEndDate('leaseStatutory', receivedDate, holidayDates)).toBe(expectedLateEndDate);
  });
});

test.each([
  ['BGH VIII ZR 206/04', '2002-08-31', '2002-06-04'],
  ['LG Krefeld 2 S 27/21', '2020-04-30', '2020-02-04'],
])('reproduces the deadline in %s', (_caseNumber, endDate, expectedDate) => {
  expect(calculateLatestReceiptDate('leaseStatutory', endDate, new Set())).toBe(expectedDate);
});

const RECEIVED_DATES = ['2027-01-31', '2027-02-28', '2027-05-31', '2027-06-01', '2027-06-15', '2027-07-01'];

test.each([
  ['leaseStatutory', ['2027-04-30', '2027-05-31', '2027-08-31', '2027-08-31', '2027-09-30', '2027-09-30']],
  ['days30', ['2027-03-02', '2027-03-30', '2027-06-30', '2027-07-01', '2027-07-15', '2027-07-31']],
  ['days30ToMonthEnd', ['2027-03-31', '2027-03-31', '2027-06-30', '2027-07-31', '2027-07-31', '2027-07-31']],
  ['month1', ['2027-02-28', '2027-03-28', '2027-06-30', '2027-07-01', '2027-07-15', '2027-08-01']],
  ['month1ToMonthEnd', ['2027-02-28', '2027-03-31', '2027-06-30', '2027-07-31', '2027-07-31', '2027-08-31']],
  ['clauseUnclear', ['2027-03-31', '2027-03-31', '2027-06-30', '2027-07-31', '2027-07-31', '2027-08-31']],
  ['weeks2', ['2027-02-14', '2027-03-14', '2027-06-14', '2027-06-15', '2027-06-29', '2027-07-15']],
  ['weeks6', ['2027-03-14', '2027-04-11', '2027-07-12', '2027-07-13', '2027-07-27', '2027-08-12']],
])('calculates the earliest end for each of RECEIVED_DATES under %s', (rule, expectedDates) => {
  expect(RECEIVED_DATES.map((date) => calculateEarliestEndDate(rule, date, holidayDates))).toEqual(
    expectedDates,
  );
});

const END_DATES = ['2027-03-31', '2027-06-30', '2027-07-15', '2027-07-31', '2027-12-31'];

test.each([
  ['leaseStatutory', ['2027-01-05', '2027-04-03', '2027-04-03', '2027-05-05', '2027-10-04']],
  ['days30', ['2027-03-01', '2027-05-31', '2027-06-15', '2027-07-01', '2027-12-01']],
  ['days30ToMonthEnd', ['2027-03-01', '2027-05-31', '2027-05-31', '2027-07-01', '2027-12-01']],
  ['month1', ['2027-02-28', '2027-05-31', '2027-06-15', '2027-06-30', '2027-11-30']],
  ['month1ToMonthEnd', ['2027-02-28', '2027-05-31', '2027-05-31', '2027-06-30', '2027-11-30']],
  ['clauseUnclear', ['2027-02-28', '2027-05-31', '2027-05-31', '2027-06-30', '2027-11-30']],
  ['weeks2', ['2027-03-17', '2027-06-16', '2027-07-01', '2027-07-17', '2027-12-17']],
  ['weeks6', ['2027-02-17', '2027-05-19', '2027-06-03', '2027-06-19', '2027-11-19']],
])('calculates the latest receipt for each of END_DATES under %s', (rule, expectedDates) => {
  expect(END_DATES.map((date) => calculateLatestReceiptDate(rule, date, holidayDates))).toEqual(
    expectedDates,
  );
});

describe('termEnd', () => {
  const gymRule = { name: 'termEnd', noticeMonths: 1, termEndDate: '2027-09-30', renewal: 'openEnded' };
  const insuranceRule = { name: 'termEnd', noticeMonths: 3, termEndDate: '2027-12-31', renewal: 'yearly' };

  test.each([
    ['a gym', '2027-08-31', gymRule],
    ['an insurer', '2027-09-30', insuranceRule],
    ['a car insurer', '2027-11-30', { ...insuranceRule, noticeMonths: 1 }],
  ])('requires receipt at %s by %s', (_recipient, expectedDate, rule) => {
    expect(calculateLatestReceiptDate(rule, rule.termEndDate, holidayDates)).toBe(expectedDate);
  });

  test('ends an open-ended renewal one month after a late notice', () => {
    expect(calculateEarliestEndDate(gymRule, '2027-09-10', holidayDates)).toBe('2027-10-10');
  });

  test('does not let a late notice end a contract before its term', () => {
    const rule = { ...gymRule, noticeMonths: 3 };

    expect(calculateEarliestEndDate(rule, '2027-07-15', holidayDates)).toBe('2027-10-01');
  });

  test('adds a year to a yearly contract for a notice that is one day late', () => {
    expect(calculateEarliestEndDate(insuranceRule, '2027-10-01', holidayDates)).toBe('2028-12-31');
  });

  test('advances a term that ended years ago to its next anniversary', () => {
    const rule = { ...insuranceRule, termEndDate: '2023-12-31' };

    expect(calculateEarliestEndDate(rule, '2027-05-10', holidayDates)).toBe('2027-12-31');
  });

  test('ends a policy year that runs through February on the leap day', () => {
    const rule = { ...insuranceRule, termEndDate: '2027-02-28' };

    expect(calculateEarliestEndDate(rule, '2027-11-30', holidayDates)).toBe('2028-02-29');
  });

  test('throws for an endDate within the first term', () => {
    expect(() => calculateLatestReceiptDate(gymRule, '2027-09-29', holidayDates)).toThrow(
      'permits no end on or before endDate=2027-09-29',
    );
  });
});

describe('for any rule and end date', () => {
  const dateArbitrary = fc.nat(1200).map((offsetDays) => addCalendarDays('2026-06-01', offsetDays));
  const termEndCaseArbitrary = fc
    .tuple(dateArbitrary, fc.integer({ min: 1, max: 12 }), fc.constantFrom(...RENEWALS), fc.nat(800))
    .map(([termEndDate, noticeMonths, renewal, offsetDays]) => ({
      rule: { name: 'termEnd', termEndDate, noticeMonths, renewal },
      endDate: addCalendarDays(termEndDate, offsetDays),
    }));
  const caseArbitrary = fc.oneof(
    {
      weight: 3,
      arbitrary: fc.record({ rule: fc.constantFrom(...NOTICE_RULE_NAMES), endDate: dateArbitrary }),
    },
    termEndCaseArbitrary,
  );
  const parameters = { seed: 573, numRuns: 3000 };

  function meetsEndDate({ rule, endDate }, delayDays) {
    const receivedDate = addCalendarDays(calculateLatestReceiptDate(rule, endDate, holidayDates), delayDays);
    return calculateEarliestEndDate(rule, receivedDate, holidayDates) <= endDate;
  }

  test('a notice received on the latest receipt date meets the end date', () => {
    fc.assert(
      fc.property(caseArbitrary, (testCase) => expect(meetsEndDate(testCase, 0)).toBe(true)),
      parameters,
    );
  });

  test('a notice received a day later misses the end date', () => {
    fc.assert(
      fc.property(caseArbitrary, (testCase) => expect(meetsEndDate(testCase, 1)).toBe(false)),
      parameters,
    );
  });
});
