import { formatMediumDate, formatWeekday } from '../calendar/formatDate';
import { addCalendarDays, countDaysBetween, type IsoDate } from '../calendar/isoDate';
import type { ContentBundle } from '../content/bundleSchema';
import { formatList } from '../text/formatList';

const ALERT_WINDOW_DAYS = 7;

/** "Today", "Tomorrow", "Friday", "Next Friday". `date` is at most a week after `today`. */
function formatUpcomingWeekday(date: IsoDate, today: IsoDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Tomorrow';
  return dayCount < 7 ? formatWeekday(date) : `Next ${formatWeekday(date)}`;
}

/** Returns null unless a holiday falls within ALERT_WINDOW_DAYS of `today`. `holidays` is in date order. */
export function describeHolidayAlert(
  { holidays, holidayClosures }: Pick<ContentBundle, 'holidays' | 'holidayClosures'>,
  today: IsoDate,
): { title: string; message: string } | null {
  const lastDate = addCalendarDays(today, ALERT_WINDOW_DAYS);
  const upcomingHolidays = holidays.filter(({ date }) => date >= today && date <= lastDate);
  const firstDate = upcomingHolidays[0]?.date;
  if (!firstDate) return null;

  const firstHolidays = upcomingHolidays.filter(({ date }) => date === firstDate);
  const firstNames = new Set(firstHolidays.map(({ name }) => name));
  const laterNames = new Set(
    upcomingHolidays
      .filter(({ date }) => date > firstDate)
      .map(({ name, date }) => `${name} on ${formatMediumDate(date)}`),
  );
  const sentences = holidayClosures
    .filter(({ country }) => firstHolidays.some((holiday) => holiday.country === country))
    .map(({ summary }) => summary);
  if (laterNames.size > 0) sentences.push(`Then ${formatList([...laterNames])}.`);
  return {
    title: `${formatUpcomingWeekday(firstDate, today)} is ${formatList([...firstNames])}.`,
    message: sentences.join(' '),
  };
}
