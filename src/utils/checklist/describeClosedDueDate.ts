import {
  collectHolidayDates,
  findBusinessDayOnOrAfter,
  findBusinessDayOnOrBefore,
  isBusinessDay,
} from '../calendar/closedDays';
import { formatLongDate, formatWeekday } from '../calendar/formatDate';
import type { IsoDate } from '../calendar/isoDate';
import type { Holiday } from '../content/holidaySchema';
import { formatHolidayTitle } from '../holidays/formatHolidayTitle';

type ClosedDayNotice = { title: string; message: string };

/** Returns null if offices are open on `dueDate` or if it has passed. */
export function describeClosedDueDate(
  dueDate: IsoDate,
  today: IsoDate,
  holidays: readonly Holiday[],
  earliestDate: IsoDate | null = null,
): ClosedDayNotice | null {
  const holidayDates = collectHolidayDates(holidays);
  if (dueDate < today || isBusinessDay(dueDate, holidayDates)) return null;

  const holiday = holidays.find(({ date }) => date === dueDate);
  const title = holiday ? formatHolidayTitle(holiday) : `That’s a ${formatWeekday(dueDate)}.`;

  const lastOpenDate = findBusinessDayOnOrBefore(dueDate, holidayDates);
  const lastOpenText = formatLongDate(lastOpenDate, today);
  const nextOpenText = formatLongDate(findBusinessDayOnOrAfter(dueDate, holidayDates), today);
  if (earliestDate !== null && lastOpenDate < earliestDate) {
    return { title, message: `${lastOpenText} would be too early. Offices reopen ${nextOpenText}.` };
  }
  if (lastOpenDate < today) {
    return { title, message: `The last open day was ${lastOpenText}. Offices reopen ${nextOpenText}.` };
  }
  return { title, message: `Go by ${lastOpenText}.` };
}
