import { formatShortDate } from '../calendar/formatDate';
import type { IsoDate } from '../calendar/isoDate';
import { formatCount } from '../text/formatCount';
import { joinDetails } from '../text/joinDetails';
import { describeDueStatus, type DueStatus } from './dueStatus';
import { isBeforeFirstValidDate, isBlocked } from './rankTasks';
import type { Task } from './task';

export type TaskStatusContext = { today: IsoDate; planStartDate: IsoDate; partnerName: string | null };
type TaskStatus = { dueText: string | null; urgency: DueStatus['urgency']; detailText: string };

function describeClosedState(task: Task, partnerName: string | null): string {
  const stateText = task.state === 'done' ? 'Done' : 'Doesn’t apply';
  if (partnerName === null || task.closedBy === null) return stateText;
  const personName = task.closedBy === 'self' ? 'you' : partnerName;
  return task.state === 'done' ? `Done by ${personName}` : `Doesn’t apply · marked by ${personName}`;
}

function describePartnerState({ state, partnerState }: Task, partnerName: string | null): string | null {
  if (partnerState === null) return null;
  if (partnerState === 'done') return `${partnerName} is done`;
  if (partnerState === 'na') return `Doesn’t apply to ${partnerName}`;
  return state === 'open' ? null : `Still open for ${partnerName}`;
}

function describeWaitReason(task: Task, today: IsoDate): string | null {
  if (task.notBeforeDate && isBeforeFirstValidDate(task, today))
    return `Not before ${formatShortDate(task.notBeforeDate, today)}`;
  if (task.blockerTitles.length === 1) return `First: ${task.blockerTitles[0]}`;
  if (isBlocked(task)) return `Waits for ${formatCount(task.blockerTitles.length, 'task')}`;
  return task.dueDate === null && task.template?.dueRule?.relativeTo === 'inputDate'
    ? 'Needs a date from you'
    : null;
}

/** Says who has closed the task. Returns an empty string while it is open for everyone. */
export function describeTaskProgress(task: Task, partnerName: string | null): string {
  return joinDetails([
    task.state !== 'open' && describeClosedState(task, partnerName),
    describePartnerState(task, partnerName),
  ]);
}

/** Returns the line below a task's title, or null if there is nothing to say. */
export function describeTaskStatus(
  task: Task,
  { today, planStartDate, partnerName }: TaskStatusContext,
): TaskStatus | null {
  const isOpen = task.state === 'open';
  const dueStatus = isOpen ? describeDueStatus(task, today, planStartDate) : null;
  const detailText = joinDetails([
    isOpen && describeWaitReason(task, today),
    describeTaskProgress(task, partnerName),
  ]);
  if (!dueStatus && detailText === '') return null;
  return { dueText: dueStatus?.text ?? null, urgency: dueStatus?.urgency ?? 'normal', detailText };
}
