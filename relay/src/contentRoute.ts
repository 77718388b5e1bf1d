import { gzipSync } from 'node:zlib';
import type { FastifyInstance } from 'fastify';
import { CONTENT_BUNDLE_PATH, formatBundleEtag } from '../../src/utils/sync/wireSchema';
import type { PublishedBundle } from './readBundleFile';

export function registerContentRoute(server: FastifyInstance, contentBundle: PublishedBundle): void {
  const etag = formatBundleEtag(contentBundle.version);
  const body = Buffer.from(JSON.stringify(contentBundle));
  const compressedBody = gzipSync(body, { level: 9 });

  server.get(CONTENT_BUNDLE_PATH, async (request, reply) => {
    reply.headers({ etag, 'cache-control': 'no-cache', vary: 'accept-encoding' });
    if (request.headers['if-none-match']?.includes(etag)) return reply.code(304).send();
    reply.type('application/json; charset=utf-8');
    if (!request.headers['accept-encoding']?.includes('gzip')) return reply.send(body);
    return reply.header('content-encoding', 'gzip').send(compressedBody);
  });
}
