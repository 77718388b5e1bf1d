import type { DatedItem } from '../calendar/datedItem';
import type { Task } from '../checklist/task';

export type Deadline = DatedItem &
  Pick<Task, 'earliestDate'> & {
    isOpen: boolean;
    /** The deadline counts from a date that the user entered, such as the move-in date. */
    isFromInputDate: boolean;
  };

/** A deadline's id includes its date, so a changed date makes a new deadline. */
export function listDeadlines(tasks: readonly Task[]): Deadline[] {
  return tasks.flatMap(({ id, title, state, deadlineDate, earliestDate, template }) => {
    if (deadlineDate === null) return [];
    return {
      id: `${id}/${deadlineDate}`,
      date: deadlineDate,
      earliestDate,
      title,
      route: `/tasks/${id}`,
      isOpen: state === 'open',
      isFromInputDate: template?.dueRule?.relativeTo === 'inputDate',
    };
  });
}
