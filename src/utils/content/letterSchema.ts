import * as v from 'valibot';
import { idSchema, optionalIdListSchema, textSchema } from './fieldSchemas';

export const letterTemplateSchema = v.strictObject({
  id: idSchema,
  title: textSchema,
  summary: textSchema,
  taskIds: optionalIdListSchema,
});

export const letterContentSchema = v.object({ letters: v.array(letterTemplateSchema) });

export type LetterTemplate = v.InferOutput<typeof letterTemplateSchema>;
export type LetterContent = v.InferOutput<typeof letterContentSchema>;
