import { fastifyRateLimit, normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, onRequestHookHandler } from 'fastify';
import { RequestError } from './httpErrors';

/** Per instance and client IP address (for IPv6, per /64). */
export type RateLimits = { requestsPerMinute: number; postedBytesPerMinute: number };

export const DEFAULT_RATE_LIMITS: RateLimits = {
  requestsPerMinute: 6000,
  postedBytesPerMinute: 32 * 1024 * 1024,
};

const WINDOW_MS = 60_000;
const MAX_TRACKED_ADDRESSES = 100_000;

/** Refuses before the body is read. A body of undeclared length counts as the largest permitted one. */
function createPostedBytesLimit(postedBytesPerMinute: number): onRequestHookHandler {
  const byteCountsByAddress = new Map<string, number>();
  let windowEndMs = 0;

  return (request, reply, done) => {
    if (request.method !== 'POST') return done();
    const nowMs = Date.now();
    if (nowMs >= windowEndMs) {
      byteCountsByAddress.clear();
      windowEndMs = nowMs + WINDOW_MS;
    }
    const { bodyLimit } = request.routeOptions;
    const bodyBytes = Math.min(Number(request.headers['content-length'] ?? bodyLimit), bodyLimit);
    const address = normalizeIP(request.ip);
    const byteCount = (byteCountsByAddress.get(address) ?? 0) + bodyBytes;
    if (byteCount > postedBytesPerMinute) {
      reply.header('retry-after', Math.ceil((windowEndMs - nowMs) / 1000));
      return done(
        new RequestError(429, `Rate limit of ${postedBytesPerMinute} posted bytes per minute exceeded`),
      );
    }
    byteCountsByAddress.set(address, byteCount);
    done();
  };
}

export async function registerRateLimits(server: FastifyInstance, rateLimits: RateLimits): Promise<void> {
  await server.register(fastifyRateLimit, {
    max: rateLimits.requestsPerMinute,
    timeWindow: WINDOW_MS,
    cache: MAX_TRACKED_ADDRESSES,
  });
  server.addHook('onRequest', createPostedBytesLimit(rateLimits.postedBytesPerMinute));
}
