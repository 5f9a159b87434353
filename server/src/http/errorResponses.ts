import {
  ApiError,
  ERROR_STATUSES,
  isServerErrorCode,
  type ServerErrorCode,
} from '@label-designer/api/errors';
import type { FastifyError, FastifyInstance, FastifyReply } from 'fastify';

import { type Database, isDatabaseAvailable } from '../database/database';
import { describeError } from '../describeError';

export function sendError(reply: FastifyReply, code: ServerErrorCode, message: string): FastifyReply {
  return reply.code(ERROR_STATUSES[code]).type('application/json').send({ code, message });
}

export function sendDatabaseUnavailable(reply: FastifyReply): FastifyReply {
  return sendError(reply, 'unavailable', 'The database is unavailable');
}

/** Gives every failure the form `{code, message}`. */
export function setErrorHandlers(server: FastifyInstance, database: Database): void {
  server.setNotFoundHandler((_request, reply) => sendError(reply, 'not_found', 'No such route'));

  server.setErrorHandler<FastifyError | ApiError>(async (error, request, reply) => {
    if (error instanceof ApiError && isServerErrorCode(error.code)) {
      if (error.retryAfterSeconds) reply.header('Retry-After', error.retryAfterSeconds);
      return sendError(reply, error.code, error.message);
    }
    if (error.code === 'FST_ERR_CTP_INVALID_MEDIA_TYPE') {
      return sendError(reply, 'invalid_request', 'Content-Type must be application/json');
    }
    if ('statusCode' in error && error.statusCode && error.statusCode < 500) {
      return sendError(reply, error.statusCode === 413 ? 'body_too_large' : 'invalid_request', error.message);
    }
    if (request.raw.readableAborted)
      return sendError(reply, 'invalid_request', 'The request body is incomplete');

    request.log.error({ error: describeError(error) }, 'The request failed');
    // The driver reports an outage through many kinds of error, so the database itself is asked.
    if (!(await isDatabaseAvailable(database))) return sendDatabaseUnavailable(reply);
    return sendError(reply, 'internal_error', 'The server failed to handle the request');
  });
}
