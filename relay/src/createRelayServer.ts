import { fastify, LogController, type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { MAX_CIPHERTEXT_BYTES } from '../../src/utils/sync/wireSchema';
import { registerContentRoute } from './contentRoute';
import { registerEnvelopeRoutes } from './envelopeRoutes';
import type { EnvelopeStore } from './envelopeStore';
import { registerGracefulShutdown } from './gracefulShutdown';
import { handleError, RequestError } from './httpErrors';
import { DEFAULT_RATE_LIMITS, registerRateLimits, type RateLimits } from './rateLimits';
import type { PublishedBundle } from './readBundleFile';

/** The largest ciphertext in base64, plus the envelope's other fields. */
const MAX_BODY_BYTES = Math.ceil(MAX_CIPHERTEXT_BYTES / 3) * 4 + 1024;
/** Bounds the upload of a request. It does not apply to a poll's wait. */
const REQUEST_TIMEOUT_MS = 60_000;

type RelayServerOptions = {
  envelopeStore: EnvelopeStore;
  contentBundle?: PublishedBundle;
  rateLimits?: RateLimits;
  /** IP addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
  trustedProxies?: string[];
  logger?: FastifyServerOptions['logger'];
};

export async function createRelayServer({
  envelopeStore,
  contentBundle,
  rateLimits = DEFAULT_RATE_LIMITS,
  trustedProxies,
  logger = false,
}: RelayServerOptions): Promise<FastifyInstance> {
  const server = fastify({
    logger,
    // Fastify's own request logs hold the URL, and so the pairId, and the client's IP address.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: trustedProxies,
    return503OnClosing: false,
  });

  server.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    const durationMs = Math.round(elapsedTime);
    server.log.info({ method, route: routeOptions.url, statusCode, durationMs }, 'request completed');
    done();
  });
  server.setErrorHandler(handleError);
  await registerRateLimits(server, rateLimits);
  server.setNotFoundHandler({ preHandler: server.rateLimit() }, async () => {
    throw new RequestError(404, 'Unknown route');
  });
  const createPollSignal = registerGracefulShutdown(server);

  registerEnvelopeRoutes(server, envelopeStore, createPollSignal);
  if (contentBundle) registerContentRoute(server, contentBundle);
  server.get('/health', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
    await envelopeStore.checkHealth();
    return { status: 'ok' };
  });
  return server;
}
