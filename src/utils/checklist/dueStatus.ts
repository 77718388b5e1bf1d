import { DEADLINE_WARNING_DAYS } from '../../config/checklistLimits';
import { formatShortDate } from '../calendar/formatDate';
import { countDaysBetween, type IsoDate } from '../calendar/isoDate';
import { formatCount } from '../text/formatCount';
import type { TaskSchedule } from './task';

export type DueStatus = { text: string; urgency: 'overdue' | 'urgent' | 'normal' };

/** True if the task has a deadline and no earlier suggested date is still ahead. */
export function isDeadlineNext({ dueDate, deadlineDate }: TaskSchedule, today: IsoDate): boolean {
  return deadlineDate !== null && dueDate !== null && (dueDate === deadlineDate || dueDate < today);
}

/** True for a passed suggestion that the plan could give no day after its first. It never counts as overdue. */
export function isBacklogSuggestion(
  { dueDate, isBeforePlanStart }: TaskSchedule,
  today: IsoDate,
  planStartDate: IsoDate,
): boolean {
  return isBeforePlanStart && dueDate !== null && dueDate <= planStartDate && dueDate < today;
}

function describeDeadline(deadlineDate: IsoDate, today: IsoDate): DueStatus {
  const remainingDayCount = countDaysBetween(today, deadlineDate);
  const dateText = formatShortDate(deadlineDate, today);
  if (remainingDayCount < 0) return { text: `Deadline missed · ${dateText}`, urgency: 'overdue' };
  if (remainingDayCount === 0) return { text: 'Deadline today', urgency: 'urgent' };
  if (remainingDayCount > DEADLINE_WARNING_DAYS) return { text: `Deadline ${dateText}`, urgency: 'urgent' };
  return { text: `Deadline ${dateText} · ${formatCount(remainingDayCount, 'day')} left`, urgency: 'urgent' };
}

/** Describes an open task's date as of `today`. Returns null for an undated task. */
export function describeDueStatus(
  task: TaskSchedule,
  today: IsoDate,
  planStartDate: IsoDate,
): DueStatus | null {
  const { dueDate, deadlineDate } = task;
  if (dueDate === null) return null;
  if (deadlineDate !== null && isDeadlineNext(task, today)) {
    return describeDeadline(deadlineDate, today);
  }
  if (isBacklogSuggestion(task, today, planStartDate))
    return { text: 'As soon as you can', urgency: 'normal' };
  if (dueDate < today) {
    return { text: `${formatCount(countDaysBetween(dueDate, today), 'day')} overdue`, urgency: 'overdue' };
  }
  if (dueDate === today) return { text: 'Due today', urgency: 'urgent' };
  return { text: formatShortDate(dueDate, today), urgency: 'normal' };
}
