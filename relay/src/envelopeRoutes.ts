import { createHash } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { envelopeSchema, MAX_CIPHERTEXT_BYTES, measureBase64Bytes } from '../../src/utils/sync/wireSchema';
import type { EnvelopeStore } from './envelopeStore';
import type { CreatePollSignal } from './gracefulShutdown';
import { RequestError } from './httpErrors';
import { pollEnvelopes } from './pollEnvelopes';
import {
  envelopePathSchema,
  fetchQuerySchema,
  pairPathSchema,
  parseRequestPart,
  postQuerySchema,
} from './requestSchemas';

/** `unsafe` skips the search for characters to escape, of which base64 has none. */
const BASE64_JSON_SCHEMA = { type: 'string', format: 'unsafe' };

const FETCH_ROUTE_OPTIONS = {
  exposeHeadRoute: false, // `after` deletes envelopes.
  schema: {
    response: {
      200: {
        type: 'array',
        items: {
          type: 'object',
          properties: { seq: { type: 'integer' }, nonce: BASE64_JSON_SCHEMA, ciphertext: BASE64_JSON_SCHEMA },
        },
      },
    },
  },
};

function hashPairId(pairId: string): string {
  return createHash('sha256').update(pairId).digest('hex');
}

export function registerEnvelopeRoutes(
  server: FastifyInstance,
  envelopeStore: EnvelopeStore,
  createPollSignal: CreatePollSignal,
): void {
  server.post('/pairs/:pairId/envelopes', async (request, reply) => {
    const { pairId } = parseRequestPart(pairPathSchema, request.params);
    const { replace } = parseRequestPart(postQuerySchema, request.query);
    const envelope = parseRequestPart(envelopeSchema, request.body);
    const byteCount = measureBase64Bytes(envelope.ciphertext);
    if (byteCount > MAX_CIPHERTEXT_BYTES) {
      throw new RequestError(
        413,
        `ciphertext: expected at most ${MAX_CIPHERTEXT_BYTES} bytes, got ${byteCount}`,
      );
    }
    const result = await envelopeStore.insertEnvelope(hashPairId(pairId), envelope, replace === 'true');
    if (result === 'conflict') throw new RequestError(409, `seq=${envelope.seq} holds a different envelope`);
    return reply.code(201).send();
  });

  server.get('/pairs/:pairId/envelopes', FETCH_ROUTE_OPTIONS, async (request, reply) => {
    const pairIdHash = hashPairId(parseRequestPart(pairPathSchema, request.params).pairId);
    const { after, wait } = parseRequestPart(fetchQuerySchema, request.query);
    reply.header('cache-control', 'no-store');
    if (wait === 0) return envelopeStore.fetchEnvelopes(pairIdHash, after);
    return pollEnvelopes(envelopeStore, pairIdHash, {
      afterSeq: after,
      waitMs: wait * 1000,
      signal: createPollSignal(reply),
    });
  });

  server.delete('/pairs/:pairId/envelopes/:seq', async (request, reply) => {
    const { pairId, seq } = parseRequestPart(envelopePathSchema, request.params);
    await envelopeStore.deleteEnvelope(hashPairId(pairId), seq);
    return reply.code(204).send();
  });

  server.delete('/pairs/:pairId', async (request, reply) => {
    const { pairId } = parseRequestPart(pairPathSchema, request.params);
    await envelopeStore.deleteAllEnvelopes(hashPairId(pairId));
    return reply.code(204).send();
  });
}
