import { createContext } from 'react';
import type { Household, HouseholdAnswers } from '../../utils/checklist/household';
import type { Checklist } from '../../utils/checklist/task';
import type { TaskReference } from '../../utils/checklist/taskProgress';
import { useContent } from '../content/contentQueries';
import { useDatabaseMutation, type DatabaseMutation } from '../database/useDatabaseMutation';
import { useDatabaseQuery } from '../database/useDatabaseQuery';
import { useDatabaseStatus } from '../database/useDatabaseStatus';
import { profileQueryKey } from '../profile/profileQueries';
import { saveProfile, type ProfileChanges } from '../profile/profileRepository';
import { useRequiredContext } from '../useRequiredContext';
import {
  deleteCustomTask,
  readChecklist,
  readTaskNotes,
  renewInputDate,
  restoreCustomTask,
  saveCustomTask,
  saveInputDate,
  saveTaskNotes,
  saveTaskState,
  type CustomTaskChange,
  type DeletedCustomTask,
  type InputDateChange,
  type TaskNotesChange,
  type TaskStateChange,
} from './checklistRepository';
import type { LimitedWriteResult } from './entryRepository';
import { completeCatchUp, saveHousehold } from './householdRepository';

type SetupChange = { answers: HouseholdAnswers; profile: ProfileChanges };

/** The prefix of every query that reads the entry table. Every write to that table invalidates it. */
export const entriesQueryKey = ['entries'];

/** Returns null before onboarding and while the database is unavailable. */
export function useChecklistQuery(): Checklist | null {
  const databaseStatus = useDatabaseStatus();
  const content = useContent();
  return useDatabaseQuery([...entriesQueryKey, 'checklist', databaseStatus, content.version], (database) =>
    databaseStatus === 'ready' ? readChecklist(database, content) : null,
  );
}

export const ChecklistContext = createContext<Checklist | null>(null);

/** For screens in the (main) route group, which is mounted only while a checklist exists. */
export function useChecklist(): Checklist {
  return useRequiredContext(ChecklistContext, 'ChecklistContext');
}

export const HouseholdContext = createContext<Household | null>(null);

/** The household of `useChecklist`. A check-off does not render its callers again. */
export function useHousehold(): Household {
  return useRequiredContext(HouseholdContext, 'HouseholdContext');
}

export function useTaskNotesQuery(taskId: string): string {
  return useDatabaseQuery([...entriesQueryKey, 'notes', taskId], (database) =>
    readTaskNotes(database, taskId),
  );
}

export function useSaveSetupMutation(): DatabaseMutation<SetupChange> {
  const content = useContent();
  return useDatabaseMutation([profileQueryKey, entriesQueryKey], (dependencies, change: SetupChange) => {
    saveProfile(dependencies, change.profile);
    saveHousehold(dependencies, content, change.answers);
  });
}

export function useCompleteCatchUpMutation(): DatabaseMutation<TaskReference[]> {
  const content = useContent();
  return useDatabaseMutation([entriesQueryKey], (dependencies, doneTasks: TaskReference[]) =>
    completeCatchUp(dependencies, content, doneTasks),
  );
}

export function useSaveTaskStateMutation(): DatabaseMutation<TaskStateChange> {
  return useDatabaseMutation([entriesQueryKey], saveTaskState);
}

export function useSaveTaskNotesMutation(): DatabaseMutation<TaskNotesChange, LimitedWriteResult> {
  return useDatabaseMutation([entriesQueryKey], saveTaskNotes);
}

export function useSaveInputDateMutation(): DatabaseMutation<InputDateChange> {
  return useDatabaseMutation([entriesQueryKey], saveInputDate);
}

export function useRenewInputDateMutation(): DatabaseMutation<InputDateChange> {
  const content = useContent();
  return useDatabaseMutation([entriesQueryKey], (dependencies, change: InputDateChange) =>
    renewInputDate(dependencies, content, change),
  );
}

export function useSaveCustomTaskMutation(): DatabaseMutation<CustomTaskChange, LimitedWriteResult> {
  return useDatabaseMutation([entriesQueryKey], saveCustomTask);
}

export function useDeleteCustomTaskMutation(): DatabaseMutation<CustomTaskChange, DeletedCustomTask> {
  return useDatabaseMutation([entriesQueryKey], deleteCustomTask);
}

export function useRestoreCustomTaskMutation(): DatabaseMutation<DeletedCustomTask> {
  return useDatabaseMutation([entriesQueryKey], restoreCustomTask);
}
