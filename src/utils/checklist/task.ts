import type { IsoDate } from '../calendar/isoDate';
import type { Assignee, TaskTemplate } from '../content/taskSchema';
import type { TaskState } from './entryValues';
import type { Household } from './household';

export type TaskProgress = {
  /** For an "Each of you" task, this user's own state. */
  state: TaskState;
  /** The partner's state of an "Each of you" task; null for other tasks and while unpaired. */
  partnerState: TaskState | null;
  /** Null while the task is open, and if a device outside the current pairing closed it. */
  closedBy: 'self' | 'partner' | null;
};

export type TaskSchedule = {
  /** Never after the due date of a task that depends on this one. */
  dueDate: IsoDate | null;
  /** The date that a rule sets. `dueDate` is earlier if a dependent task requires it, and never later. */
  deadlineDate: IsoDate | null;
  notBeforeDate: IsoDate | null;
  /** The first day on which the task can be done: `notBeforeDate`, or the event that it follows, such as arrival. */
  earliestDate: IsoDate | null;
  /** The task's date, before any rescheduling, had already passed when the plan was made. */
  isBeforePlanStart: boolean;
};

export type Task = TaskProgress &
  TaskSchedule & {
    /** The template's id, or the uuid of a user's own task. */
    id: string;
    title: string;
    sectionId: string;
    assignee: Assignee;
    /** Null for a user's own task. */
    template: TaskTemplate | null;
    /** The template's dependencies that are on this checklist. */
    dependencyIds: string[];
    /** The titles of the dependencies that are still open. */
    blockerTitles: string[];
  };

export type Checklist = {
  household: Household;
  /** Ordered by due date, each task after its dependencies. */
  tasks: Task[];
  inputDates: Record<string, IsoDate>;
  isCatchUpReviewed: boolean;
};

export type DeviceIds = { deviceId: string; partnerDeviceId: string | null };

export const CUSTOM_SECTION = { id: 'custom', title: 'Your own tasks' };

export const ASSIGNEE_LABELS: Record<Assignee, string> = {
  any: 'Anyone',
  sponsor: 'Sponsor',
  each: 'Each of you',
};
