import * as v from 'valibot';
import { idSchema, optionalIdListSchema, textSchema } from './fieldSchemas';

export const glossaryTermSchema = v.strictObject({
  id: idSchema,
  term: textSchema,
  category: v.picklist(['military', 'german']),
  /** The expansion of an acronym, or the translation of a German word. */
  meaning: v.optional(textSchema),
  definition: textSchema,
  /** The term links to the first of these guides that fits the user's status. */
  guideIds: optionalIdListSchema,
});

export type GlossaryTerm = v.InferOutput<typeof glossaryTermSchema>;
