import type { DatedItem } from '../calendar/datedItem';
import type { LetterSummary } from './summarizeLetter';

/** One item per dated draft: its mail-by date or, once the mail is too slow, its last day for hand delivery. */
export function listMailByDates(summaries: LetterSummary[]): DatedItem[] {
  return summaries.flatMap(({ letter: { id }, title, schedule }) => {
    if (!schedule) return [];
    const route = `/letters/${id}`;
    return schedule.isTooLateToMail
      ? { id, route, date: schedule.arriveByDate, title: `Deliver your letter: ${title}` }
      : { id, route, date: schedule.mailByDate, title: `Mail your letter: ${title}` };
  });
}
