import { MAX_SCHEDULED_REMINDER_COUNT, NEAR_TERM_DAYS } from '../../config/reminderLimits';
import type { DateSources } from '../appointments/buildAgenda';
import { collectHolidayDates } from '../calendar/closedDays';
import { MILLISECONDS_PER_DAY } from '../calendar/isoDate';
import { convertToWallClock, type TimeZone } from '../calendar/wallClock';
import type { Holiday } from '../content/holidaySchema';
import { listAppointmentCandidates } from './appointmentReminders';
import { listClaimCandidates } from './claimReminders';
import { listDailyCandidates } from './dailyReminders';
import { listDeadlineCandidates, type FirstSeenTimestamps } from './deadlineReminders';
import { listLetterCandidates } from './letterReminders';
import type { Reminder, ReminderCandidate } from './reminder';

export type ReminderSources = DateSources & {
  holidays: readonly Holiday[];
  /** Null while the daily reminder is off. */
  dailyHour: number | null;
  /** Covers task deadlines, claims and letters. */
  notifyDeadlines: boolean;
};

type ScheduleInput = ReminderSources & { firstSeenTimestamps: FirstSeenTimestamps };

function listCandidates(input: ScheduleInput, startMs: number, phoneTimeZone: TimeZone): ReminderCandidate[] {
  const { checklist, holidays, firstSeenTimestamps, dailyHour } = input;
  const today = convertToWallClock(startMs, phoneTimeZone).date;
  const context = { move: checklist.household, today, phoneTimeZone };
  const candidates = listAppointmentCandidates(input.appointments, context);
  if (input.notifyDeadlines) {
    const holidayDates = collectHolidayDates(holidays);
    candidates.push(
      ...listDeadlineCandidates(checklist.tasks, { ...context, holidays, holidayDates, firstSeenTimestamps }),
      ...listClaimCandidates(input.claimDates, context),
      ...listLetterCandidates(input.mailByDates, context),
    );
  }
  if (dailyHour !== null) candidates.push(...listDailyCandidates(checklist.tasks, dailyHour, context));
  return candidates;
}

/** A lower rank is scheduled first. */
function getRank({ kind, trigger, isFromUserInput }: ReminderCandidate, startMs: number): number {
  if (kind === 'daily') return 2;
  const isNearTerm = trigger.timestampMs < startMs + NEAR_TERM_DAYS * MILLISECONDS_PER_DAY;
  return isNearTerm || isFromUserInput ? 0 : 1;
}

function createReminder({ kind, sourceId, route, trigger, formatText }: ReminderCandidate): Reminder {
  return { id: `${kind}/${sourceId}/${trigger.timestampMs}`, kind, route, ...trigger, ...formatText() };
}

/** Returns at most MAX_SCHEDULED_REMINDER_COUNT reminders after `startMs`, in chronological order. */
export function buildReminderSchedule(
  input: ScheduleInput,
  startMs: number,
  phoneTimeZone: TimeZone,
): Reminder[] {
  return listCandidates(input, startMs, phoneTimeZone)
    .filter(({ trigger }) => trigger.timestampMs > startMs)
    .sort(
      (left, right) =>
        getRank(left, startMs) - getRank(right, startMs) ||
        left.trigger.timestampMs - right.trigger.timestampMs,
    )
    .slice(0, MAX_SCHEDULED_REMINDER_COUNT)
    .map(createReminder)
    .sort((left, right) => left.timestampMs - right.timestampMs);
}
