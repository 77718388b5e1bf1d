import * as v from 'valibot';
import { splitWords } from '../search/searchTerms';
import { textSchema } from './fieldSchemas';

const wordSchema = v.pipe(
  textSchema,
  v.check((text) => splitWords(text).length === 1, 'Expected one word, without spaces or hyphens'),
);

/** A search for any of `words` also finds the others. */
export const synonymGroupSchema = v.strictObject({
  words: v.pipe(v.array(wordSchema), v.minLength(2, 'Expected at least two words')),
});
