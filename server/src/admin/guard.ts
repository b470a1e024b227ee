import { timingSafeEqual } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import { requireOwner } from '../accounts/guards';
import { hashToken } from '../accounts/tokens';
import { bearerToken } from '../http/bearer';
import { ApiError } from '../http/errors';
import type { Services } from '../services';
import { readAdminToken } from './token';

export function requireStaff(services: Services) {
  const digest = (token: string) => Buffer.from(hashToken(token));
  const expected = digest(readAdminToken(services.settings));
  return async (request: FastifyRequest) => {
    if (timingSafeEqual(digest(bearerToken(request.headers) ?? ''), expected)) return;
    await requireOwner(services)(request);
    throw new ApiError(403, 'staff-only', 'This is for staff.');
  };
}
