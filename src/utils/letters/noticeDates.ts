import {
  addCalendarDays,
  addCalendarMonths,
  countDaysBetween,
  getLaterDate,
  getMonthEnd,
  getWeekdayIndex,
  SUNDAY_INDEX,
  type IsoDate,
} from '../calendar/isoDate';

const ANY_DAY_RULE_NAMES = ['days30', 'month1', 'weeks2', 'weeks6'] as const;
const MONTH_END_RULE_NAMES = [
  'leaseStatutory',
  'days30ToMonthEnd',
  'month1ToMonthEnd',
  'clauseUnclear',
] as const;

export const NOTICE_RULE_NAMES = [...ANY_DAY_RULE_NAMES, ...MONTH_END_RULE_NAMES];
/** After its term, an `openEnded` contract can end on any day with one month's notice (§ 309 no. 9 BGB). */
export const RENEWALS = ['yearly', 'openEnded'] as const;

type TermEndRule = {
  name: 'termEnd';
  noticeMonths: number;
  termEndDate: IsoDate;
  renewal: (typeof RENEWALS)[number];
};

export type NoticeRule = (typeof NOTICE_RULE_NAMES)[number] | TermEndRule;

/** Exceeds the longest distance from receipt to a requested end: 12 months' notice plus a yearly renewal. */
const SEARCH_DAY_COUNT = 800;

/** Saturday always counts as a working day and never extends the deadline, which is the stricter reading. */
function findThirdWorkingDay(dateInMonth: IsoDate, holidayDates: ReadonlySet<IsoDate>): IsoDate {
  let date = getPreviousMonthEnd(dateInMonth);
  let workingDayCount = 0;
  while (workingDayCount < 3) {
    date = addCalendarDays(date, 1);
    if (getWeekdayIndex(date) !== SUNDAY_INDEX && !holidayDates.has(date)) workingDayCount += 1;
  }
  return date;
}

export function getPreviousMonthEnd(date: IsoDate): IsoDate {
  return addCalendarDays(`${date.slice(0, 'yyyy-MM'.length)}-01`, -1);
}

/** A term that ends with its month does so every year: 28 February becomes the 29th in a leap year. */
function addRenewalYears(termEndDate: IsoDate, yearCount: number): IsoDate {
  const date = addCalendarMonths(termEndDate, 12 * yearCount);
  return termEndDate === getMonthEnd(termEndDate) ? getMonthEnd(date) : date;
}

function findTermEndDate({ termEndDate, renewal }: TermEndRule, earliestDate: IsoDate): IsoDate {
  if (renewal === 'openEnded') return getLaterDate(termEndDate, earliestDate);
  let yearCount = 0;
  while (addRenewalYears(termEndDate, yearCount) < earliestDate) yearCount += 1;
  return addRenewalYears(termEndDate, yearCount);
}

/** Returns the first date on or after `requestedDate` on which `rule` lets a contract end. */
export function findPermittedEndDate(rule: NoticeRule, requestedDate: IsoDate): IsoDate {
  if (typeof rule !== 'string') return findTermEndDate(rule, requestedDate);
  return MONTH_END_RULE_NAMES.some((name) => name === rule) ? getMonthEnd(requestedDate) : requestedDate;
}

function calculateEarliestTermEndDate(rule: TermEndRule, receivedDate: IsoDate): IsoDate {
  const noticeEndDate = addCalendarMonths(receivedDate, rule.noticeMonths);
  if (rule.renewal === 'openEnded' && noticeEndDate > rule.termEndDate) {
    return getLaterDate(addCalendarMonths(receivedDate, 1), addCalendarDays(rule.termEndDate, 1));
  }
  return findTermEndDate(rule, noticeEndDate);
}

/** `holidayDates` holds the German public holidays at the recipient's address. */
export function calculateEarliestEndDate(
  rule: NoticeRule,
  receivedDate: IsoDate,
  holidayDates: ReadonlySet<IsoDate>,
): IsoDate {
  switch (rule) {
    case 'leaseStatutory': {
      const monthCount = receivedDate <= findThirdWorkingDay(receivedDate, holidayDates) ? 2 : 3;
      return getMonthEnd(addCalendarMonths(receivedDate, monthCount));
    }
    case 'days30':
      return addCalendarDays(receivedDate, 30);
    case 'days30ToMonthEnd':
      return getMonthEnd(addCalendarDays(receivedDate, 30));
    case 'month1':
      return addCalendarMonths(receivedDate, 1);
    case 'month1ToMonthEnd':
      return getMonthEnd(addCalendarMonths(receivedDate, 1));
    case 'clauseUnclear':
      return getMonthEnd(getLaterDate(addCalendarDays(receivedDate, 30), addCalendarMonths(receivedDate, 1)));
    case 'weeks2':
      return addCalendarDays(receivedDate, 14);
    case 'weeks6':
      return addCalendarDays(receivedDate, 42);
    default:
      return calculateEarliestTermEndDate(rule, receivedDate);
  }
}

/**
 * Returns the last date of receipt that ends the contract on or before `endDate`. It bisects, because
 * subtracting the period fails at month ends: one month's notice for 30 June may arrive on 31 May.
 * Throws if `endDate` precedes the end of the first term.
 */
export function calculateLatestReceiptDate(
  rule: NoticeRule,
  endDate: IsoDate,
  holidayDates: ReadonlySet<IsoDate>,
): IsoDate {
  const isTimely = (date: IsoDate): boolean => calculateEarliestEndDate(rule, date, holidayDates) <= endDate;
  let timelyDate = addCalendarDays(endDate, -SEARCH_DAY_COUNT);
  let lateDate = endDate;
  if (!isTimely(timelyDate)) {
    throw new RangeError(
      `calculateLatestReceiptDate: rule=${JSON.stringify(rule)} permits no end on or before endDate=${endDate}`,
    );
  }
  while (countDaysBetween(timelyDate, lateDate) > 1) {
    const middleDate = addCalendarDays(timelyDate, Math.floor(countDaysBetween(timelyDate, lateDate) / 2));
    if (isTimely(middleDate)) timelyDate = middleDate;
    else lateDate = middleDate;
  }
  return timelyDate;
}
