import { getKeyDateOffsetDays } from '../../src/utils/checklist/dueDate';
import {
  inputFieldSchema,
  taskSectionSchema,
  taskTemplateSchema,
  type TaskContent,
  type TaskSection,
  type TaskTemplate,
} from '../../src/utils/content/taskSchema';
import { checkTaskRules } from './checkTaskRules';
import type { ContentReader } from './ContentReader';

function getSortKey({ dueRule }: TaskTemplate): number {
  return (dueRule && getKeyDateOffsetDays(dueRule)) ?? Number.MAX_SAFE_INTEGER;
}

/** The app lists undated tasks in bundle order, so a household without a date still sees a sensible sequence. */
function sortTemplates(templates: TaskTemplate[], sections: TaskSection[]): TaskTemplate[] {
  const sectionIds = sections.map((section) => section.id);
  return templates.toSorted(
    (left, right) =>
      sectionIds.indexOf(left.section) - sectionIds.indexOf(right.section) ||
      getSortKey(left) - getSortKey(right),
  );
}

export function readTaskContent(reader: ContentReader): TaskContent {
  const taskSections = reader.readRecords('task-sections.yaml', taskSectionSchema);
  const inputFields = reader.readRecords('input-dates.yaml', inputFieldSchema);
  const templates = reader.readRecords('tasks', taskTemplateSchema);
  checkTaskRules(reader, templates);
  return { taskSections, inputFields, tasks: sortTemplates(templates, taskSections) };
}
