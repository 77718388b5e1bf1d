import type { FastifyInstance } from 'fastify';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** Adds the CORS headers that the browser preview needs. A phone needs none, so production sends none. */
export function allowPreviewOrigins(server: FastifyInstance): void {
  server.addHook('onSend', async ({ headers }, reply) => {
    if (!headers.origin || !LOOPBACK_ORIGIN_PATTERN.test(headers.origin)) return;
    reply.headers({
      'access-control-allow-origin': headers.origin,
      'access-control-allow-methods': 'GET, POST, DELETE',
      'access-control-allow-headers': '*',
      'access-control-expose-headers': 'etag, retry-after',
    });
  });
  server.options('*', async (_request, reply) => reply.code(204).send());
}
