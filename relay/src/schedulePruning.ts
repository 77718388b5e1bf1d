import type { FastifyBaseLogger } from 'fastify';
import type { EnvelopeStore, StoreUnavailableError } from './envelopeStore';

const PRUNE_INTERVAL_MS = 60_000;
const MAX_ENVELOPE_AGE_MS = 90 * 24 * 60 * 60 * 1000;

/** Enforces the age and storage limits every minute. Returns the function that cancels the schedule. */
export function schedulePruning(
  envelopeStore: EnvelopeStore,
  maxStorageBytes: number,
  logger: Pick<FastifyBaseLogger, 'info' | 'warn'>,
): () => void {
  const timer = setInterval(() => {
    envelopeStore
      .pruneEnvelopes({ minCreatedAt: new Date(Date.now() - MAX_ENVELOPE_AGE_MS), maxStorageBytes })
      .then((deletedCount) => {
        if (deletedCount > 0) logger.info({ deletedCount }, 'envelopes pruned');
      })
      .catch(({ code }: StoreUnavailableError) => logger.warn({ code }, 'pruning failed'));
  }, PRUNE_INTERVAL_MS);
  return () => clearInterval(timer);
}
