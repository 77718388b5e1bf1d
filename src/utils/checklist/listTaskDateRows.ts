import { countDaysBetween, type IsoDate } from '../calendar/isoDate';
import type { InputField } from '../content/taskSchema';
import { formatCount } from '../text/formatCount';
import { getKeyEvent } from './countdown';
import { describeDueRule } from './describeDueRule';
import { calculateDueDate } from './dueDate';
import { isBacklogSuggestion, isDeadlineNext, type DueStatus } from './dueStatus';
import type { Move } from './household';
import type { Task } from './task';

type TaskDateRow = {
  label: string;
  explanation: string | null;
  date: IsoDate | null;
  status: DueStatus | null;
};

type TaskDateContext = {
  move: Move;
  inputField: InputField | undefined;
  inputDate: IsoDate | null;
  today: IsoDate;
};

function describeRemainingDays(date: IsoDate, today: IsoDate, urgency: DueStatus['urgency']): DueStatus {
  const dayCount = countDaysBetween(today, date);
  if (dayCount < 0) return { text: `${formatCount(-dayCount, 'day')} overdue`, urgency: 'overdue' };
  if (dayCount === 0) return { text: 'Today', urgency: 'urgent' };
  return { text: `${formatCount(dayCount, 'day')} left`, urgency };
}

function getEventName(task: Task, { move, inputField }: TaskDateContext): string {
  const isFromInputDate = task.template?.dueRule?.relativeTo === 'inputDate';
  return isFromInputDate && inputField ? inputField.eventName : getKeyEvent(move.phase);
}

function explainSuggestedDate(task: Task, context: TaskDateContext): string | null {
  if (!task.template) return null;
  const { dueRule } = task.template;
  if (!dueRule) return 'Needed for a later task';
  const ruleDate = calculateDueDate(dueRule, { keyDate: context.move.keyDate, inputDate: context.inputDate });
  if (ruleDate === task.dueDate) return describeDueRule(dueRule, getEventName(task, context));
  if (task.deadlineDate) return 'Leaves time before the deadline';
  if (task.isBeforePlanStart) return 'Replanned for your start';
  return ruleDate === null ? 'An estimate for now' : 'Moved to keep your tasks in order';
}

function createSuggestionRow(task: Task, dueDate: IsoDate, context: TaskDateContext): TaskDateRow {
  if (isBacklogSuggestion(task, context.today, context.move.planStartDate)) {
    return {
      label: 'As soon as you can',
      explanation: 'Its usual date came before you started',
      date: null,
      status: null,
    };
  }
  return {
    label: task.template ? 'Suggested' : 'Due',
    explanation: explainSuggestedDate(task, context),
    date: dueDate,
    status: describeRemainingDays(dueDate, context.today, 'normal'),
  };
}

/** Returns the rows of an open task's date card, each with the reason for its date. */
export function listTaskDateRows(task: Task, context: TaskDateContext): TaskDateRow[] {
  const { dueDate, deadlineDate, notBeforeDate, template } = task;
  const eventName = getEventName(task, context);
  const ruleText = template?.dueRule ? describeDueRule(template.dueRule, eventName) : null;
  const rows: TaskDateRow[] = [];
  if (notBeforeDate) rows.push({ label: 'Not before', explanation: null, date: notBeforeDate, status: null });
  if (dueDate && !isDeadlineNext(task, context.today)) rows.push(createSuggestionRow(task, dueDate, context));
  if (deadlineDate) {
    rows.push({
      label: 'Due',
      explanation: ruleText,
      date: deadlineDate,
      status: describeRemainingDays(deadlineDate, context.today, 'urgent'),
    });
  } else if (ruleText && (template?.isDeadline || !dueDate)) {
    rows.push({
      label: template?.isDeadline ? 'Due' : 'Suggested',
      explanation: `${ruleText}. Add that date to see the day.`,
      date: null,
      status: null,
    });
  }
  return rows;
}
