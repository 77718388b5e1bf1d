import * as v from 'valibot';
import { idSchema, textSchema } from './fieldSchemas';

export const sourceSchema = v.strictObject({
  id: idSchema,
  publisher: textSchema,
  title: textSchema,
  url: v.optional(v.pipe(v.string(), v.regex(/^https?:\/\/\S+$/, 'Expected an http or https URL'))),
  /** The publication date, as precise as the source states it. Absent for an undated source. */
  date: v.optional(
    v.pipe(
      v.union([v.string(), v.number()]),
      v.transform(String),
      v.regex(/^\d{4}(-\d{2}){0,2}$/, 'Expected yyyy, yyyy-MM or yyyy-MM-dd'),
    ),
  ),
});

export type Source = v.InferOutput<typeof sourceSchema>;
