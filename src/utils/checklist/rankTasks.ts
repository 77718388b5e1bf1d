import type { IsoDate } from '../calendar/isoDate';
import { getKeyDateOffsetDays } from './dueDate';
import type { Task } from './task';

export function isBlocked(task: Task): boolean {
  return task.blockerTitles.length > 0;
}

export function isBeforeFirstValidDate(task: Task, today: IsoDate): boolean {
  return task.notBeforeDate !== null && today < task.notBeforeDate;
}

function isDue(task: Task, today: IsoDate): boolean {
  return task.dueDate !== null && task.dueDate <= today;
}

/** A stable sort, so tasks of equal rank keep the checklist's date order. */
function sortByRank(tasks: Task[], getRank: (task: Task) => number): Task[] {
  return tasks.sort((left, right) => getRank(left) - getRank(right));
}

function getDueRank(task: Task): number {
  if (task.deadlineDate) return isBlocked(task) ? 1 : 0;
  if (isBlocked(task)) return task.template?.isTimeCritical ? 4 : 5;
  return task.template?.isTimeCritical ? 2 : 3;
}

/** True while the key date is unknown for a task that can only be done close to it or after it. */
function needsKeyDate({ template, dueDate }: Task): boolean {
  if (dueDate !== null || !template?.dueRule) return false;
  const offsetDays = getKeyDateOffsetDays(template.dueRule);
  return offsetDays !== undefined && (offsetDays >= 0 || template.notBeforeOffsetDays !== undefined);
}

/** Returns the open tasks due on or before `today`: deadlines first, then unblocked before blocked. */
export function listDueTasks(tasks: readonly Task[], today: IsoDate): Task[] {
  return sortByRank(
    tasks.filter((task) => task.state === 'open' && isDue(task, today)),
    getDueRank,
  );
}

/** Returns the open tasks that are not yet due, starting with those that can be done on `today`. */
export function listUpcomingTasks(tasks: readonly Task[], today: IsoDate): Task[] {
  return sortByRank(
    tasks.filter((task) => task.state === 'open' && !isDue(task, today)),
    (task) => (isBlocked(task) || isBeforeFirstValidDate(task, today) || needsKeyDate(task) ? 1 : 0),
  );
}
