import { formatClockTime, type ClockTime } from '../calendar/wallClock';

/** `opens` is inclusive and `closes` is exclusive. */
export type TimeRange = { opens: ClockTime; closes: ClockTime };
/** Seven lists of ascending time ranges, indexed from 0 for Sunday. An empty list is a closed day. */
export type WeeklyHours = TimeRange[][];

const DAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const DAY = `(?:${DAY_NAMES.join('|')})`;
const DAY_RANGE = `${DAY}(?:-${DAY})?`;
const TIME = '(?:(?:[01]\\d|2[0-3]):[0-5]\\d|24:00)';
const TIME_RANGE = `${TIME}-${TIME}`;
const RULE_PATTERN = new RegExp(`^(${DAY_RANGE}(?:, ${DAY_RANGE})*) (${TIME_RANGE}(?:, ${TIME_RANGE})*)$`);

/** Expands "Mon" or "Fri-Sun" to weekday indexes. */
function parseDayRange(text: string): number[] {
  const [firstIndex = 0, lastIndex = firstIndex] = text.split('-').map((name) => DAY_NAMES.indexOf(name));
  const dayCount = ((lastIndex - firstIndex + 7) % 7) + 1;
  return Array.from({ length: dayCount }, (_, offset) => (firstIndex + offset) % 7);
}

function parseTimeRange(text: string): TimeRange {
  const [opens = '', closes = ''] = text.split('-');
  return { opens, closes };
}

function isAscending(ranges: TimeRange[]): boolean {
  const times = ranges.flatMap(({ opens, closes }) => [opens, closes]);
  return times.every((time, index) => time > (times[index - 1] ?? ''));
}

/**
 * Parses text such as "Mon-Wed, Fri 08:00-12:00, 13:00-16:00; Sat 08:00-12:00". Returns null if `text` is
 * empty or malformed, names a day twice or has times out of order.
 */
export function parseWeeklyHours(text: string): WeeklyHours | null {
  const rangesByDay = new Map<number, TimeRange[]>();
  for (const rule of text.split('; ')) {
    const [, daysText, timesText] = RULE_PATTERN.exec(rule) ?? [];
    if (!daysText || !timesText) return null;
    const ranges = timesText.split(', ').map(parseTimeRange);
    if (!isAscending(ranges)) return null;
    for (const dayIndex of daysText.split(', ').flatMap(parseDayRange)) {
      if (rangesByDay.has(dayIndex)) return null;
      rangesByDay.set(dayIndex, ranges);
    }
  }
  return DAY_NAMES.map((_, dayIndex) => rangesByDay.get(dayIndex) ?? []);
}

/** "8:00 AM – 4:30 PM", with a no-break space within each time. */
export function formatTimeRange({ opens, closes }: TimeRange): string {
  return [opens, closes].map((time) => formatClockTime(time).replace(' ', '\u00a0')).join(' – ');
}
