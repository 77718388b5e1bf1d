import type { TaskTemplate } from '../content/taskSchema';
import { PHASES, type Household, type HouseholdDetails, type Phase } from './household';

/** Ignores the phase. An unanswered household question matches every template. */
export function matchesHousehold(template: TaskTemplate, { status, details }: Household): boolean {
  if (!template.statuses.includes(status)) return false;
  const questions = Object.keys(template.appliesTo) as (keyof HouseholdDetails)[];
  return questions.every(
    (question) => details[question] === undefined || details[question] === template.appliesTo[question],
  );
}

/** True for a deadline of a phase before `phase` that counts from a date in `inputDates`. */
export function isEarlierPhaseDeadline(
  template: TaskTemplate,
  phase: Phase,
  inputDates: Record<string, string>,
): boolean {
  return (
    template.isDeadline &&
    template.dueRule?.relativeTo === 'inputDate' &&
    template.inputField !== undefined &&
    template.inputField in inputDates &&
    template.phases.some((templatePhase) => PHASES.indexOf(templatePhase) < PHASES.indexOf(phase))
  );
}

/** Returns `templates` in topological order. A dependency that is not in `templates` is ignored. */
export function sortByDependency(templates: readonly TaskTemplate[]): TaskTemplate[] {
  const unvisitedById = new Map(templates.map((template) => [template.id, template]));
  const sortedTemplates: TaskTemplate[] = [];
  function visitTemplate(id: string): void {
    const template = unvisitedById.get(id);
    if (!template) return;
    unvisitedById.delete(id);
    template.dependsOn.forEach(visitTemplate);
    sortedTemplates.push(template);
  }
  for (const { id } of templates) visitTemplate(id);
  return sortedTemplates;
}
