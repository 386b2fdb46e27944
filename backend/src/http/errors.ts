import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { isDatabaseUnavailable, withoutQuery } from '../db/errors';
import { notFound, Refusal } from '../refusals';

export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = toRefusal(error, request);
  if (refusal.status >= 500) request.log.error({ err: withoutQuery(error) }, 'request failed');
  send(reply, refusal);
}

export function answerNotFound(_request: FastifyRequest, reply: FastifyReply): void {
  send(reply, notFound('There is no such route. The API is described at /docs.'));
}

function send(reply: FastifyReply, { status, code, message, problems }: Refusal) {
  reply.status(status).send({ code, reason: message, problems });
}

function toRefusal(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) {
    const megabytes = request.routeOptions.bodyLimit / 1024 / 1024;
    return new Refusal(413, 'too_large', `The request is larger than ${megabytes} MB.`);
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new Refusal(error.statusCode, 'bad_request', error.message);
  }
  if (isDatabaseUnavailable(error)) {
    return new Refusal(503, 'unavailable', 'The server cannot reach its database. Try again soon.');
  }
  return new Refusal(500, 'server_error', 'Something went wrong on the server. Try again soon.');
}
