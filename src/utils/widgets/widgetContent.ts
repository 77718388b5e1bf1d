import { DEEP_LINK_PREFIX, WIDGET_TASK_COUNT } from '../../config/widgetConfig';
import { formatWeekday } from '../calendar/formatDate';
import { countDaysBetween, type IsoDate } from '../calendar/isoDate';
import { calculateCountdown, type Countdown } from '../checklist/countdown';
import { describeDueStatus, type DueStatus } from '../checklist/dueStatus';
import { listDueTasks, listUpcomingTasks } from '../checklist/rankTasks';
import type { Checklist, Task } from '../checklist/task';
import { formatCount } from '../text/formatCount';

export type WidgetTask = { title: string; status: DueStatus; url: string };
export type WidgetMessage = { title: string; text: string };
type WidgetHeadline = { figure: string; caption: string };

/** What a widget shows on one day. It holds no null, because iOS stores it in a property list. */
export type WidgetContent = WidgetHeadline & {
  /** The small widget's last line, which stands in for `tasks` and `message`. */
  summary: string;
  /** Present if `summary` names a task; the small widget then opens it instead of `url`. */
  summaryUrl?: string;
  tasks: WidgetTask[];
  /** Present if `tasks` is empty. */
  message?: WidgetMessage;
  /** Opened by a tap outside a task row. */
  url: string;
};

export type WidgetChecklist = Pick<Checklist, 'household' | 'tasks'>;

const DAYS_PER_WEEK = 7;
const CHECKLIST_URL = `${DEEP_LINK_PREFIX}/checklist`;

export const NOT_SET_UP_CONTENT: WidgetContent = {
  figure: 'Hallo',
  caption: 'K-Town',
  summary: 'Tap to set up',
  tasks: [],
  message: { title: 'Plan your move', text: 'Set up the app to see your countdown and next tasks.' },
  url: `${DEEP_LINK_PREFIX}/`,
};

export const EXPIRED_CONTENT: WidgetContent = {
  ...NOT_SET_UP_CONTENT,
  summary: 'Tap to refresh',
  message: { title: 'It’s been a while', text: 'Open the app to bring this widget up to date.' },
};

const ALL_DONE_CONTENT: WidgetContent = {
  figure: 'Prima!',
  caption: 'No open tasks',
  summary: 'All done',
  tasks: [],
  message: { title: 'All done', text: 'Every task on your checklist is taken care of.' },
  url: CHECKLIST_URL,
};

function getCountdownHeadline(countdown: Countdown): WidgetHeadline | null {
  switch (countdown.kind) {
    case 'before':
      return {
        figure: String(countdown.dayCount),
        caption: countdown.dayCount === 1 ? 'day to go' : 'days to go',
      };
    case 'today':
      return { figure: 'Today', caption: `is ${countdown.event} day` };
    case 'after':
      return { figure: `Day ${countdown.dayCount}`, caption: `since ${countdown.event}` };
    default:
      return null;
  }
}

function getTaskHeadline(dueCount: number): WidgetHeadline {
  if (dueCount === 0) return { figure: 'On track', caption: 'Nothing due' };
  return { figure: String(dueCount), caption: dueCount === 1 ? 'task due' : 'tasks due' };
}

/** Shortens the checklist's status: a day count for a future deadline, a weekday within the coming week. */
function describeStatus(task: Task, date: IsoDate, planStartDate: IsoDate): DueStatus {
  const status = describeDueStatus(task, date, planStartDate);
  if (status === null || task.dueDate === null) return { text: 'No date', urgency: 'normal' };
  if (status.urgency === 'urgent' && task.deadlineDate !== null && task.deadlineDate > date) {
    return {
      ...status,
      text: `Deadline in ${formatCount(countDaysBetween(date, task.deadlineDate), 'day')}`,
    };
  }
  const isInComingWeek = task.dueDate > date && countDaysBetween(date, task.dueDate) < DAYS_PER_WEEK;
  return status.urgency === 'normal' && isInComingWeek
    ? { ...status, text: formatWeekday(task.dueDate) }
    : status;
}

function getTaskUrl(task: Task): string {
  return `${DEEP_LINK_PREFIX}/tasks/${encodeURIComponent(task.id)}`;
}

export function buildWidgetContent({ household, tasks }: WidgetChecklist, date: IsoDate): WidgetContent {
  const countdownHeadline = getCountdownHeadline(calculateCountdown(household, date));
  const dueTasks = listDueTasks(tasks, date);
  const nextTasks =
    dueTasks.length >= WIDGET_TASK_COUNT ? dueTasks : [...dueTasks, ...listUpcomingTasks(tasks, date)];
  const [firstTask] = nextTasks;
  if (!firstTask) return { ...ALL_DONE_CONTENT, ...countdownHeadline };

  const isDueCountInSummary = countdownHeadline !== null && dueTasks.length > 0;
  return {
    ...(countdownHeadline ?? getTaskHeadline(dueTasks.length)),
    ...(isDueCountInSummary
      ? { summary: `${formatCount(dueTasks.length, 'task')} due` }
      : { summary: `Next: ${firstTask.title}`, summaryUrl: getTaskUrl(firstTask) }),
    tasks: nextTasks.slice(0, WIDGET_TASK_COUNT).map((task) => ({
      title: task.title,
      status: describeStatus(task, date, household.planStartDate),
      url: getTaskUrl(task),
    })),
    url: CHECKLIST_URL,
  };
}
