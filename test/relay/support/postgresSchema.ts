import { randomBytes } from 'node:crypto';
import { Client } from 'pg';

export async function queryDatabase(databaseUrl, sql) {
  const client = new Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    return (await client.query(sql)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty schema at DATABASE_URL. Connections to the returned `databaseUrl` see only that schema. */
export async function createTemporarySchema() {
  const serverUrl = process.env.DATABASE_URL;
  if (!serverUrl) {
    throw new Error(
      'DATABASE_URL is not set: expected the URL of a PostgreSQL database for temporary schemas',
    );
  }
  const schemaName = `relay_test_${randomBytes(8).toString('hex')}`;
  await queryDatabase(serverUrl, `CREATE SCHEMA ${schemaName}`);
  const databaseUrl = new URL(serverUrl);
  databaseUrl.searchParams.set('options', `--search_path=${schemaName}`);
  return {
    databaseUrl: databaseUrl.href,
    dropSchema: () => queryDatabase(serverUrl, `DROP SCHEMA ${schemaName} CASCADE`),
  };
}
