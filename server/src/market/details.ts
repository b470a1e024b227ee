import type { ChartRange } from '@crypto-news/core/api/chart';
import { isoTime, MINUTE, SECOND } from '@crypto-news/core/time';
import type { Services } from '../services';
import { prepareJson } from './prepared';
import { RANGES } from './ranges';
import { reportFailure } from './report';
import { popularExchanges, toChart } from './series';
import { createSingleFlight } from './singleFlight';
import { unlessNotOffered, type CoinRef, type MarketSource } from './source';

const MOST_KEPT = 1000;
const EXCHANGES_FRESH_FOR = 5 * MINUTE;

export type Detail = Awaited<ReturnType<typeof prepareJson>> | 'not-offered' | 'unavailable';

/** A coin's charts and exchanges. One answer serves everyone, and stands in when the next fails. */
export function createDetails({ clock, log }: Services, source: MarketSource) {
  const kept = new Map<string, { detail: Detail; until: number }>();
  const once = createSingleFlight<Detail>();

  async function renew(key: string, freshFor: number, fetch: () => Promise<object>) {
    try {
      const body = await fetch().catch(unlessNotOffered);
      const detail: Detail = body ? await prepareJson(body) : 'not-offered';
      const lifetime = source.isSample ? source.intervals.poll * SECOND : freshFor;
      kept.delete(key);
      kept.set(key, { detail, until: clock.now() + lifetime });
      const [oldest] = kept.keys();
      if (oldest && kept.size > MOST_KEPT) kept.delete(oldest);
    } catch (error) {
      reportFailure(log, error);
    }
    return kept.get(key)?.detail ?? 'unavailable';
  }

  async function cached(key: string, freshFor: number, fetch: () => Promise<object>) {
    const entry = kept.get(key);
    if (entry && clock.now() < entry.until) return entry.detail;
    return once(key, () => renew(key, freshFor, fetch));
  }

  return {
    chart: (coin: CoinRef, range: ChartRange) =>
      cached(`${coin.providerId} ${range}`, RANGES[range].freshFor, async () =>
        toChart(await source.chart(coin, range), range, clock.now()),
      ),
    exchanges: (coin: CoinRef) =>
      cached(`${coin.providerId} exchanges`, EXCHANGES_FRESH_FOR, async () => ({
        exchanges: popularExchanges(await source.exchanges(coin)),
        asOf: isoTime(clock.now()),
      })),
  };
}
