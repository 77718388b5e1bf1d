import { Pool, type ClientConfig, type QueryResult, type QueryResultRow } from 'pg';
import { StoreUnavailableError, type EnvelopeStore } from '../envelopeStore';
import { createListenerRegistry } from '../listenerRegistry';
import type { Settings } from '../settings';
import { applyMigrations } from './applyMigrations';
import { listenForInserts } from './listenForInserts';
import { STATEMENTS } from './statements';

/** Also bounds the wait for a free pooled connection. */
const CONNECTION_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 10_000;

type DatabaseSettings = Pick<Settings, 'DATABASE_URL' | 'LISTEN_DATABASE_URL' | 'DATABASE_POOL_SIZE'>;
type EnvelopeRow = { seq: number; nonce: Buffer; ciphertext: Buffer };

function createClientConfig(connectionString: string): ClientConfig {
  return {
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    fallback_application_name: 'hallo-k-town-relay',
  };
}

function throwStartupError(operation: string, error: NodeJS.ErrnoException): never {
  // A refused connection to a host with several addresses has a code but no message.
  throw new Error(`Cannot ${operation}: ${error.message || error.code}`);
}

function decodeHash(pairIdHash: string): Buffer {
  return Buffer.from(pairIdHash, 'hex');
}

/** Migrates the database and connects. Rejects with a message for the operator if it cannot. */
export async function openPostgresEnvelopeStore(settings: DatabaseSettings): Promise<EnvelopeStore> {
  if (!settings.DATABASE_URL) {
    throw new Error(
      'DATABASE_URL is not set: expected a URL such as postgres://user:password@host:5432/database',
    );
  }
  const clientConfig = createClientConfig(settings.DATABASE_URL);
  await applyMigrations({ ...clientConfig, query_timeout: undefined }).catch((error: Error) =>
    throwStartupError('migrate the database at DATABASE_URL', error),
  );
  const registry = createListenerRegistry();
  const listenConnection = await listenForInserts(
    createClientConfig(settings.LISTEN_DATABASE_URL ?? settings.DATABASE_URL),
    registry,
  ).catch((error: Error) =>
    throwStartupError('listen at LISTEN_DATABASE_URL (default: DATABASE_URL)', error),
  );
  const pool = new Pool({ ...clientConfig, max: settings.DATABASE_POOL_SIZE });
  pool.on('error', () => {}); // The pool replaces a failed idle connection; unhandled, the event is fatal.

  async function runStatement<Row extends QueryResultRow>(
    name: keyof typeof STATEMENTS,
    values: unknown[] = [],
  ): Promise<QueryResult<Row>> {
    try {
      return await pool.query<Row>({ name, text: STATEMENTS[name], values });
    } catch (error) {
      // PostgreSQL's message and detail can quote a row, so only the code is kept.
      throw new StoreUnavailableError((error as NodeJS.ErrnoException).code ?? 'NO_RESPONSE');
    }
  }

  return {
    async insertEnvelope(pairIdHash, { seq, nonce, ciphertext }, shouldReplace) {
      const { rowCount } = await runStatement('insertEnvelope', [
        decodeHash(pairIdHash),
        seq,
        Buffer.from(nonce, 'base64'),
        Buffer.from(ciphertext, 'base64'),
        shouldReplace,
      ]);
      return rowCount === 1 ? 'stored' : 'conflict';
    },
    async fetchEnvelopes(pairIdHash, afterSeq) {
      const { rows } = await runStatement<EnvelopeRow>('fetchEnvelopes', [decodeHash(pairIdHash), afterSeq]);
      return rows.map(({ seq, nonce, ciphertext }) => ({
        seq,
        nonce: nonce.toString('base64'),
        ciphertext: ciphertext.toString('base64'),
      }));
    },
    async deleteEnvelope(pairIdHash, seq) {
      await runStatement('deleteEnvelope', [decodeHash(pairIdHash), seq]);
    },
    async deleteAllEnvelopes(pairIdHash) {
      await runStatement('deleteAllEnvelopes', [decodeHash(pairIdHash)]);
    },
    async pruneEnvelopes({ minCreatedAt, maxStorageBytes }) {
      const expired = await runStatement('deleteExpiredEnvelopes', [minCreatedAt]);
      const evicted = await runStatement('evictLargestEnvelopes', [maxStorageBytes]);
      return (expired.rowCount ?? 0) + (evicted.rowCount ?? 0);
    },
    addInsertListener: registry.addListener,
    async checkHealth() {
      await runStatement('checkHealth');
      if (!listenConnection.isConnected()) throw new StoreUnavailableError('LISTEN_DISCONNECTED');
    },
    async closeConnections() {
      await Promise.all([listenConnection.closeConnection(), pool.end()]);
    },
  };
}
