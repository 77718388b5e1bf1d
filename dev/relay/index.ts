import { openPostgresEnvelopeStore } from '../../relay/src/postgres/postgresEnvelopeStore';
import { runRelay } from '../../relay/src/runRelay';
import { allowPreviewOrigins } from './allowPreviewOrigins';
import { createInMemoryEnvelopeStore } from './inMemoryEnvelopeStore';

runRelay({
  openEnvelopeStore: async (settings) =>
    settings.DATABASE_URL ? openPostgresEnvelopeStore(settings) : createInMemoryEnvelopeStore(),
  configureServer: allowPreviewOrigins,
});
