import { Client, type ClientConfig } from 'pg';

/** Append only: a migration's version is its position, starting at 1, and a released one never changes. */
const MIGRATIONS = [
  `CREATE TABLE envelopes (
     pair_id_hash bytea NOT NULL CHECK (octet_length(pair_id_hash) = 32),
     seq integer NOT NULL CHECK (seq > 0),
     nonce bytea NOT NULL,
     ciphertext bytea NOT NULL,
     created_at timestamptz NOT NULL DEFAULT now(),
     PRIMARY KEY (pair_id_hash, seq)
   );
   -- Ciphertext is incompressible, so skip the compression attempt.
   ALTER TABLE envelopes ALTER ciphertext SET STORAGE EXTERNAL`,
];

/** Applies the pending migrations in one transaction. An advisory lock serializes concurrent instances. */
export async function applyMigrations(clientConfig: ClientConfig): Promise<void> {
  const client = new Client(clientConfig);
  client.on('error', () => {}); // A lost connection also rejects the pending query.
  await client.connect();
  try {
    // At a stricter isolation level, the snapshot would predate the lock and miss another instance's work.
    await client.query('BEGIN ISOLATION LEVEL READ COMMITTED');
    await client.query("SELECT pg_advisory_xact_lock(hashtext('relay_migrations'))");
    await client.query('CREATE TABLE IF NOT EXISTS relay_migrations (version integer PRIMARY KEY)');
    for (const [index, sql] of MIGRATIONS.entries()) {
      const { rowCount } = await client.query(
        'INSERT INTO relay_migrations (version) VALUES ($1) ON CONFLICT DO NOTHING',
        [index + 1],
      );
      if (rowCount === 1) await client.query(sql);
    }
    await client.query('COMMIT');
  } finally {
    await client.end(); // Rolls back an uncommitted transaction.
  }
}
