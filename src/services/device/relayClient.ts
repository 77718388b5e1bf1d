import type { Envelope } from '../../utils/sync/wireSchema';

type RequestOptions = { signal?: AbortSignal };

/** The relay's four routes. A failed request rejects with a RelayError. */
export type RelayClient = {
  /** Resolves to `conflict` if the seq holds other bytes. `shouldReplace` deletes all lower seqs. */
  postEnvelope(
    pairId: string,
    envelope: Envelope,
    options?: RequestOptions & { shouldReplace?: boolean },
  ): Promise<'stored' | 'conflict'>;
  /** Deletes the seqs up to `afterSeq` and returns later ones, waiting up to `waitSeconds` for the first. */
  fetchEnvelopes(
    pairId: string,
    options?: RequestOptions & { afterSeq?: number; waitSeconds?: number },
  ): Promise<Envelope[]>;
  deleteEnvelope(pairId: string, seq: number, options?: RequestOptions): Promise<void>;
  deleteAllEnvelopes(pairId: string, options?: RequestOptions): Promise<void>;
};

type RelayErrorDetails = { status?: number; retryAfterMs?: number; cause?: unknown };

const RETRYABLE_CLIENT_STATUSES = [408, 429];

/** `status` is undefined after a network error, a timeout or an invalid response body. */
export class RelayError extends Error {
  readonly isRetryable: boolean;
  readonly retryAfterMs: number;

  constructor(message: string, { status, retryAfterMs = 0, cause }: RelayErrorDetails = {}) {
    super(message, { cause });
    const isClientError = status !== undefined && status >= 400 && status < 500;
    this.isRetryable = !isClientError || RETRYABLE_CLIENT_STATUSES.includes(status);
    this.retryAfterMs = retryAfterMs;
  }
}
