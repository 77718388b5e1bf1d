import { formatMediumDate, formatShortDate } from '../calendar/formatDate';
import type { IsoDate } from '../calendar/isoDate';
import type { LetterSchedule } from './letterSchedule';
import type { LetterSummary } from './summarizeLetter';

function describeDeliveryStep(schedule: LetterSchedule, today: IsoDate): string {
  const { mailByDate, arriveByDate } = schedule;
  if (arriveByDate < today) return `Was due ${formatShortDate(arriveByDate, today)}`;
  if (arriveByDate === today) return 'Deliver today';
  if (schedule.isTooLateToMail) return `Deliver by ${formatMediumDate(arriveByDate, today)}`;
  return mailByDate <= today ? 'Mail today' : `Mail by ${formatMediumDate(mailByDate, today)}`;
}

export function describeNextStep({ letter, schedule, needsFollowUp }: LetterSummary, today: IsoDate): string {
  if (letter.status === 'draft') return schedule ? describeDeliveryStep(schedule, today) : 'Not sent yet';
  if (needsFollowUp) return 'No confirmation: follow up';
  const { end } = letter.snapshot;
  if (letter.status === 'confirmed' && end) return `${end.label} ${formatShortDate(end.date, today)}`;
  return `Sent ${formatShortDate(letter.sentDate, today)}`;
}
