import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { IsoDate } from './isoDate';

function formatDate(date: IsoDate, pattern: string, today?: IsoDate): string {
  const isOtherYear = today !== undefined && date.slice(0, 4) !== today.slice(0, 4);
  return format(parseISO(date), isOtherYear ? `${pattern}, yyyy` : pattern);
}

/** "Tue, June 15". Appends the year if `today` is given and lies in another year. */
export function formatLongDate(date: IsoDate, today?: IsoDate): string {
  return formatDate(date, 'EEE, MMMM d', today);
}

/** "Tue, Jun 15". Appends the year if `today` is given and lies in another year. */
export function formatMediumDate(date: IsoDate, today?: IsoDate): string {
  return formatDate(date, 'EEE, MMM d', today);
}

/** "Jun 15". Appends the year if `today` is given and lies in another year. */
export function formatShortDate(date: IsoDate, today?: IsoDate): string {
  return formatDate(date, 'MMM d', today);
}

/** "Jun 15, 2027" */
export function formatDateWithYear(date: IsoDate): string {
  return formatDate(date, 'MMM d, yyyy');
}

/** "Tuesday" */
export function formatWeekday(date: IsoDate): string {
  return formatDate(date, 'EEEE');
}

/** "June 2027" */
export function formatMonth(date: IsoDate): string {
  return formatDate(date, 'MMMM yyyy');
}
