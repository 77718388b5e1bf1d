import * as v from 'valibot';
import { phaseSchema, statusSchema } from '../checklist/household';

export const idSchema = v.pipe(
  v.string(),
  v.regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Expected an id of lowercase letters, digits and hyphens'),
);
export const textSchema = v.pipe(v.string(), v.trim(), v.nonEmpty('Expected text, but the field is empty'));
export const optionalIdListSchema = v.optional(v.array(idSchema), []);
export const phasesSchema = v.pipe(v.array(phaseSchema), v.nonEmpty('Expected at least one phase'));
export const statusesSchema = v.pipe(v.array(statusSchema), v.nonEmpty('Expected at least one status'));
export const sourceIdsSchema = v.pipe(v.array(idSchema), v.nonEmpty('Expected at least one source'));

/** The build derives `sourceLabel` from the first of `sourceIds`. */
export const sourceEntries = { sourceIds: sourceIdsSchema, sourceLabel: v.optional(v.string(), '') };
