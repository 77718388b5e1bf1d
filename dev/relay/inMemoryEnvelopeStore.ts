import { ENVELOPE_OVERHEAD_BYTES, type EnvelopeStore } from '../../relay/src/envelopeStore';
import { createListenerRegistry } from '../../relay/src/listenerRegistry';
import { MAX_ENVELOPES_PER_FETCH, measureBase64Bytes, type Envelope } from '../../src/utils/sync/wireSchema';

type EnvelopeRow = { pairIdHash: string; envelope: Envelope; createdAtMs: number };

export type InMemoryEnvelopeStore = EnvelopeStore & {
  listRows(): EnvelopeRow[];
  /** Simulates the loss of the relay's database. */
  clearRows(): void;
};

function measureRowBytes({ envelope }: EnvelopeRow): number {
  return measureBase64Bytes(envelope.ciphertext) + ENVELOPE_OVERHEAD_BYTES;
}

/** Imports nothing from Node, so it also runs in the preview. Any string serves as a `pairIdHash`. */
export function createInMemoryEnvelopeStore(): InMemoryEnvelopeStore {
  const { addListener, notifyListeners } = createListenerRegistry();
  let rows: EnvelopeRow[] = [];

  function listEnvelopes(pairIdHash: string): Envelope[] {
    return rows
      .filter((row) => row.pairIdHash === pairIdHash)
      .map((row) => row.envelope)
      .sort((left, right) => left.seq - right.seq);
  }

  function deleteRows(pairIdHash: string, matchesSeq: (seq: number) => boolean): void {
    rows = rows.filter((row) => row.pairIdHash !== pairIdHash || !matchesSeq(row.envelope.seq));
  }

  return {
    async insertEnvelope(pairIdHash, envelope, shouldReplace) {
      const existing = listEnvelopes(pairIdHash).find(({ seq }) => seq === envelope.seq);
      if (existing && (existing.nonce !== envelope.nonce || existing.ciphertext !== envelope.ciphertext)) {
        return 'conflict';
      }
      if (!existing) rows.push({ pairIdHash, envelope, createdAtMs: Date.now() });
      if (shouldReplace) deleteRows(pairIdHash, (seq) => seq < envelope.seq);
      notifyListeners(pairIdHash);
      return 'stored';
    },
    async fetchEnvelopes(pairIdHash, afterSeq) {
      deleteRows(pairIdHash, (seq) => seq <= afterSeq);
      return listEnvelopes(pairIdHash).slice(0, MAX_ENVELOPES_PER_FETCH);
    },
    deleteEnvelope: async (pairIdHash, deletedSeq) => deleteRows(pairIdHash, (seq) => seq === deletedSeq),
    deleteAllEnvelopes: async (pairIdHash) => deleteRows(pairIdHash, () => true),
    async pruneEnvelopes({ minCreatedAt, maxStorageBytes }) {
      const previousRowCount = rows.length;
      const rowsBySize = rows
        .filter((row) => row.createdAtMs >= minCreatedAt.getTime())
        .sort(
          (left, right) =>
            measureRowBytes(left) - measureRowBytes(right) || right.createdAtMs - left.createdAtMs,
        );
      let cumulativeBytes = 0;
      rows = rowsBySize.filter((row) => {
        cumulativeBytes += measureRowBytes(row);
        return cumulativeBytes <= maxStorageBytes;
      });
      return previousRowCount - rows.length;
    },
    addInsertListener: addListener,
    async checkHealth() {},
    async closeConnections() {},
    listRows: () => [...rows],
    clearRows() {
      rows = [];
    },
  };
}
