import { setTimeout as delay } from 'node:timers/promises';
import { Client, type ClientConfig } from 'pg';
import type { ListenerRegistry } from '../listenerRegistry';
import { INSERT_CHANNEL } from './statements';

const RECONNECT_DELAY_MS = 500;
const HEARTBEAT_INTERVAL_MS = 15_000;

type ListenConnection = { isConnected(): boolean; closeConnection(): Promise<void> };

/**
 * Holds this instance's LISTEN connection and forwards each notification to `registry`. Rejects if the first
 * connection fails; afterwards it reconnects until closed.
 */
export async function listenForInserts(
  clientConfig: ClientConfig,
  registry: ListenerRegistry,
): Promise<ListenConnection> {
  let activeClient: Client | null = null;
  let isClosed = false;

  async function connectClient(): Promise<void> {
    const client = new Client(clientConfig);
    const endClient = (): void => void client.end();
    client.on('error', endClient);
    client.on('notification', ({ payload = '' }) => registry.notifyListeners(payload));
    try {
      await client.connect();
      await client.query(`LISTEN ${INSERT_CHANNEL}`);
    } catch (error) {
      endClient();
      throw error;
    }
    if (isClosed) return endClient();

    // After a failover the peer can vanish without closing the socket; only a query detects that.
    const heartbeatTimer = setInterval(
      () => void client.query('SELECT 1').catch(endClient),
      HEARTBEAT_INTERVAL_MS,
    );
    client.once('end', () => {
      clearInterval(heartbeatTimer);
      activeClient = null;
      void reconnectClient();
    });
    activeClient = client;
    // Notifications sent while disconnected are lost, so every waiting poll queries again.
    registry.notifyAllListeners();
  }

  async function reconnectClient(): Promise<void> {
    while (!isClosed && !activeClient) {
      await delay(RECONNECT_DELAY_MS);
      await connectClient().catch(() => {}); // The health route reports the outage.
    }
  }

  await connectClient();
  return {
    isConnected: () => activeClient !== null,
    async closeConnection() {
      isClosed = true;
      await activeClient?.end();
    },
  };
}
