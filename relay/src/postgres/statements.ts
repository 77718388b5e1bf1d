import { MAX_ENVELOPES_PER_FETCH } from '../../../src/utils/sync/wireSchema';
import { ENVELOPE_OVERHEAD_BYTES } from '../envelopeStore';

export const INSERT_CHANNEL = 'envelope_inserted';

/** Each operation is one statement, so it is atomic and takes one round trip. */
export const STATEMENTS = {
  // $1 pair_id_hash, $2 seq, $3 nonce, $4 ciphertext, $5 whether to delete lower seqs.
  // The no-op update returns a row for an identical retry. A conflict returns none.
  insertEnvelope: `
    WITH stored AS (
      INSERT INTO envelopes (pair_id_hash, seq, nonce, ciphertext) VALUES ($1, $2, $3, $4)
      ON CONFLICT (pair_id_hash, seq) DO UPDATE SET created_at = envelopes.created_at
        WHERE envelopes.nonce = excluded.nonce AND envelopes.ciphertext = excluded.ciphertext
      RETURNING seq
    ), replaced AS (
      DELETE FROM envelopes WHERE $5 AND pair_id_hash = $1 AND seq < (SELECT seq FROM stored)
    )
    SELECT pg_notify('${INSERT_CHANNEL}', encode($1, 'hex')) FROM stored`,

  // $1 pair_id_hash, $2 the last acknowledged seq.
  fetchEnvelopes: `
    WITH acknowledged AS (DELETE FROM envelopes WHERE pair_id_hash = $1 AND seq <= $2)
    SELECT seq, nonce, ciphertext FROM envelopes WHERE pair_id_hash = $1 AND seq > $2
    ORDER BY seq LIMIT ${MAX_ENVELOPES_PER_FETCH}`,

  deleteEnvelope: 'DELETE FROM envelopes WHERE pair_id_hash = $1 AND seq = $2',

  deleteAllEnvelopes: 'DELETE FROM envelopes WHERE pair_id_hash = $1',

  // $1 the earliest created_at to keep.
  deleteExpiredEnvelopes: 'DELETE FROM envelopes WHERE created_at < $1',

  // $1 the storage limit in bytes. The inner WHERE skips the sort while the total is within the limit.
  evictLargestEnvelopes: `
    WITH sizes AS NOT MATERIALIZED (
      SELECT pair_id_hash, seq, created_at, octet_length(ciphertext) + ${ENVELOPE_OVERHEAD_BYTES} AS byte_count
      FROM envelopes
    ), ranked AS (
      SELECT pair_id_hash, seq,
        sum(byte_count) OVER (ORDER BY byte_count, created_at DESC ROWS UNBOUNDED PRECEDING) AS cumulative_bytes
      FROM sizes WHERE (SELECT sum(byte_count) FROM sizes) > $1
    )
    DELETE FROM envelopes
    WHERE (pair_id_hash, seq) IN (SELECT pair_id_hash, seq FROM ranked WHERE cumulative_bytes > $1)`,

  checkHealth: 'SELECT FROM envelopes LIMIT 0',
};
