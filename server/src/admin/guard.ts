import { timingSafeEqual } from 'node:crypto';
import { MINUTE } from '@crypto-news/core/time';
import type { FastifyRequest } from 'fastify';
import { unauthorized } from '../accounts/guards';
import { findOwner, hashToken } from '../accounts/tokens';
import { bearerToken } from '../http/bearer';
import { ApiError, tooSoon } from '../http/errors';
import type { Http } from '../http/http';
import type { Services } from '../services';
import { createSessions } from './session';
import { readAdminToken } from './token';

const WRONG_TOKENS = { max: 10, timeWindow: 5 * MINUTE };

const digest = (token: string) => Buffer.from(hashToken(token));

export function createGuard(http: Http, services: Services) {
  const adminToken = readAdminToken(services.settings);
  const expected = digest(adminToken);
  const sessions = createSessions(services, adminToken);
  const wrongTokens = http.createRateLimit(WRONG_TOKENS);

  /** Past the limit the right token is refused too, or guessing could go on. */
  async function isAdminToken(request: FastifyRequest, token: string) {
    const before = await wrongTokens(request, { increment: false });
    if (!before.isAllowed && before.remaining === 0) throw tooSoon(before.ttl);
    if (timingSafeEqual(digest(token), expected)) return true;
    await wrongTokens(request);
    return false;
  }

  async function requireStaff(request: FastifyRequest) {
    const token = bearerToken(request.headers);
    if (!token) {
      if (await sessions.isIn(request)) return;
      throw unauthorized();
    }
    // A reader's own token is no guess, so it must not count toward locking staff out.
    if (await findOwner(services, token))
      throw new ApiError(403, 'staff-only', 'This is for staff.');
    if (!(await isAdminToken(request, token))) throw unauthorized();
  }

  /** A strict cookie is still sent from a sibling subdomain or another port. */
  async function refuseCrossSite({ method, headers, host }: FastifyRequest) {
    if (method === 'GET' || method === 'HEAD') return;
    const { origin, 'sec-fetch-site': site } = headers;
    const ownOrigins = [`http://${host}`, `https://${host}`, services.settings.PUBLIC_URL];
    if (site ? site === 'same-origin' : !origin || ownOrigins.includes(origin)) return;
    throw new ApiError(403, 'cross-site', 'This form was sent from another site.');
  }

  return { sessions, isAdminToken, requireStaff, refuseCrossSite };
}
