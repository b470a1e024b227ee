import type { Entitlement } from '@crypto-news/core/api/entitlement';
import { and, desc, eq, gt, ne, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { requireOwner } from '../accounts/guards';
import type { Database } from '../db/database';
import { ApiError } from '../http/errors';
import type { Services } from '../services';
import { isStandInOn } from '../settings';
import { purchases } from './tables';

/** True for a purchase that gives PRO now. */
export const isStanding = ({ clock, settings }: Services) =>
  sql`(${and(
    gt(purchases.standsUntil, new Date(clock.now())),
    isStandInOn(settings, 'billing') ? undefined : ne(purchases.store, 'local'),
  )})`;

export async function findEntitlement(
  services: Services,
  ownerId: string,
  db: Database = services.db,
): Promise<Entitlement> {
  const [purchase] = await db
    .select()
    .from(purchases)
    .where(and(eq(purchases.ownerId, ownerId), isStanding(services)))
    .orderBy(desc(purchases.expiresAt))
    .limit(1);
  if (!purchase) return { plan: 'free', expiresAt: null };
  return { plan: purchase.isTrial ? 'trial' : 'pro', expiresAt: purchase.expiresAt.toISOString() };
}

/** A trial counts as PRO. Inside a transaction, pass it as `db`. */
export const hasPro = async (services: Services, ownerId: string, db?: Database) =>
  (await findEntitlement(services, ownerId, db)).plan !== 'free';

export const requirePro = (services: Services) => async (request: FastifyRequest) => {
  await requireOwner(services)(request);
  if (!(await hasPro(services, request.owner.id))) {
    throw new ApiError(402, 'pro-required', 'This needs PRO.');
  }
};
