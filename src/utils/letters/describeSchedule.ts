import { formatLongDate, formatShortDate } from '../calendar/formatDate';
import type { IsoDate } from '../calendar/isoDate';
import type { Delivery } from './letter';
import type { LetterSchedule } from './letterSchedule';

type Advice = { title: string; message: string };

const HAND_DELIVERY_TEXTS: Record<Delivery, string> = {
  inkOnPaper: 'Have your copy signed, or ask a witness to put it in the mailbox in the morning.',
  signedLetter: 'Have your copy signed. If the office is far away, use a next-day courier.',
  textForm: 'Ask them to confirm the day they got it.',
};

export function describeDeviation(
  deviation: NonNullable<LetterSchedule['deviation']>,
  today: IsoDate,
): Advice {
  const date = formatShortDate(deviation.date, today);
  switch (deviation.type) {
    case 'missedEnd':
      return {
        title: `It’s too late to end on ${date}.`,
        message: `The earliest end is now ${formatLongDate(deviation.endDate, today)}.`,
      };
    case 'monthEnd':
      return {
        title: `Notice can’t end it on ${date}.`,
        message: `It runs to the last day of a month, so the letter names ${formatShortDate(deviation.endDate, today)}.`,
      };
    case 'missedDeadline':
      return { title: `The deadline was ${date}.`, message: deviation.advice };
  }
}

/** Names the ways to deliver a letter on the same day, as the verb of a sentence. */
export function describeSameDayDelivery(delivery: Delivery): string {
  return delivery === 'textForm' ? 'email or hand-deliver' : 'hand-deliver';
}

/** Returns null while the mail is fast enough, and once no delivery can be in time. */
export function describeHandDelivery(
  { isTooLateToMail, arriveByDate }: LetterSchedule,
  delivery: Delivery,
  today: IsoDate,
): Advice | null {
  if (!isTooLateToMail || arriveByDate < today) return null;
  const dueText = arriveByDate === today ? 'today' : `by ${formatLongDate(arriveByDate, today)}`;
  return {
    title: `Too late for the mail: ${describeSameDayDelivery(delivery)} it ${dueText}.`,
    message: HAND_DELIVERY_TEXTS[delivery],
  };
}
