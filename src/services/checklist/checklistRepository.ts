import * as v from 'valibot';
import type { IsoDate } from '../../utils/calendar/isoDate';
import { buildChecklist } from '../../utils/checklist/buildChecklist';
import { entryKeys } from '../../utils/checklist/entryKeys';
import {
  customTaskSchema,
  parseEntryValue,
  stateValueSchema,
  type CustomTask,
  type StateValue,
  type TaskState,
} from '../../utils/checklist/entryValues';
import type { Checklist } from '../../utils/checklist/task';
import { getTaskStateKey, type TaskReference } from '../../utils/checklist/taskProgress';
import type { TaskContent } from '../../utils/content/taskSchema';
import type { Database } from '../device/database';
import { readPartner } from '../pairing/pairingRepository';
import { readProfile, requireProfile } from '../profile/profileRepository';
import {
  findEntry,
  listEntries,
  writeEntry,
  writeEntryWithinLimit,
  type EntryDependencies,
  type LimitedWriteResult,
} from './entryRepository';

export type TaskStateChange = { task: TaskReference; state: TaskState };
export type TaskNotesChange = { taskId: string; notes: string };
export type InputDateChange = { inputField: string; date: IsoDate | null };
export type CustomTaskChange = { taskId: string; definition: CustomTask };
export type DeletedCustomTask = CustomTaskChange & { notes: string };

/** Returns null until this phone has a profile and a household. */
export function readChecklist(database: Database, content: TaskContent): Checklist | null {
  const profile = readProfile(database);
  if (!profile) return null;
  const partnerDeviceId = readPartner(database)?.deviceId ?? null;
  return buildChecklist(content, listEntries(database), { deviceId: profile.deviceId, partnerDeviceId });
}

export function saveTaskState(dependencies: EntryDependencies, { task, state }: TaskStateChange): void {
  const { deviceId } = requireProfile(dependencies.database);
  const value: StateValue = { state, doneBy: state === 'open' ? null : deviceId };
  writeEntry(dependencies, getTaskStateKey(task, deviceId), value);
}

export function readTaskNotes(database: Database, taskId: string): string {
  return parseEntryValue(findEntry(database, entryKeys.getNotesKey(taskId)), v.string()) ?? '';
}

export function saveTaskNotes(
  dependencies: EntryDependencies,
  { taskId, notes }: TaskNotesChange,
): LimitedWriteResult {
  return writeEntryWithinLimit(dependencies, entryKeys.getNotesKey(taskId), notes);
}

export function saveInputDate(dependencies: EntryDependencies, { inputField, date }: InputDateChange): void {
  writeEntry(dependencies, entryKeys.getInputDateKey(inputField), date);
}

/** Stores the next occurrence of a recurring date and reopens, for both people, the tasks that count from it. */
export function renewInputDate(
  dependencies: EntryDependencies,
  content: TaskContent,
  change: InputDateChange,
): void {
  saveInputDate(dependencies, change);
  const stateKeyPrefixes = content.tasks
    .filter((template) => template.inputField === change.inputField)
    .map((template) => entryKeys.getStateKey(template.id));
  const openValue: StateValue = { state: 'open', doneBy: null };
  for (const { key } of listEntries(dependencies.database)) {
    if (stateKeyPrefixes.some((prefix) => key.startsWith(prefix))) writeEntry(dependencies, key, openValue);
  }
}

/** The assignee decides which entry holds a task's state, so a change to or from `each` must carry it over. */
function copyTaskState(
  dependencies: EntryDependencies,
  source: TaskReference,
  destination: TaskReference,
): void {
  const { deviceId } = requireProfile(dependencies.database);
  const value = parseEntryValue(
    findEntry(dependencies.database, getTaskStateKey(source, deviceId)),
    stateValueSchema,
  );
  if (value) writeEntry(dependencies, getTaskStateKey(destination, deviceId), value);
}

export function saveCustomTask(
  dependencies: EntryDependencies,
  { taskId, definition }: CustomTaskChange,
): LimitedWriteResult {
  const { database } = dependencies;
  const definitionKey = entryKeys.getDefinitionKey(taskId);
  const previousAssignee = parseEntryValue(findEntry(database, definitionKey), customTaskSchema)?.assignee;
  const result = writeEntryWithinLimit(dependencies, definitionKey, definition);
  if (result === 'saved' && previousAssignee) {
    copyTaskState(
      dependencies,
      { id: taskId, assignee: previousAssignee },
      { id: taskId, assignee: definition.assignee },
    );
  }
  return result;
}

/** Also erases the task's notes. Returns what restoreCustomTask needs to undo the deletion. */
export function deleteCustomTask(dependencies: EntryDependencies, task: CustomTaskChange): DeletedCustomTask {
  const notes = readTaskNotes(dependencies.database, task.taskId);
  writeEntry(dependencies, entryKeys.getDefinitionKey(task.taskId), null);
  if (notes) writeEntry(dependencies, entryKeys.getNotesKey(task.taskId), '');
  return { ...task, notes };
}

export function restoreCustomTask(
  dependencies: EntryDependencies,
  { taskId, definition, notes }: DeletedCustomTask,
): void {
  writeEntry(dependencies, entryKeys.getDefinitionKey(taskId), definition);
  if (notes) writeEntry(dependencies, entryKeys.getNotesKey(taskId), notes);
}
