import * as v from 'valibot';
import { MAX_SEQ, MAX_WAIT_SECONDS } from '../../src/utils/sync/wireSchema';
import { RequestError } from './httpErrors';
import { createIntegerTextSchema } from './integerTextSchema';

// A pairId is 16 bytes of a hash, so it lacks the version and variant bits that v.uuid() requires.
const pairIdSchema = v.pipe(
  v.string(),
  v.regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i, 'expected a UUID'),
  v.toLowerCase(),
);

export const pairPathSchema = v.object({ pairId: pairIdSchema });

export const envelopePathSchema = v.object({
  pairId: pairIdSchema,
  seq: createIntegerTextSchema(1, MAX_SEQ),
});

export const postQuerySchema = v.object({
  replace: v.optional(v.picklist(['true', 'false'], 'expected true or false')),
});

export const fetchQuerySchema = v.object({
  after: v.optional(createIntegerTextSchema(0, MAX_SEQ), '0'),
  wait: v.optional(createIntegerTextSchema(0, MAX_WAIT_SECONDS), '0'),
});

/** Throws a 400 that names the first invalid field. */
export function parseRequestPart<Output>(schema: v.GenericSchema<unknown, Output>, input: unknown): Output {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw new RequestError(400, `${v.getDotPath(issue) ?? 'body'}: ${issue.message}`);
}
