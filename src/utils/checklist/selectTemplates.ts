import type { TaskTemplate } from '../content/taskSchema';
import { PHASES, type Household, type HouseholdDetails, type Move } from './household';

/** Ignores the phase. An unanswered household question matches every template. */
export function matchesHousehold(template: TaskTemplate, { status, details }: Household): boolean {
  if (!template.statuses.includes(status)) return false;
  const questions = Object.keys(template.appliesTo) as (keyof HouseholdDetails)[];
  return questions.every(
    (question) => details[question] === undefined || details[question] === template.appliesTo[question],
  );
}

/**
 * True for a deadline of an earlier phase that counts from an entered date. A settled household that still has
 * its arrival date keeps every incoming deadline.
 */
export function isEarlierPhaseDeadline(
  template: TaskTemplate,
  { phase, keyDate }: Move,
  inputDates: Record<string, string>,
): boolean {
  if (!template.isDeadline) return false;
  const phaseIndex = PHASES.indexOf(phase);
  if (!template.phases.some((templatePhase) => PHASES.indexOf(templatePhase) < phaseIndex)) return false;
  if (phase === 'settled' && keyDate !== null) return true;
  return (
    template.dueRule?.relativeTo === 'inputDate' &&
    template.inputField !== undefined &&
    template.inputField in inputDates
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
