import { openPostgresEnvelopeStore } from '../../relay/src/postgres/postgresEnvelopeStore';
import { createTemporarySchema } from './support/postgresSchema';
import { describeRelayContract } from './support/relayContract';

let schema;

describeRelayContract(async () => {
  schema = await createTemporarySchema();
  return openPostgresEnvelopeStore({ DATABASE_URL: schema.databaseUrl });
});

afterEach(() => schema?.dropSchema());
