import { once } from 'node:events';
import { connect } from 'node:net';
import { createInMemoryEnvelopeStore } from '../../dev/relay/inMemoryEnvelopeStore';
import { createRelayServer } from '../../relay/src/createRelayServer';
import { waitUntil } from './support/waitUntil';

test('closes a connection that has sent no request', async () => {
  const server = await createRelayServer({ envelopeStore: createInMemoryEnvelopeStore() });
  await server.listen({ host: '127.0.0.1', port: 0 });
  const socket = connect(server.server.address().port, '127.0.0.1');
  await once(server.server, 'connection');

  void server.close();

  await expect(waitUntil(() => socket.closed)).resolves.toBeUndefined();
});
