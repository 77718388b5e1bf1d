import type { FastifyInstance } from 'fastify';
import { createRelayServer } from './createRelayServer';
import type { EnvelopeStore } from './envelopeStore';
import { readBundleFile } from './readBundleFile';
import { schedulePruning } from './schedulePruning';
import { parseSettings, type Settings } from './settings';

type EntryPoint = {
  openEnvelopeStore: (settings: Settings) => Promise<EnvelopeStore>;
  configureServer?: (server: FastifyInstance) => void;
};

function waitForTerminationSignal(): Promise<NodeJS.Signals> {
  // The listeners stay, because npm forwards a signal that the process group has already received.
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

async function serveUntilTerminated({ openEnvelopeStore, configureServer }: EntryPoint): Promise<void> {
  const settings = parseSettings(process.env);
  const contentBundle = readBundleFile(settings.CONTENT_BUNDLE_FILE);
  const envelopeStore = await openEnvelopeStore(settings);
  const server = await createRelayServer({
    envelopeStore,
    contentBundle,
    rateLimits: {
      requestsPerMinute: settings.MAX_REQUESTS_PER_MINUTE,
      postedBytesPerMinute: settings.MAX_POSTED_BYTES_PER_MINUTE,
    },
    trustedProxies: settings.TRUSTED_PROXIES,
    logger: { level: settings.LOG_LEVEL },
  });
  configureServer?.(server);
  const terminationSignal = waitForTerminationSignal();
  await server.listen({ host: settings.HOST, port: settings.PORT });
  const cancelPruning = schedulePruning(envelopeStore, settings.MAX_STORAGE_BYTES, server.log);

  server.log.info({ signal: await terminationSignal }, 'shutting down');
  cancelPruning();
  await server.close();
  await envelopeStore.closeConnections();
}

/** Runs the relay process with the settings in its environment, until SIGINT or SIGTERM. */
export function runRelay(entryPoint: EntryPoint): void {
  serveUntilTerminated(entryPoint).catch((error: Error) => {
    console.error(`relay: ${error.message}`);
    process.exit(1);
  });
}
