import { formatMediumDate, formatMonth } from '../calendar/formatDate';
import type { IsoDate } from '../calendar/isoDate';
import { formatClockTime, type ClockTime } from '../calendar/wallClock';
import { groupItems } from '../collections/groupItems';
import type { CommunityEvent } from '../content/eventSchema';
import { compareStrings } from '../text/compareStrings';

type EventStart = Pick<CommunityEvent, 'start'>;

export function getStartDate({ start }: EventStart): IsoDate {
  return start.slice(0, 'yyyy-MM-dd'.length);
}

export function getStartTime({ start }: EventStart): ClockTime | null {
  return start.slice('yyyy-MM-ddT'.length) || null;
}

/** Returns the start date, or `today` if the event has already begun. */
export function getNextEventDate(event: EventStart, today: IsoDate): IsoDate {
  const startDate = getStartDate(event);
  return startDate < today ? today : startDate;
}

/** "Expected Fri, Jul 2 – Sun, Jul 4", or the season. Appends the year if `today` lies in another year. */
export function describeEventDate(event: CommunityEvent, today?: IsoDate): string {
  if (event.season) return event.season;
  const startDate = getStartDate(event);
  const startTime = getStartTime(event);
  return [
    !event.isConfirmed && 'Expected',
    formatMediumDate(startDate, today),
    startTime && `at ${formatClockTime(startTime)}`,
    event.end !== startDate && `– ${formatMediumDate(event.end, today)}`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Groups the events that have not ended by month title. Those with only a season come last in their month. */
export function groupUpcomingEvents(
  events: readonly CommunityEvent[],
  today: IsoDate,
): Map<string, CommunityEvent[]> {
  const getMonth = (event: CommunityEvent): string =>
    getNextEventDate(event, today).slice(0, 'yyyy-MM'.length);
  const upcomingEvents = events
    .filter((event) => event.end >= today)
    .sort(
      (left, right) =>
        compareStrings(getMonth(left), getMonth(right)) ||
        Number(left.season !== undefined) - Number(right.season !== undefined) ||
        compareStrings(left.start, right.start),
    );
  return groupItems(upcomingEvents, (event) => formatMonth(getNextEventDate(event, today)));
}
