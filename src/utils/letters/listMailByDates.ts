import type { DatedItem } from '../calendar/datedItem';
import type { Delivery } from './letter';
import type { LetterSchedule } from './letterSchedule';
import type { LetterSummary } from './summarizeLetter';

/** `date` is the mail-by date; `arriveByDate` is the last day for hand delivery. */
export type MailByDate = DatedItem &
  Pick<LetterSchedule, 'arriveByDate' | 'isTooLateToMail'> & { delivery: Delivery };

/** Returns one item per draft whose dates are known. */
export function listMailByDates(summaries: LetterSummary[]): MailByDate[] {
  return summaries.flatMap(({ letter: { id }, template, title, schedule }) => {
    if (!template || !schedule) return [];
    return {
      id,
      route: `/letters/${id}`,
      title: `Letter: ${title}`,
      date: schedule.mailByDate,
      arriveByDate: schedule.arriveByDate,
      isTooLateToMail: schedule.isTooLateToMail,
      delivery: template.delivery,
    };
  });
}
