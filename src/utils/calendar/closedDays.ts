import type { Holiday } from '../content/holidaySchema';
import { addCalendarDays, getWeekdayIndex, SATURDAY_INDEX, SUNDAY_INDEX, type IsoDate } from './isoDate';

export function collectHolidayDates(holidays: readonly Holiday[]): ReadonlySet<IsoDate> {
  return new Set(holidays.map((holiday) => holiday.date));
}

/** A business day is a Monday to Friday that is not in `holidayDates`. */
export function isBusinessDay(date: IsoDate, holidayDates: ReadonlySet<IsoDate>): boolean {
  const weekdayIndex = getWeekdayIndex(date);
  return weekdayIndex !== SATURDAY_INDEX && weekdayIndex !== SUNDAY_INDEX && !holidayDates.has(date);
}

function findBusinessDay(startDate: IsoDate, stepDays: 1 | -1, holidayDates: ReadonlySet<IsoDate>): IsoDate {
  let date = startDate;
  while (!isBusinessDay(date, holidayDates)) date = addCalendarDays(date, stepDays);
  return date;
}

export function findBusinessDayOnOrBefore(date: IsoDate, holidayDates: ReadonlySet<IsoDate>): IsoDate {
  return findBusinessDay(date, -1, holidayDates);
}

export function findBusinessDayOnOrAfter(date: IsoDate, holidayDates: ReadonlySet<IsoDate>): IsoDate {
  return findBusinessDay(date, 1, holidayDates);
}
