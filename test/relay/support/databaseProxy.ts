import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** A loopback TCP proxy for `databaseUrl`. Stopping and restarting it looks like a PostgreSQL restart. */
export async function startDatabaseProxy(databaseUrl) {
  const { hostname, port: databasePort } = new URL(databaseUrl);
  const sockets = [];
  const server = createServer((clientSocket) => {
    const databaseSocket = connect(Number(databasePort || 5432), hostname);
    sockets.push(clientSocket, databaseSocket);
    pipeline(clientSocket, databaseSocket, clientSocket, () => {});
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();

  return {
    databaseUrl: Object.assign(new URL(databaseUrl), { hostname: '127.0.0.1', port }).href,
    async stopProxy() {
      sockets.splice(0).forEach((socket) => socket.destroy());
      await new Promise((resolve) => server.close(resolve));
    },
    restartProxy: () => once(server.listen(port, '127.0.0.1'), 'listening'),
  };
}
