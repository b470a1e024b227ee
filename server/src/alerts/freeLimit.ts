import { fitToPlan } from '@crypto-news/core/alerts/freeLimit';
import { and, eq, inArray } from 'drizzle-orm';
import { hasPro } from '../billing/entitlement';
import type { Database } from '../db/database';
import type { Market } from '../market/market';
import type { Services } from '../services';
import { isAlert, listAlerts } from './queries';
import { startWatching } from './series';
import { alerts } from './tables';

export type AlertServices = Services & { market: Market };

/** Pauses what the owner's plan has no room for, and resumes what it has. Needs the edit lock. */
export async function applyFreeLimit(services: AlertServices, tx: Database, ownerId: string) {
  const isPro = await hasPro(services, ownerId, tx);
  const { pause, resume } = fitToPlan(await listAlerts(tx, ownerId), isPro);
  const pausedIds = pause.map(({ id }) => id);
  await tx
    .update(alerts)
    .set({ state: 'paused', isPausedByLimit: true })
    .where(and(eq(alerts.ownerId, ownerId), inArray(alerts.id, pausedIds)));
  for (const alert of resume) {
    const watching = await startWatching(tx, alert, services.market.snapshot());
    await tx.update(alerts).set(watching).where(isAlert(ownerId, alert.id));
  }
}
