import type { Task } from '../../utils/checklist/task';
import { isOpenForAnyone } from '../../utils/checklist/taskProgress';
import { countProgress, type TaskGroup } from '../../utils/checklist/taskSections';

export type ChecklistItem =
  | { type: 'header' | 'collapsedSection'; key: string; sectionId: string; title: string; detail: string }
  | { type: 'task'; key: string; task: Task; isFirst: boolean; isLast: boolean };

/** Flattens one section into list items. A finished section is a single item unless `isExpanded`. */
export function listSectionItems(
  group: TaskGroup,
  isTaskVisible: (task: Task) => boolean,
  isExpanded: boolean,
): ChecklistItem[] {
  const visibleTasks = group.tasks.filter(isTaskVisible);
  if (visibleTasks.length === 0) return [];
  const { doneCount, totalCount } = countProgress(group.tasks);
  const section = { key: `section/${group.id}`, sectionId: group.id, title: group.title };
  if (!isExpanded && !group.tasks.some(isOpenForAnyone)) {
    return [
      { ...section, type: 'collapsedSection', detail: doneCount > 1 ? `All ${doneCount} done` : 'Done' },
    ];
  }
  return [
    { ...section, type: 'header', detail: `${doneCount} of ${totalCount}` },
    ...visibleTasks.map((task, index): ChecklistItem => ({
      type: 'task',
      key: task.id,
      task,
      isFirst: index === 0,
      isLast: index === visibleTasks.length - 1,
    })),
  ];
}
