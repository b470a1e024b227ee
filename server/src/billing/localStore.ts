import { randomUUID } from 'node:crypto';
import {
  localOfferSchema,
  localPurchaseSchema,
  TRIAL_DAYS,
  type PlanId,
} from '@crypto-news/core/api/billing';
import { entitlementSchema } from '@crypto-news/core/api/entitlement';
import { DAY, MINUTE } from '@crypto-news/core/time';
import { eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { requireOwner } from '../accounts/guards';
import { limitPerOwner } from '../accounts/limitPerOwner';
import type { Database } from '../db/database';
import { ApiError } from '../http/errors';
import type { Http } from '../http/http';
import { allowsStandIn } from '../http/standIns';
import type { Services } from '../services';
import type { Billing } from './billing';
import { findEntitlement, hasPro } from './entitlement';
import { purchases } from './tables';

const PLAN_DAYS: Record<PlanId, number> = { monthly: 30, yearly: 365 };

const hasTrial = async (db: Database, ownerId: string) =>
  (await db.$count(purchases, eq(purchases.ownerId, ownerId))) === 0;

/** The stand-in for an app store. It charges nothing and renews nothing. */
export function registerLocalStore(http: Http, services: Services, billing: Billing): void {
  const { settings, clock, db } = services;

  async function requireStandIn(request: FastifyRequest) {
    if (!allowsStandIn(settings, 'billing', request)) {
      throw new ApiError(403, 'stand-in-off', 'This server does not take test purchases.');
    }
  }
  const guards = { onRequest: [requireOwner(services), requireStandIn] };
  const response = { 200: entitlementSchema };

  http.get(
    '/billing/local/offer',
    { ...guards, schema: { response: { 200: localOfferSchema } } },
    async ({ owner }) => ({ hasTrial: await hasTrial(db, owner.id) }),
  );

  http.post(
    '/billing/local/purchase',
    {
      ...guards,
      config: limitPerOwner(60, MINUTE),
      schema: { body: localPurchaseSchema, response },
    },
    async ({ owner: { id: ownerId }, body: { plan } }) => {
      await billing.change(ownerId, async (tx) => {
        // So a repeated request buys nothing more.
        if (await hasPro(services, ownerId, tx)) return;
        const isTrial = await hasTrial(tx, ownerId);
        const expiresAt = new Date(clock.now() + (isTrial ? TRIAL_DAYS : PLAN_DAYS[plan]) * DAY);
        const term = { plan, isTrial, expiresAt, standsUntil: expiresAt };
        await tx.insert(purchases).values({ store: 'local', id: randomUUID(), ownerId, ...term });
      });
      return findEntitlement(services, ownerId);
    },
  );

  http.post('/billing/local/restore', { ...guards, schema: { response } }, ({ owner }) =>
    findEntitlement(services, owner.id),
  );
}
