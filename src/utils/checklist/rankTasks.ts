import type { IsoDate } from '../calendar/isoDate';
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

/** Returns the open tasks due on or before `today`: deadlines first, then unblocked before blocked. */
export function listDueTasks(tasks: readonly Task[], today: IsoDate): Task[] {
  return sortByRank(
    tasks.filter((task) => task.state === 'open' && isDue(task, today)),
    (task) => (task.deadlineDate ? 0 : 2) + (isBlocked(task) ? 1 : 0),
  );
}

/** Returns the open tasks that are not yet due, starting with those that can be done on `today`. */
export function listUpcomingTasks(tasks: readonly Task[], today: IsoDate): Task[] {
  return sortByRank(
    tasks.filter((task) => task.state === 'open' && !isDue(task, today)),
    (task) => (isBlocked(task) || isBeforeFirstValidDate(task, today) ? 1 : 0),
  );
}
