import type { Envelope } from '../../src/utils/sync/wireSchema';

export type InsertResult = 'stored' | 'conflict';

export type PruneLimits = { minCreatedAt: Date; maxStorageBytes: number };

/** Envelopes by address. `pairIdHash` is the SHA-256 of a pairId, in hexadecimal. */
export type EnvelopeStore = {
  /**
   * An identical retry is `stored`; a seq that holds other bytes is a `conflict` and changes nothing.
   * `shouldReplace` atomically deletes the lower seqs.
   */
  insertEnvelope(pairIdHash: string, envelope: Envelope, shouldReplace: boolean): Promise<InsertResult>;
  /** Deletes the seqs up to `afterSeq` and returns at most MAX_ENVELOPES_PER_FETCH later ones, in order. */
  fetchEnvelopes(pairIdHash: string, afterSeq: number): Promise<Envelope[]>;
  deleteEnvelope(pairIdHash: string, seq: number): Promise<void>;
  deleteAllEnvelopes(pairIdHash: string): Promise<void>;
  /**
   * Deletes envelopes created before `minCreatedAt`, then the largest ones while the total exceeds
   * `maxStorageBytes`. Returns the number deleted.
   */
  pruneEnvelopes(limits: PruneLimits): Promise<number>;
  /** Calls `listener` when the address may hold a new envelope. Returns the unsubscribe function. */
  addInsertListener(pairIdHash: string, listener: () => void): () => void;
  checkHealth(): Promise<void>;
  closeConnections(): Promise<void>;
};

/** Counted toward `maxStorageBytes` for each envelope's key, nonce, row header and index entry. */
export const ENVELOPE_OVERHEAD_BYTES = 256;

/** A failure that a retry can resolve. `code` is a SQLSTATE or a system error code, and is safe to log. */
export class StoreUnavailableError extends Error {
  override name = 'StoreUnavailableError';
  readonly code: string;

  constructor(code: string) {
    super(`The envelope store is unavailable: code=${code}`);
    this.code = code;
  }
}
