import { collectHolidayDates, findBusinessDayOnOrBefore } from '../calendar/closedDays';
import { formatShortDate, formatWeekday } from '../calendar/formatDate';
import {
  addCalendarDays,
  countDaysBetween,
  getMonthEnd,
  getWeekdayIndex,
  type IsoDate,
} from '../calendar/isoDate';
import { convertToWallClock, formatClockTime, germanTimeZone, type WallClock } from '../calendar/wallClock';
import type { ContentBundle } from '../content/bundleSchema';
import type { Holiday } from '../content/holidaySchema';
import type { Place } from '../content/placeSchema';
import { parseWeeklyHours, type WeeklyHours } from './weeklyHours';

/** `uncertain` is a time within the regular hours on a day on which they may not apply. */
type OpeningState = 'open' | 'closed' | 'uncertain' | 'unknown';
/** `summary` is for a list row; `title` and `detail` are for Place Detail. */
export type OpeningStatus = { state: OpeningState; summary: string; title: string; detail?: string };

type ScheduledPlace = Pick<Place, 'hours' | 'onBase' | 'closesOnHolidays' | 'closesOnLastWorkday'>;
type Calendar = Pick<ContentBundle, 'holidays' | 'specialDays'>;

const MAX_LOOKAHEAD_DAYS = 21;
const UNKNOWN_STATUS: OpeningStatus = {
  state: 'unknown',
  summary: 'Call for hours',
  title: 'Call for hours',
};

/** On-base places observe US holidays, and all others German ones. */
function listObservedHolidays(place: ScheduledPlace, holidays: Holiday[]): Holiday[] {
  return holidays.filter(({ country }) => country === (place.onBase ? 'US' : 'DE'));
}

/** Returns the reason why `place` is closed for all of `date` despite its weekly hours, or null. */
export function findClosureReason(place: ScheduledPlace, date: IsoDate, holidays: Holiday[]): string | null {
  const observedHolidays = listObservedHolidays(place, holidays);
  const holiday = observedHolidays.find((candidate) => candidate.date === date);
  if (holiday && place.closesOnHolidays) return holiday.name;
  if (!place.closesOnLastWorkday) return null;
  const lastWorkday = findBusinessDayOnOrBefore(getMonthEnd(date), collectHolidayDates(observedHolidays));
  return date === lastWorkday ? 'month end' : null;
}

function findNextOpening(
  weeklyHours: WeeklyHours,
  now: WallClock,
  isClosedDate: (date: IsoDate) => boolean,
): WallClock | null {
  for (let dayOffset = 0; dayOffset <= MAX_LOOKAHEAD_DAYS; dayOffset += 1) {
    const date = addCalendarDays(now.date, dayOffset);
    const range = weeklyHours[getWeekdayIndex(date)]?.find(({ opens }) => dayOffset > 0 || opens > now.time);
    if (range && !isClosedDate(date)) return { date, time: range.opens };
  }
  return null;
}

function formatOpeningDay(date: IsoDate, today: IsoDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return 'today';
  return dayCount < 7 ? formatWeekday(date) : formatShortDate(date);
}

function describeClosedStatus(
  closureReason: string | null,
  nextOpening: WallClock | null,
  today: IsoDate,
): OpeningStatus {
  const title = closureReason ? `Closed for ${closureReason}` : 'Closed now';
  if (!nextOpening) return { state: 'closed', summary: 'Closed now', title };
  const day = formatOpeningDay(nextOpening.date, today);
  const time = formatClockTime(nextOpening.time);
  return {
    state: 'closed',
    summary: `Opens ${nextOpening.date === today ? time : day}`,
    title,
    detail: `Usually opens ${day} at ${time}.`,
  };
}

/** Evaluates the hours in German time, whatever the phone's time zone. */
export function getOpeningStatus(
  place: ScheduledPlace,
  timestampMs: number,
  { holidays, specialDays }: Calendar,
): OpeningStatus {
  const weeklyHours = parseWeeklyHours(place.hours);
  if (!weeklyHours) return UNKNOWN_STATUS;

  const now = convertToWallClock(timestampMs, germanTimeZone);
  const isYearInCalendar = listObservedHolidays(place, holidays).some(({ date }) =>
    date.startsWith(now.date.slice(0, 4)),
  );
  if (!isYearInCalendar) return UNKNOWN_STATUS;

  const closureReason = findClosureReason(place, now.date, holidays);
  const currentRange = weeklyHours[getWeekdayIndex(now.date)]?.find(
    ({ opens, closes }) => opens <= now.time && now.time < closes,
  );
  if (closureReason || !currentRange) {
    const isClosedDate = (date: IsoDate): boolean => findClosureReason(place, date, holidays) !== null;
    return describeClosedStatus(closureReason, findNextOpening(weeklyHours, now, isClosedDate), now.date);
  }

  // Base offices with German staff may close on German holidays too.
  const irregularDay =
    holidays.find(({ date, country }) => date === now.date && (place.onBase || country === 'DE')) ??
    specialDays.find(({ dates }) => dates.includes(now.date));
  if (irregularDay) {
    return {
      state: 'uncertain',
      summary: 'Call first today',
      title: 'Call first today',
      detail: `${irregularDay.name} may change the hours.`,
    };
  }
  return {
    state: 'open',
    summary: 'Usually open now',
    title: 'Usually open now',
    detail: `Until ${formatClockTime(currentRange.closes)}.`,
  };
}
