import type { FastifyInstance, FastifyReply } from 'fastify';

/** Returns a signal that aborts when the client of `reply` disconnects or the server starts closing. */
export type CreatePollSignal = (reply: FastifyReply) => AbortSignal;

/** Makes `server.close()` answer the waiting polls at once and finish every other request in flight. */
export function registerGracefulShutdown(server: FastifyInstance): CreatePollSignal {
  const pollControllers = new Set<AbortController>();
  let isClosing = false;

  server.addHook('preClose', async () => {
    isClosing = true;
    pollControllers.forEach((controller) => controller.abort());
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
