import { DEADLINE_LEAD_DAYS, LATE_ENTRY_DELAY_MS } from '../../config/reminderLimits';
import { listDeadlines, type Deadline } from '../appointments/listDeadlines';
import { findBusinessDayOnOrBefore } from '../calendar/closedDays';
import { formatLongDate } from '../calendar/formatDate';
import { addCalendarDays, countDaysBetween, getEarlierDate, type IsoDate } from '../calendar/isoDate';
import { convertToWallClock } from '../calendar/wallClock';
import { describeClosedDueDate } from '../checklist/describeClosedDueDate';
import type { Task } from '../checklist/task';
import type { Holiday } from '../content/holidaySchema';
import { formatCount } from '../text/formatCount';
import { createDateTrigger, type TimeZoneContext } from './predictTimeZone';
import type { ReminderCandidate, ReminderTrigger } from './reminder';

/** By deadline id: when this phone could first schedule reminders for that deadline. */
export type FirstSeenTimestamps = Record<string, number>;

type DeadlineContext = TimeZoneContext & {
  holidays: readonly Holiday[];
  holidayDates: ReadonlySet<IsoDate>;
  firstSeenTimestamps: FirstSeenTimestamps;
};

/** Adds each new deadline that counts from an input date at `nowMs`, and drops those that no longer exist. */
export function updateFirstSeenTimestamps(
  timestamps: FirstSeenTimestamps,
  tasks: readonly Task[],
  nowMs: number,
): FirstSeenTimestamps {
  const deadlines = listDeadlines(tasks).filter((deadline) => deadline.isFromInputDate);
  return Object.fromEntries(deadlines.map(({ id }) => [id, timestamps[id] ?? nowMs]));
}

function formatDeadlineBody(
  { date, earliestDate }: Deadline,
  reminderDate: IsoDate,
  holidays: readonly Holiday[],
): string {
  const remainingDayCount = countDaysBetween(reminderDate, date);
  if (remainingDayCount === 0) return 'The deadline is today.';
  const dateText = formatLongDate(date, reminderDate);
  if (remainingDayCount < 0) return `The deadline was ${dateText}. Take care of it as soon as you can.`;
  const deadlineText = `${formatCount(remainingDayCount, 'day')} left: the deadline is ${dateText}.`;
  const notice = describeClosedDueDate(date, reminderDate, holidays, earliestDate);
  return notice ? `${deadlineText} ${notice.title} ${notice.message}` : deadlineText;
}

/** An advance reminder comes no later than the last day on which offices are open. */
function calculateReminderDate(
  deadlineDate: IsoDate,
  leadDays: number,
  holidayDates: ReadonlySet<IsoDate>,
): IsoDate {
  if (leadDays === 0) return deadlineDate;
  const lastOpenDate = findBusinessDayOnOrBefore(deadlineDate, holidayDates);
  return getEarlierDate(addCalendarDays(deadlineDate, -leadDays), lastOpenDate);
}

function listCandidatesForDeadline(deadline: Deadline, context: DeadlineContext): ReminderCandidate[] {
  const createCandidate = (reminderDate: IsoDate, trigger: ReminderTrigger): ReminderCandidate => ({
    kind: 'deadline',
    sourceId: deadline.id,
    route: deadline.route,
    trigger,
    isFromUserInput: deadline.isFromInputDate,
    formatText: () => ({
      title: deadline.title,
      body: formatDeadlineBody(deadline, reminderDate, context.holidays),
    }),
  });

  const candidates = DEADLINE_LEAD_DAYS.map((leadDays) => {
    const reminderDate = calculateReminderDate(deadline.date, leadDays, context.holidayDates);
    return createCandidate(reminderDate, createDateTrigger(reminderDate, context));
  });

  // One reminder replaces those that had passed on entry. Its time derives from firstSeenMs, so it fires once.
  const firstSeenMs = context.firstSeenTimestamps[deadline.id];
  if (firstSeenMs !== undefined && candidates.some(({ trigger }) => trigger.timestampMs <= firstSeenMs)) {
    const timestampMs = firstSeenMs + LATE_ENTRY_DELAY_MS;
    const reminderDate = convertToWallClock(timestampMs, context.phoneTimeZone).date;
    candidates.push(createCandidate(reminderDate, { timestampMs, localTime: null }));
  }
  return candidates;
}

export function listDeadlineCandidates(
  tasks: readonly Task[],
  context: DeadlineContext,
): ReminderCandidate[] {
  return listDeadlines(tasks)
    .filter((deadline) => deadline.isOpen)
    .flatMap((deadline) => listCandidatesForDeadline(deadline, context));
}
