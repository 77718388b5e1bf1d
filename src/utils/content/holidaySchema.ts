import * as v from 'valibot';
import { isoDateSchema } from '../calendar/isoDate';
import { sourceIdsSchema, textSchema } from './fieldSchemas';

export const holidaySchema = v.strictObject({
  /** For a US holiday, the observed day off. */
  date: isoDateSchema,
  name: textSchema,
  germanName: v.optional(textSchema),
  country: v.picklist(['DE', 'US']),
  /** `state` holidays apply in Rhineland-Palatinate but not in every German state. */
  scope: v.picklist(['national', 'state']),
  sourceIds: sourceIdsSchema,
});

export type Holiday = v.InferOutput<typeof holidaySchema>;
