import type { Socket } from 'node:net';
import type { FastifyInstance, FastifyReply } from 'fastify';

/** Returns a signal that aborts when the client of `reply` disconnects or the server starts closing. */
export type CreatePollSignal = (reply: FastifyReply) => AbortSignal;

/** Makes `server.close()` answer the waiting polls at once and finish every other request in flight. */
export function registerGracefulShutdown(server: FastifyInstance): CreatePollSignal {
  const pollControllers = new Set<AbortController>();
  // Node does not count a connection as idle before its first request, so close() would wait for it.
  const unusedSockets = new Set<Socket>();
  let isClosing = false;

  server.server.on('connection', (socket) => {
    if (isClosing) return void socket.destroy();
    unusedSockets.add(socket);
    socket.once('close', () => unusedSockets.delete(socket));
  });
  server.server.on('request', ({ socket }) => unusedSockets.delete(socket));

  server.addHook('preClose', async () => {
    isClosing = true;
    pollControllers.forEach((controller) => controller.abort());
    unusedSockets.forEach((socket) => socket.destroy());
  });

  server.addHook('onSend', (_request, reply, _payload, done) => {
    // A keep-alive connection would delay close() until its idle timeout.
    if (isClosing) reply.header('connection', 'close');
    done();
  });

  return (reply) => {
    if (isClosing) return AbortSignal.abort();
    const controller = new AbortController();
    pollControllers.add(controller);
    reply.raw.once('close', () => {
      pollControllers.delete(controller);
      if (!reply.sent) controller.abort();
    });
    return controller.signal;
  };
}
