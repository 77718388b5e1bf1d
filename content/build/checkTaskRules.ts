import { calculateTemplateDates } from '../../src/utils/checklist/dueDate';
import type { TaskTemplate } from '../../src/utils/content/taskSchema';
import type { ContentReader } from './ContentReader';

type TemplateIndex = ReadonlyMap<string, TaskTemplate>;

/** Rules are compared by evaluating them from the same arbitrary date. */
const REFERENCE_DATE = '2027-01-01';

function listDependencies(template: TaskTemplate, templatesById: TemplateIndex): TaskTemplate[] {
  return template.dependsOn.flatMap((id) => templatesById.get(id) ?? []);
}

/** Returns the ids on a dependency path from `start` back to itself, or null. */
function findCycle(start: TaskTemplate, templatesById: TemplateIndex): string[] | null {
  const visitedIds = new Set<string>();
  function visitTemplate(template: TaskTemplate, pathIds: string[]): string[] | null {
    for (const dependency of listDependencies(template, templatesById)) {
      if (dependency.id === start.id) return [...pathIds, start.id];
      if (visitedIds.has(dependency.id)) continue;
      visitedIds.add(dependency.id);
      const cycleIds = visitTemplate(dependency, [...pathIds, dependency.id]);
      if (cycleIds) return cycleIds;
    }
    return null;
  }
  return visitTemplate(start, [start.id]);
}

function isDueBeforeDependency(template: TaskTemplate, dependency: TaskTemplate): boolean {
  const keyDateOnly = { keyDate: REFERENCE_DATE, inputDate: null };
  const inputDateOnly = { keyDate: null, inputDate: REFERENCE_DATE };
  const scenarios =
    template.inputField === dependency.inputField ? [keyDateOnly, inputDateOnly] : [keyDateOnly];
  return scenarios.some((dates) => {
    const { dueDate } = calculateTemplateDates(template, dates);
    const dependencyDueDate = calculateTemplateDates(dependency, dates).dueDate;
    return dueDate !== null && dependencyDueDate !== null && dueDate < dependencyDueDate;
  });
}

function checkDateFields(reader: ContentReader, template: TaskTemplate): void {
  const { dueRule, inputField, isDeadline, notBeforeOffsetDays } = template;
  if (!dueRule && (isDeadline || notBeforeOffsetDays !== undefined)) {
    reader.reportError(template, 'dueRule', 'Required when isDeadline or notBeforeOffsetDays is set');
  }
  if (dueRule?.relativeTo === 'inputDate' && !inputField) {
    reader.reportError(template, 'inputField', 'Required when dueRule.relativeTo is inputDate');
  }
  const dates = calculateTemplateDates(template, { keyDate: REFERENCE_DATE, inputDate: REFERENCE_DATE });
  if (dates.dueDate && dates.notBeforeDate && dates.notBeforeDate > dates.dueDate) {
    reader.reportError(template, 'notBeforeOffsetDays', 'Falls after the due date');
  }
}

/** Reports inconsistent date fields, dependency cycles and tasks that are due before a dependency. */
export function checkTaskRules(reader: ContentReader, templates: TaskTemplate[]): void {
  const templatesById = new Map(templates.map((template) => [template.id, template]));
  for (const template of templates) {
    checkDateFields(reader, template);
    const cycleIds = findCycle(template, templatesById);
    if (cycleIds) reader.reportError(template, 'dependsOn', `Dependency cycle: ${cycleIds.join(' -> ')}`);
    for (const dependency of listDependencies(template, templatesById)) {
      if (isDueBeforeDependency(template, dependency)) {
        reader.reportError(template, 'dueRule', `Due before its dependency "${dependency.id}"`);
      }
    }
  }
}
