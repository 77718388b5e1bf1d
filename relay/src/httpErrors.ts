import { STATUS_CODES } from 'node:http';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { StoreUnavailableError } from './envelopeStore';

const STORE_RETRY_AFTER_SECONDS = 2;

/** A refusal whose message is returned to the client. */
export class RequestError extends Error {
  readonly statusCode: number;

  constructor(statusCode: number, message: string) {
    super(message);
    this.statusCode = statusCode;
  }
}

function sendError(reply: FastifyReply, statusCode: number, message: string): FastifyReply {
  return reply.code(statusCode).send({ statusCode, error: STATUS_CODES[statusCode], message });
}

/** Logs an error's name, code and stack frames but not its message, which can quote request data. */
export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  if (error.statusCode && error.statusCode < 500) return sendError(reply, error.statusCode, error.message);
  const { name, code, stack } = error;
  if (error instanceof StoreUnavailableError) {
    request.log.warn({ code }, 'database unavailable');
    reply.header('retry-after', STORE_RETRY_AFTER_SECONDS);
    return sendError(reply, 503, 'The database is unavailable');
  }
  request.log.error(
    { errorName: name, code, stackFrames: stack?.match(/(?<=^ +at ).*/gm) },
    'request failed',
  );
  return sendError(reply, 500, 'Unexpected error');
}
