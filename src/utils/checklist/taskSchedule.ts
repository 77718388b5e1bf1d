import { CATCH_UP_TASKS_PER_DAY, MAX_CATCH_UP_DAYS } from '../../config/checklistLimits';
import { addCalendarDays, countDaysBetween, type IsoDate } from '../calendar/isoDate';
import { compareStrings } from '../text/compareStrings';
import { calculateTemplateDates } from './dueDate';
import type { Move } from './household';
import type { Task, TaskSchedule } from './task';

const LAST_DATE = '9999-12-31';

/** Orders by due date, with undated tasks last. */
export function compareDueDates(left: TaskSchedule, right: TaskSchedule): number {
  return compareStrings(left.dueDate ?? LAST_DATE, right.dueDate ?? LAST_DATE);
}

function applyTemplateDates(tasks: readonly Task[], move: Move, inputDates: Record<string, IsoDate>): void {
  for (const task of tasks) {
    const { template } = task;
    if (!template) continue;
    const inputDate = template.inputField ? (inputDates[template.inputField] ?? null) : null;
    Object.assign(task, calculateTemplateDates(template, { keyDate: move.keyDate, inputDate }));
    task.isBeforePlanStart = task.dueDate !== null && task.dueDate < move.planStartDate;
  }
}

/** Postpones a suggestion that would otherwise pull a dependency before its "not before" date. */
function applyNotBeforeDates(tasks: readonly Task[]): void {
  const notBeforeDates = new Map<string, IsoDate>();
  for (const task of tasks) {
    let notBeforeDate = task.notBeforeDate;
    for (const dependencyId of task.dependencyIds) {
      const dependencyDate = notBeforeDates.get(dependencyId);
      if (dependencyDate && (!notBeforeDate || dependencyDate > notBeforeDate))
        notBeforeDate = dependencyDate;
    }
    if (!notBeforeDate) continue;
    notBeforeDates.set(task.id, notBeforeDate);
    if (!task.deadlineDate && task.dueDate && task.dueDate < notBeforeDate) task.dueDate = notBeforeDate;
  }
}

function countCatchUpDays(taskCount: number, { keyDate, planStartDate }: Move): number {
  const dayCount = Math.min(Math.ceil(taskCount / CATCH_UP_TASKS_PER_DAY), MAX_CATCH_UP_DAYS);
  const isBeforeKeyDate = keyDate !== null && planStartDate < keyDate;
  return isBeforeKeyDate ? Math.min(dayCount, countDaysBetween(planStartDate, keyDate)) : dayCount;
}

/** Distributes the suggestions that passed before the plan started over the days from its start. */
function spreadPassedSuggestions(tasks: readonly Task[], move: Move): void {
  const passedTasks = tasks
    .filter((task) => !task.deadlineDate && task.dueDate !== null && task.dueDate < move.planStartDate)
    .sort(compareDueDates);
  const dayCount = countCatchUpDays(passedTasks.length, move);
  passedTasks.forEach((task, index) => {
    const offsetDays = task.template?.isTimeCritical
      ? 0
      : Math.floor((index * dayCount) / passedTasks.length);
    task.dueDate = addCalendarDays(move.planStartDate, offsetDays);
  });
}

function pullDependenciesEarlier(tasks: readonly Task[], planStartDate: IsoDate): void {
  const latestDates = new Map<string, IsoDate>();
  for (const task of [...tasks].reverse()) {
    const latestDate = latestDates.get(task.id);
    if (latestDate && latestDate < (task.dueDate ?? LAST_DATE)) task.dueDate = latestDate;
    if (!task.dueDate) continue;
    if (task.dueDate < planStartDate) task.isBeforePlanStart = true;
    for (const dependencyId of task.dependencyIds) {
      if (task.dueDate < (latestDates.get(dependencyId) ?? LAST_DATE))
        latestDates.set(dependencyId, task.dueDate);
    }
  }
}

/**
 * Sets the date fields of `sortedTasks`, which must be in topological order. The result depends on neither
 * the current date nor the current check-offs, so no date drifts.
 */
export function assignTaskDates(
  sortedTasks: readonly Task[],
  move: Move,
  inputDates: Record<string, IsoDate>,
): void {
  applyTemplateDates(sortedTasks, move, inputDates);
  applyNotBeforeDates(sortedTasks);
  spreadPassedSuggestions(sortedTasks, move);
  pullDependenciesEarlier(sortedTasks, move.planStartDate);
}
