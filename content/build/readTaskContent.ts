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

function getKeyDateOffset({ dueRule }: TaskTemplate): number {
  const offsetDays = dueRule?.relativeTo === 'keyDate' ? dueRule.offsetDays : dueRule?.fallbackOffsetDays;
  return offsetDays ?? Number.MAX_SAFE_INTEGER;
}

/** The app lists undated tasks in bundle order, so a household without a date still sees a sensible sequence. */
function sortTemplates(templates: TaskTemplate[], sections: TaskSection[]): TaskTemplate[] {
  const sectionIds = sections.map((section) => section.id);
  return templates.toSorted(
    (left, right) =>
      sectionIds.indexOf(left.section) - sectionIds.indexOf(right.section) ||
      getKeyDateOffset(left) - getKeyDateOffset(right),
  );
}

export function readTaskContent(reader: ContentReader): TaskContent {
  const taskSections = reader.readRecords('task-sections.yaml', taskSectionSchema);
  const inputFields = reader.readRecords('input-dates.yaml', inputFieldSchema);
  const templates = reader.readRecords('tasks', taskTemplateSchema);
  checkTaskRules(reader, templates);
  return { taskSections, inputFields, tasks: sortTemplates(templates, taskSections) };
}
