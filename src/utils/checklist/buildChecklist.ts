import { isoDateSchema, type IsoDate } from '../calendar/isoDate';
import type { InputField, TaskContent, TaskTemplate } from '../content/taskSchema';
import type { Entry } from '../sync/entry';
import { entryKeys, parseDefinitionKey } from './entryKeys';
import {
  catchUpSchema,
  customTaskSchema,
  indexEntries,
  parseEntryValue,
  parseHousehold,
  type EntryIndex,
} from './entryValues';
import type { Household } from './household';
import { isEarlierPhaseDeadline, matchesHousehold, sortByDependency } from './selectTemplates';
import { CUSTOM_SECTION, type Checklist, type DeviceIds, type Task, type TaskSchedule } from './task';
import { getTaskStateKey, isOpenForAnyone, parseTaskProgress } from './taskProgress';
import { assignTaskDates, compareDueDates } from './taskSchedule';

type BuildContext = {
  entryIndex: EntryIndex;
  deviceIds: DeviceIds;
  household: Household;
  inputDates: Record<string, IsoDate>;
};

const EMPTY_SCHEDULE: TaskSchedule = {
  dueDate: null,
  deadlineDate: null,
  notBeforeDate: null,
  earliestDate: null,
  isBeforePlanStart: false,
};

function parseInputDates(
  entryIndex: EntryIndex,
  inputFields: readonly InputField[],
): Record<string, IsoDate> {
  const inputDates: Record<string, IsoDate> = {};
  for (const { id } of inputFields) {
    const date = parseEntryValue(entryIndex.get(entryKeys.getInputDateKey(id)), isoDateSchema);
    if (date) inputDates[id] = date;
  }
  return inputDates;
}

/** A task closed after the move entry was written stays listed, so that its check-off can be undone. */
function wasOpenAtPlanStart(template: TaskTemplate, { entryIndex, deviceIds }: BuildContext): boolean {
  if (isOpenForAnyone(parseTaskProgress(entryIndex, template, deviceIds))) return true;
  const stateHlc = entryIndex.get(getTaskStateKey(template, deviceIds.deviceId))?.hlc ?? 0;
  return stateHlc > (entryIndex.get(entryKeys.move)?.hlc ?? 0);
}

function isOnChecklist(template: TaskTemplate, context: BuildContext): boolean {
  const { household, inputDates } = context;
  const isInPhase =
    template.phases.includes(household.phase) ||
    (isEarlierPhaseDeadline(template, household, inputDates) && wasOpenAtPlanStart(template, context));
  return isInPhase && matchesHousehold(template, household);
}

/** Returns the tasks without dates, in the topological order of `sortedTemplates`. */
function createTemplateTasks(sortedTemplates: readonly TaskTemplate[], context: BuildContext): Task[] {
  const tasksById = new Map<string, Task>();
  for (const template of sortedTemplates) {
    const dependencies = template.dependsOn
      .map((id) => tasksById.get(id))
      .filter((task) => task !== undefined);
    tasksById.set(template.id, {
      id: template.id,
      title: template.title,
      sectionId: template.section,
      assignee: template.assignee,
      template,
      dependencyIds: dependencies.map((task) => task.id),
      blockerTitles: dependencies.filter(isOpenForAnyone).map((task) => task.title),
      ...parseTaskProgress(context.entryIndex, template, context.deviceIds),
      ...EMPTY_SCHEDULE,
    });
  }
  return [...tasksById.values()];
}

function createCustomTasks({ entryIndex, deviceIds }: BuildContext): Task[] {
  const tasks: Task[] = [];
  for (const entry of entryIndex.values()) {
    const id = parseDefinitionKey(entry.key);
    const definition = id ? parseEntryValue(entry, customTaskSchema) : null;
    if (!id || !definition) continue;
    tasks.push({
      id,
      sectionId: CUSTOM_SECTION.id,
      template: null,
      dependencyIds: [],
      blockerTitles: [],
      ...parseTaskProgress(entryIndex, { id, assignee: definition.assignee }, deviceIds),
      ...EMPTY_SCHEDULE,
      ...definition,
    });
  }
  return tasks;
}

/** Derives the checklist from the entry table and the content. Returns null until a household is stored. */
export function buildChecklist(
  content: Pick<TaskContent, 'tasks' | 'inputFields'>,
  entries: readonly Entry[],
  deviceIds: DeviceIds,
): Checklist | null {
  const entryIndex = indexEntries(entries);
  const household = parseHousehold(entryIndex);
  if (!household) return null;
  const inputDates = parseInputDates(entryIndex, content.inputFields);
  const catchUp = parseEntryValue(entryIndex.get(entryKeys.catchUp), catchUpSchema);
  const context: BuildContext = { entryIndex, deviceIds, household, inputDates };

  const templates = sortByDependency(content.tasks.filter((template) => isOnChecklist(template, context)));
  const templateTasks = createTemplateTasks(templates, context);

  // A task that was already closed when the plan was made gets no date and takes no catch-up day.
  const closedTaskIds = new Set(catchUp?.closedTaskIds);
  const isPlanned = (task: Task): boolean => !closedTaskIds.has(task.id) || isOpenForAnyone(task);
  const plannedTasks = templateTasks.filter(isPlanned);
  assignTaskDates(plannedTasks, household, inputDates);

  return {
    household,
    inputDates,
    isCatchUpReviewed: catchUp?.isReviewed ?? false,
    tasks: [
      ...templateTasks.filter((task) => !isPlanned(task)),
      ...[...plannedTasks, ...createCustomTasks(context)].sort(compareDueDates),
    ],
  };
}
