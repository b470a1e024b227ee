import type { ErrorBody } from '@crypto-news/core/api/common';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';

type Details = Pick<ErrorBody['error'], 'field' | 'retryAfterSeconds'>;

/** Throw it from a route or a hook to answer with the API's error shape. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly details: Details = {},
  ) {
    super(message);
  }
}

export const invalidField = (field: string, cause: string): ApiError =>
  new ApiError(400, 'invalid-request', `${field}: ${cause}`, { field });

export const notFound = (what: string): ApiError =>
  new ApiError(404, 'not-found', `No such ${what}.`);

export function tooSoon(waitMs: number): ApiError {
  const retryAfterSeconds = Math.max(1, Math.ceil(waitMs / 1000));
  const message = `Too many requests. Try again in ${retryAfterSeconds} s.`;
  return new ApiError(429, 'too-many-requests', message, { retryAfterSeconds });
}

export function toApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500, validationContext = 'body' } = error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const [fault] = error.validation;
    const field = fault?.instancePath.slice(1).replaceAll('/', '.');
    return invalidField(field || validationContext, fault?.message ?? 'is not valid');
  }
  if (statusCode === 413) {
    const limit = request.routeOptions.bodyLimit;
    return new ApiError(413, 'too-large', `The body is over the limit of ${limit} bytes.`);
  }
  if (statusCode < 500) return new ApiError(statusCode, 'invalid-request', error.message);
  request.log.error({ err: error }, `${request.method} ${request.routeOptions.url} failed`);
  return new ApiError(500, 'server-error', 'The server failed. It is safe to try again.');
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { statusCode, code, message, details } = toApiError(error, request);
  if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  const body: ErrorBody = { error: { code, message, ...details } };
  reply.code(statusCode).type('application/json').send(body);
}
