import { entryKeys } from '../../utils/checklist/entryKeys';
import { indexEntries, parseHousehold, type CatchUp } from '../../utils/checklist/entryValues';
import { areAnswersEqual, type HouseholdAnswers, type Move } from '../../utils/checklist/household';
import { isOpenForAnyone, type TaskReference } from '../../utils/checklist/taskProgress';
import type { TaskContent } from '../../utils/content/taskSchema';
import { getToday } from '../device/clock';
import { readChecklist, saveTaskState } from './checklistRepository';
import { listEntries, writeEntry, type EntryDependencies } from './entryRepository';

function saveCatchUpSnapshot(
  dependencies: EntryDependencies,
  content: TaskContent,
  isReviewed: boolean,
): void {
  const tasks = readChecklist(dependencies.database, content)?.tasks ?? [];
  const closedTasks = tasks.filter((task) => task.template && !isOpenForAnyone(task));
  const catchUp: CatchUp = {
    closedTaskIds: closedTasks.map((task) => task.id),
    isReviewed,
    snapshotDate: getToday(dependencies.clock),
  };
  writeEntry(dependencies, entryKeys.catchUp, catchUp);
}

/** Stores changed answers and replans from today. Progress, notes and entered dates are separate entries. */
export function saveHousehold(
  dependencies: EntryDependencies,
  content: TaskContent,
  answers: HouseholdAnswers,
): void {
  const storedHousehold = parseHousehold(indexEntries(listEntries(dependencies.database)));
  if (storedHousehold && areAnswersEqual(storedHousehold, answers)) return;
  const { phase, keyDate } = answers;
  if (phase !== storedHousehold?.phase || keyDate !== storedHousehold.keyDate) {
    const move: Move = { phase, keyDate, planStartDate: getToday(dependencies.clock) };
    writeEntry(dependencies, entryKeys.move, move);
  }
  writeEntry(dependencies, entryKeys.status, answers.status);
  writeEntry(dependencies, entryKeys.details, answers.details);
  saveCatchUpSnapshot(dependencies, content, false);
}

/** Marks `doneTasks` done and releases their catch-up days to the remaining tasks. */
export function completeCatchUp(
  dependencies: EntryDependencies,
  content: TaskContent,
  doneTasks: readonly TaskReference[],
): void {
  for (const task of doneTasks) saveTaskState(dependencies, { task, state: 'done' });
  saveCatchUpSnapshot(dependencies, content, true);
}
