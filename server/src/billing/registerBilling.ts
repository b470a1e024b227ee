import { entitlementSchema } from '@crypto-news/core/api/entitlement';
import { SECOND } from '@crypto-news/core/time';
import { requireOwner } from '../accounts/guards';
import type { Http } from '../http/http';
import type { Services } from '../services';
import { createBilling, type Billing } from './billing';
import { findEntitlement } from './entitlement';
import { registerLocalStore } from './localStore';

export function registerBilling(http: Http, services: Services): Billing {
  const billing = createBilling(services);
  http.get(
    '/entitlement',
    { onRequest: requireOwner(services), schema: { response: { 200: entitlementSchema } } },
    ({ owner }) => findEntitlement(services, owner.id),
  );
  registerLocalStore(http, services, billing);
  services.jobs.every('lapses', 15 * SECOND, billing.settleLapses);
  return billing;
}
