import { FOLLOW_UP_DAY_COUNT } from '../../config/letterLimits';
import { addCalendarDays, type IsoDate } from '../calendar/isoDate';
import type { LetterTemplate } from '../content/letterSchema';
import { compareStrings } from '../text/compareStrings';
import type { Letter, SentLetter } from './letter';
import { calculateSchedule, type LetterSchedule, type NoticeCalendar } from './letterSchedule';
import { validateFields } from './validateFields';

export type LetterSummary = {
  letter: Letter;
  /** Undefined if a content update has removed the template. */
  template: LetterTemplate | undefined;
  title: string;
  recipientName: string | undefined;
  /** Null unless the letter is a draft whose dates are known. */
  schedule: LetterSchedule | null;
  needsFollowUp: boolean;
};

const STATUS_ORDER: Letter['status'][] = ['draft', 'sent', 'confirmed'];

export function calculateFollowUpDueDate({ sentDate, followUpDate }: SentLetter): IsoDate {
  return addCalendarDays(followUpDate ?? sentDate, FOLLOW_UP_DAY_COUNT);
}

export function isFollowUpDue(letter: Letter, today: IsoDate): boolean {
  return letter.status === 'sent' && today >= calculateFollowUpDueDate(letter);
}

function summarizeLetter(
  letter: Letter,
  templates: LetterTemplate[],
  calendar: NoticeCalendar,
): LetterSummary {
  const template = templates.find(({ id }) => id === letter.templateId);
  if (letter.status !== 'draft') {
    const { title, german } = letter.snapshot;
    const needsFollowUp = isFollowUpDue(letter, calendar.today);
    return {
      letter,
      template,
      title,
      recipientName: german.recipientLines[0],
      schedule: null,
      needsFollowUp,
    };
  }
  const values = template ? validateFields(template, letter.fields, calendar.today).values : {};
  return {
    letter,
    template,
    title: template?.title ?? 'Retired letter',
    recipientName: values.provider,
    schedule: template ? calculateSchedule(template, values, calendar) : null,
    needsFollowUp: false,
  };
}

export function needsAction({ schedule, needsFollowUp }: LetterSummary): boolean {
  return schedule !== null || needsFollowUp;
}

/** Letters that need action come first: drafts by mail-by date, then follow-ups. */
export function summarizeLetters(
  letters: Letter[],
  templates: LetterTemplate[],
  calendar: NoticeCalendar,
): LetterSummary[] {
  return letters
    .map((letter) => summarizeLetter(letter, templates, calendar))
    .sort(
      (left, right) =>
        Number(needsAction(right)) - Number(needsAction(left)) ||
        STATUS_ORDER.indexOf(left.letter.status) - STATUS_ORDER.indexOf(right.letter.status) ||
        compareStrings(left.schedule?.mailByDate ?? '', right.schedule?.mailByDate ?? ''),
    );
}
