import * as v from 'valibot';
import {
  letterFieldSchema,
  letterTemplateSchema,
  letterTextSchema,
  type LetterContent,
} from '../../src/utils/content/letterSchema';
import { checkFollowUpText, checkLetterTemplate } from './checkLetterTemplate';
import type { ContentReader } from './ContentReader';

/** A template's field inherits every property of the field with the same id in letter-fields.yaml. */
export function readLetterContent(reader: ContentReader): Partial<LetterContent> {
  const sharedFields = reader.readRecords('letter-fields.yaml', letterFieldSchema);
  const inheritingFieldSchema = v.pipe(
    v.looseObject({ id: v.string() }),
    v.transform((field): unknown => ({ ...sharedFields.find(({ id }) => id === field.id), ...field })),
    letterFieldSchema,
  );
  const letters = reader.readRecords(
    'letters',
    v.strictObject({ ...letterTemplateSchema.entries, fields: v.array(inheritingFieldSchema) }),
  );
  for (const template of letters) checkLetterTemplate(reader, template);

  const letterFollowUp = reader.readRecord('letter-follow-up.yaml', letterTextSchema);
  if (letterFollowUp) checkFollowUpText(reader, letterFollowUp);
  return { letters, letterFollowUp };
}
