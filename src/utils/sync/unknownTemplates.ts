import * as v from 'valibot';
import type { Entry } from './entry';

const customTaskIdSchema = v.pipe(v.string(), v.uuid());

/** Returns whether one of `entries` belongs to a task that is neither in `templates` nor user-defined. */
export function hasUnknownTemplate(entries: readonly Entry[], templates: readonly { id: string }[]): boolean {
  const templateIds = new Set(templates.map((template) => template.id));
  return entries.some(({ key }) => {
    const [namespace, taskId = ''] = key.split('/');
    return namespace === 'task' && !templateIds.has(taskId) && !v.is(customTaskIdSchema, taskId);
  });
}
