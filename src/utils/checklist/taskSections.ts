import { groupItems } from '../collections/groupItems';
import type { TaskSection } from '../content/taskSchema';
import type { Role } from './household';
import { CUSTOM_SECTION, type Task } from './task';

export type TaskFilter = 'all' | 'mine' | 'open';
export type TaskGroup = TaskSection & { tasks: Task[] };
export type ProgressCounts = { doneCount: number; totalCount: number; fraction: number };

/** "Mine" is what only the sponsor can do, or for a partner, everything that does not need the sponsor. */
export function matchesFilter(task: Task, filter: TaskFilter, role: Role | null): boolean {
  if (filter === 'open') return task.state === 'open';
  if (filter === 'all' || role === null) return true;
  return task.assignee !== (role === 'primary' ? 'any' : 'sponsor');
}

/** Returns the non-empty sections in display order, the user's own tasks first. */
export function groupTasksBySection(tasks: readonly Task[], sections: readonly TaskSection[]): TaskGroup[] {
  const tasksBySectionId = groupItems(tasks, (task) => task.sectionId);
  return [CUSTOM_SECTION, ...sections]
    .map((section) => ({ ...section, tasks: tasksBySectionId.get(section.id) ?? [] }))
    .filter((group) => group.tasks.length > 0);
}

/** Tasks that do not apply count neither as done nor toward the total. */
export function countProgress(tasks: readonly Task[]): ProgressCounts {
  const doneCount = tasks.filter((task) => task.state === 'done').length;
  const totalCount = tasks.filter((task) => task.state !== 'na').length;
  return { doneCount, totalCount, fraction: totalCount === 0 ? 1 : doneCount / totalCount };
}

export function listCatchUpTasks(tasks: readonly Task[]): Task[] {
  return tasks.filter((task) => task.isBeforePlanStart && task.state === 'open');
}
