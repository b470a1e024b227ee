import { HOUR, SECOND } from '@crypto-news/core/time';
import type { Billing } from '../billing/billing';
import type { Http } from '../http/http';
import type { Market, MarketSnapshot } from '../market/market';
import type { Push } from '../push/registerPush';
import type { Services } from '../services';
import { adoptAlerts } from './adopt';
import { checkAlerts } from './check';
import { applyFreeLimit } from './freeLimit';
import { lockForEdit } from './locks';
import { pruneMarkers } from './queries';
import { registerAlertRoutes } from './routes';
import { pruneSeries, watchedCoinIds } from './series';

/** Between updates: for a crossing whose minute has ended, and after a check that failed. */
const CHECK_PAUSE = 5 * SECOND;

export function registerAlerts(
  http: Http,
  base: Services,
  { market, billing, push }: { market: Market; billing: Billing; push: Push },
) {
  const services = { ...base, market };
  const { db, clock, jobs, sockets } = services;
  const announce = (ownerId: string) =>
    sockets.toOwner(ownerId, { type: 'changed', subject: 'alerts' });

  async function check(snapshot: MarketSnapshot) {
    const fired = await push.notify((tx) => checkAlerts(tx, snapshot, clock.now()));
    new Set(fired.flatMap(({ ownerId }) => ownerId ?? [])).forEach(announce);
  }

  registerAlertRoutes(http, services, announce);
  market.onUpdate(check);
  market.prioritize(() => watchedCoinIds(db));
  billing.onChange('alerts', async (tx, ownerId) => {
    await lockForEdit(tx, ownerId);
    await applyFreeLimit(services, tx, ownerId);
  });
  jobs.every('alerts', CHECK_PAUSE, () => check(market.snapshot()));
  jobs.every('alert-pruning', HOUR, async () => {
    await pruneSeries(db);
    await pruneMarkers(db, clock.now());
  });

  return {
    check,
    /** Adopt the device's purchases first, since they decide how many alerts stay on. */
    async adopt(deviceId: string, accountId: string) {
      await adoptAlerts(services, deviceId, accountId);
      announce(accountId);
    },
  };
}
