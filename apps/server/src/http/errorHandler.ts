import type { ErrorBody } from '@poker-journal/api/apiError';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { HttpError } from './httpError.ts';

function convertToHttpError(error: FastifyError, request: FastifyRequest): HttpError {
  const { statusCode = 500 } = error;
  if (statusCode === 413) {
    const message = `The body must be <= ${request.routeOptions.bodyLimit} bytes`;
    return new HttpError(413, 'body_too_large', message);
  }
  if (statusCode < 500 && error.name === 'FastifyError') {
    return new HttpError(statusCode, 'invalid_request', error.message);
  }
  // Only the stack is logged: other properties of an error can hold request data.
  request.log.error({ stack: error.stack }, 'Request failed');
  return new HttpError(500, 'internal_error', `Request ${request.id} failed`);
}

/** Sends any error as an ErrorBody. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message, retryAfterSeconds } =
    error instanceof HttpError ? error : convertToHttpError(error, request);
  if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds);
  reply.status(statusCode).send({ error: { code, message } } satisfies ErrorBody);
}
