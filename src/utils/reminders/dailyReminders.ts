import { DAILY_REMINDER_DAY_COUNT } from '../../config/reminderLimits';
import { getLaterDate, listConsecutiveDates, type IsoDate } from '../calendar/isoDate';
import type { ClockTime } from '../calendar/wallClock';
import { calculateCountdown, formatCountdown } from '../checklist/countdown';
import type { Move } from '../checklist/household';
import { listDueTasks } from '../checklist/rankTasks';
import type { Task } from '../checklist/task';
import { formatCount } from '../text/formatCount';
import { joinDetails } from '../text/joinDetails';
import { createLocalTrigger, type TimeZoneContext } from './predictTimeZone';
import type { ReminderCandidate, ReminderText } from './reminder';

const NAMED_TASK_COUNT = 3;

export function convertHourToClockTime(hour: number): ClockTime {
  return `${String(hour).padStart(2, '0')}:00`;
}

function formatDailyText(tasks: readonly Task[], move: Move, date: IsoDate): ReminderText {
  const dueTasks = listDueTasks(tasks, date);
  const [firstTitle, ...nextTitles] = dueTasks.slice(0, NAMED_TASK_COUNT).map((task) => task.title);
  const unnamedCount = dueTasks.length - NAMED_TASK_COUNT;
  const nextText = joinDetails([...nextTitles, unnamedCount > 0 && `${unnamedCount} more`]);
  return {
    title: joinDetails([
      formatCountdown(calculateCountdown(move, date)),
      `${formatCount(dueTasks.length, 'task')} today`,
    ]),
    body: nextText ? `Start with: ${firstTitle}\nThen: ${nextText}` : `Start with: ${firstTitle}`,
  };
}

/** An open task stays due, so every day from the earliest due date on has at least one task to name. */
export function listDailyCandidates(
  tasks: readonly Task[],
  dailyHour: number,
  context: TimeZoneContext,
): ReminderCandidate[] {
  const openTasks = tasks.filter((task) => task.state === 'open');
  const [earliestDueDate] = openTasks.flatMap((task) => task.dueDate ?? []).sort();
  if (earliestDueDate === undefined) return [];
  const startDate = getLaterDate(earliestDueDate, context.today);
  return listConsecutiveDates(startDate, DAILY_REMINDER_DAY_COUNT).map((date) => ({
    kind: 'daily',
    sourceId: date,
    route: '/checklist',
    trigger: createLocalTrigger({ date, time: convertHourToClockTime(dailyHour) }, context),
    isFromUserInput: false,
    formatText: () => formatDailyText(openTasks, context.move, date),
  }));
}
