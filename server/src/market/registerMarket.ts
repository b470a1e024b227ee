import { setMaxListeners } from 'node:events';
import { HOUR, SECOND } from '@crypto-news/core/time';
import type { Http } from '../http/http';
import type { Services } from '../services';
import { chooseSource } from './chooseSource';
import { dropOldHourlyCloses } from './historyQueries';
import { openLiveMarket } from './live';
import type { Market } from './market';
import { createPoller } from './poll';
import { reportFailure } from './report';
import { registerMarketRoutes } from './routes';
import { createSpending } from './shares';

/** How long after its start an empty server holds requests for its first prices. */
const FIRST_WAIT = 5 * SECOND;

export async function registerMarket(http: Http, services: Services): Promise<Market> {
  const { settings, clock, log, db, jobs } = services;
  const closing = new AbortController();
  setMaxListeners(0, closing.signal);
  http.addHook('preClose', async () => closing.abort());

  const source = chooseSource(settings, {
    clock,
    stop: closing.signal,
    spend: createSpending(services),
    warn: (message) => log.warn(`Market provider: ${message}`),
    report: (error) => reportFailure(log, error),
  });
  const live = await openLiveMarket(services, source);
  const { market, poll } = createPoller(services, source, live);
  http.addHook('onReady', async () => void setTimeout(live.endFirstWait, FIRST_WAIT).unref());

  registerMarketRoutes(http, services, source, live);
  jobs.every('market', source.intervals.poll * SECOND, () => poll().finally(live.endFirstWait));
  jobs.every('market-pruning', HOUR, () => dropOldHourlyCloses(db, clock.now()));
  return market;
}
