import { LETTER_LEAD_DAYS } from '../../config/reminderLimits';
import type { DatedItem } from '../calendar/datedItem';
import { formatLongDate } from '../calendar/formatDate';
import { addCalendarDays } from '../calendar/isoDate';
import { describeSameDayDelivery } from '../letters/describeSchedule';
import type { MailByDate } from '../letters/listMailByDates';
import { createDateTrigger, type TimeZoneContext } from './predictTimeZone';
import type { ReminderCandidate } from './reminder';

function listCandidatesForDate(
  { id, date, title, route }: DatedItem,
  formatBody: (dueText: string) => string,
  context: TimeZoneContext,
): ReminderCandidate[] {
  return LETTER_LEAD_DAYS.map((leadDays) => ({
    kind: 'deadline',
    sourceId: id,
    route,
    trigger: createDateTrigger(addCalendarDays(date, -leadDays), context),
    isFromUserInput: false,
    formatText: () => ({ title, body: formatBody(leadDays === 0 ? 'today' : `by ${formatLongDate(date)}`) }),
  }));
}

/** Covers both of a draft's dates, because the app may stay closed between them. */
export function listLetterCandidates(
  mailByDates: readonly MailByDate[],
  context: TimeZoneContext,
): ReminderCandidate[] {
  return mailByDates.flatMap((item) => {
    const formatMailBody = (dueText: string): string => `Mail it ${dueText} so it arrives in time.`;
    const formatSameDayBody = (dueText: string): string =>
      `Not sent yet? It’s too late for the mail: ${describeSameDayDelivery(item.delivery)} it ${dueText}.`;
    return [
      ...listCandidatesForDate(item, formatMailBody, context),
      ...listCandidatesForDate({ ...item, date: item.arriveByDate }, formatSameDayBody, context),
    ];
  });
}
