import { letterTemplateSchema, type LetterContent } from '../../src/utils/content/letterSchema';
import type { ContentReader } from './ContentReader';

export function readLetterContent(reader: ContentReader): LetterContent {
  return { letters: reader.readRecords('letters', letterTemplateSchema) };
}
