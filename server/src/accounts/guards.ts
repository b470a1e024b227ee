import type { FastifyRequest } from 'fastify';
import { bearerToken } from '../http/bearer';
import { ApiError } from '../http/errors';
import type { Services } from '../services';
import { findOwner, type Owner } from './tokens';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set by `requireOwner` and the guards built on it. */
    owner: Owner;
  }
}

export const unauthorized = (): ApiError =>
  new ApiError(401, 'unauthorized', 'This needs a valid bearer token.');

// Guards go in a route's `onRequest`, so that rights are checked before the request is read.

/** Lets in a device or an account. */
export const requireOwner = (services: Services) => async (request: FastifyRequest) => {
  const token = bearerToken(request.headers);
  const owner = token && (await findOwner(services, token));
  if (!owner) throw unauthorized();
  request.owner = owner;
};
