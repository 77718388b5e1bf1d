import { MAIL_DAY_COUNT } from '../../config/letterLimits';
import {
  collectHolidayDates,
  findBusinessDayOnOrAfter,
  findBusinessDayOnOrBefore,
} from '../calendar/closedDays';
import { formatMediumDate } from '../calendar/formatDate';
import {
  addCalendarDays,
  addCalendarMonths,
  getEarlierDate,
  getLaterDate,
  type IsoDate,
} from '../calendar/isoDate';
import type { Holiday } from '../content/holidaySchema';
import type { Deadline, LetterTemplate, Termination } from '../content/letterSchema';
import type { LetterFields } from './letter';
import {
  calculateEarliestEndDate,
  calculateLatestReceiptDate,
  findPermittedEndDate,
  getPreviousMonthEnd,
  type NoticeRule,
} from './noticeDates';
import { fillTemplateText, selectApplicableItems } from './templateText';

export type NoticeCalendar = {
  /** The current date in Germany. */
  today: IsoDate;
  /** The public holidays of Rhineland-Palatinate. */
  localHolidayDates: ReadonlySet<IsoDate>;
  nationalHolidayDates: ReadonlySet<IsoDate>;
};

export type LetterSchedule = {
  mailByDate: IsoDate;
  arriveByDate: IsoDate;
  /** Null for a letter that ends no contract. */
  end: { date: IsoDate; label: string } | null;
  /** A letter mailed today may arrive after `arriveByDate`. */
  isTooLateToMail: boolean;
  /** Set if the letter cannot achieve `date`. */
  deviation:
    | { type: 'missedEnd' | 'monthEnd'; date: IsoDate; endDate: IsoDate }
    | { type: 'missedDeadline'; date: IsoDate; advice: string }
    | null;
  note: string | null;
};

type NoticeRequest = {
  requestedDate: IsoDate;
  /** The date for which the letter asks to be released from a term that may run much longer. */
  releaseDate: IsoDate | undefined;
  recipientRegion: string | undefined;
  isHandedOver: boolean;
};
type NoticePlan = { endDate: IsoDate; arriveByDate: IsoDate; deviation: LetterSchedule['deviation'] };

/** The placeholders that a termination's `note` can print if it has an `alternativeRule`. */
export const NOTE_PLACEHOLDERS = ['alternativeEndDate', 'alternativeArriveByDate'];

/** US holidays close no German office, so they never count for a notice. */
export function createNoticeCalendar(holidays: readonly Holiday[], today: IsoDate): NoticeCalendar {
  const germanHolidays = holidays.filter(({ country }) => country === 'DE');
  return {
    today,
    localHolidayDates: collectHolidayDates(germanHolidays),
    nationalHolidayDates: collectHolidayDates(germanHolidays.filter(({ scope }) => scope === 'national')),
  };
}

/** Steps back to a business day, but not before today while receipt today is still in time. */
function findArriveByDate(latestReceiptDate: IsoDate, { today, localHolidayDates }: NoticeCalendar): IsoDate {
  const businessDate = findBusinessDayOnOrBefore(latestReceiptDate, localHolidayDates);
  return today <= latestReceiptDate ? getLaterDate(businessDate, today) : businessDate;
}

function findDeviation(
  rule: NoticeRule,
  requestedDate: IsoDate,
  endDate: IsoDate,
): LetterSchedule['deviation'] {
  const permittedDate = findPermittedEndDate(rule, requestedDate);
  // A contract with a term is expected to run until that term ends, whatever date was requested.
  const expectedDate = typeof rule === 'string' ? requestedDate : permittedDate;
  if (endDate === expectedDate) return null;
  return { type: endDate > permittedDate ? 'missedEnd' : 'monthEnd', date: expectedDate, endDate };
}

function planNotice(rule: NoticeRule, request: NoticeRequest, calendar: NoticeCalendar): NoticePlan {
  const { today, localHolidayDates, nationalHolidayDates } = calendar;
  const holidayDates = request.recipientRegion === 'local' ? localHolidayDates : nationalHolidayDates;
  const permittedDate = findPermittedEndDate(rule, request.requestedDate);
  // A person takes a letter on any day; an office receives it on a business day.
  const nextReceiptDate = request.isHandedOver ? today : findBusinessDayOnOrAfter(today, localHolidayDates);
  const endDate =
    calculateEarliestEndDate(rule, today, holidayDates) <= permittedDate
      ? permittedDate
      : calculateEarliestEndDate(rule, nextReceiptDate, holidayDates);

  let latestReceiptDate = calculateLatestReceiptDate(rule, endDate, holidayDates);
  if (rule === 'leaseStatutory' && request.recipientRegion === 'abroad') {
    // The working days abroad are unknown, so the notice must arrive before the month begins.
    latestReceiptDate = getLaterDate(getPreviousMonthEnd(latestReceiptDate), today);
  }
  return {
    endDate,
    arriveByDate: findArriveByDate(latestReceiptDate, calendar),
    deviation: findDeviation(rule, request.requestedDate, endDate),
  };
}

/** Returns null while the field that `rule.termEndField` names is empty. */
function resolveRule({ rule }: Termination, values: LetterFields, today: IsoDate): NoticeRule | null {
  if (typeof rule === 'string') return rule;
  const termEndDate = values[rule.termEndField];
  if (termEndDate === undefined) return null;
  const chosenMonths = rule.noticeMonthsField === undefined ? NaN : Number(values[rule.noticeMonthsField]);
  const contractMonths = chosenMonths || rule.noticeMonths;
  // Once the contract's own period has passed, the one-month cap of § 309 no. 9 BGB can still meet termEndDate.
  const isCapped = rule.renewal === 'openEnded' && addCalendarMonths(today, contractMonths) > termEndDate;
  return { name: 'termEnd', termEndDate, renewal: rule.renewal, noticeMonths: isCapped ? 1 : contractMonths };
}

/** Returns undefined for a contract without a term. A notice for the term's end asks for release at departure. */
function findReleaseDate({ rule, dateField }: Termination, values: LetterFields): IsoDate | undefined {
  if (typeof rule === 'string') return undefined;
  return dateField === rule.termEndField ? values.departureDate : values[dateField];
}

/** Returns null if `alternativeRule` gives the same dates as `plan`. */
function fillNote(
  { note, alternativeRule }: Termination,
  plan: NoticePlan,
  request: NoticeRequest,
  calendar: NoticeCalendar,
): string | null {
  if (note === undefined || alternativeRule === undefined) return note ?? null;
  const { endDate, arriveByDate } = planNotice(alternativeRule, request, calendar);
  if (endDate === plan.endDate && arriveByDate === plan.arriveByDate) return null;
  return fillTemplateText(note, {
    values: {},
    isPlural: false,
    formatPlaceholder: (name) =>
      formatMediumDate(name === 'alternativeEndDate' ? endDate : arriveByDate, calendar.today),
  });
}

function scheduleTermination(
  termination: Termination,
  rule: NoticeRule,
  request: NoticeRequest,
  calendar: NoticeCalendar,
): LetterSchedule {
  const plan = planNotice(rule, request, calendar);
  const { endDate, arriveByDate, deviation } = plan;
  const lastMailDate = addCalendarDays(arriveByDate, -MAIL_DAY_COUNT);
  const releaseMailDate = request.releaseDate && getLaterDate(request.releaseDate, calendar.today);
  return {
    mailByDate: releaseMailDate ? getEarlierDate(lastMailDate, releaseMailDate) : lastMailDate,
    arriveByDate,
    end: { date: endDate, label: termination.endLabel },
    isTooLateToMail: calendar.today > lastMailDate,
    deviation,
    note: fillNote(termination, plan, request, calendar),
  };
}

function scheduleDeadline(deadline: Deadline, baseDate: IsoDate, calendar: NoticeCalendar): LetterSchedule {
  const offsetDate = addCalendarDays(addCalendarMonths(baseDate, deadline.offsetMonths), deadline.offsetDays);
  // A recipient who must act before `baseDate` can do so only on a business day.
  const date =
    offsetDate < baseDate ? findBusinessDayOnOrBefore(offsetDate, calendar.localHolidayDates) : offsetDate;
  const arriveByDate = findArriveByDate(date, calendar);
  const mailByDate = addCalendarDays(arriveByDate, -MAIL_DAY_COUNT);
  return {
    mailByDate,
    arriveByDate,
    end: null,
    isTooLateToMail: calendar.today > mailByDate,
    deviation: calendar.today > date ? { type: 'missedDeadline', date, advice: deadline.missedNote } : null,
    note: null,
  };
}

/** `values` are validated field values. Returns null if no notice rule applies or a date it needs is unset. */
export function calculateSchedule(
  template: LetterTemplate,
  values: LetterFields,
  calendar: NoticeCalendar,
): LetterSchedule | null {
  const [notice] = selectApplicableItems(template.notice, values);
  const date = notice && values[notice.dateField];
  if (!notice || date === undefined) return null;
  if (notice.type === 'deadline') return scheduleDeadline(notice, date, calendar);

  const rule = resolveRule(notice, values, calendar.today);
  const request = {
    requestedDate: date,
    releaseDate: findReleaseDate(notice, values),
    recipientRegion: values.recipientRegion,
    isHandedOver: template.delivery === 'inkOnPaper',
  };
  return rule && scheduleTermination(notice, rule, request, calendar);
}
