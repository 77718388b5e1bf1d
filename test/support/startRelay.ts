import { allowPreviewOrigins } from '../../dev/relay/allowPreviewOrigins';
import { createInMemoryEnvelopeStore } from '../../dev/relay/inMemoryEnvelopeStore';
import { createRelayServer } from '../../relay/src/createRelayServer';

/**
 * Starts a relay on a loopback port, ephemeral by default. Other options are those of createRelayServer.
 * Passing the `port` and `envelopeStore` of a stopped relay is a restart.
 */
export async function startRelay({
  port = 0,
  envelopeStore = createInMemoryEnvelopeStore(),
  ...options
} = {}) {
  const server = await createRelayServer({ envelopeStore, ...options });
  allowPreviewOrigins(server);
  const url = await server.listen({ host: '127.0.0.1', port });
  return { url, port: server.server.address().port, envelopeStore, server, stopRelay: () => server.close() };
}
