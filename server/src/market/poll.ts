import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import type { MarketGlobal, Rates } from '@crypto-news/core/api/market';
import { DAY, HOUR, isoTime, SECOND } from '@crypto-news/core/time';
import type { Services } from '../services';
import { saveCloses, saveRates, type CloseRow, type RateRow } from './historyQueries';
import type { LiveMarket } from './live';
import type { Market, MarketSnapshot, UpdateListener } from './market';
import { mergeCoins } from './merge';
import { ceilTo } from './ranges';
import { reportFailure } from './report';
import { closesOf } from './series';
import { createSideCall } from './sideCall';
import { saveUpdate, type Update } from './snapshots';
import { NotOfferedError, type MarketSource } from './source';

/** How long new prices wait for the totals and rates that were asked for with them. */
const SIDE_CALL_PATIENCE = SECOND;

/** The last prices before an hour ended, which are a history where the provider has none. */
function closesSince(before: MarketSnapshot, now: number): CloseRow[] {
  const hourEnd = ceilTo(HOUR, Date.parse(before.asOf ?? ''));
  if (!(hourEnd <= now)) return [];
  return [...before.coins.values()].flatMap(({ id, price, asOf }) => {
    const time = Date.parse(asOf);
    const isDaily = ceilTo(DAY, time) <= now;
    if (price === null || time <= hourEnd - (isDaily ? DAY : HOUR)) return [];
    return closesOf([[time, price]], HOUR, now).map((close): CloseRow => [id, ...close, isDaily]);
  });
}

export function createPoller({ db, clock, log }: Services, source: MarketSource, live: LiveMarket) {
  const listeners: UpdateListener[] = [];
  const priorities: (() => Promise<string[]>)[] = [];
  const totals = createSideCall<MarketGlobal>(log);
  const rates = createSideCall<Rates>(log);
  let ratesDueAt = 0;

  async function fetchRates() {
    const { poll, rates: seconds } = source.intervals;
    const nextDueAt = seconds > poll ? clock.now() + seconds * SECOND : 0;
    try {
      const answer = await source.rates();
      ratesDueAt = nextDueAt;
      return answer;
    } catch (error) {
      if (error instanceof NotOfferedError) ratesDueAt = nextDueAt;
      throw error;
    }
  }

  async function fetchUpdate(): Promise<Update | undefined> {
    const known = live.snapshot().coins;
    const wantedIds = new Set((await Promise.all(priorities.map((ask) => ask()))).flat());
    const round = source.poll(
      [...wantedIds].flatMap((id) => known.get(id) ?? []),
      known.size === 0,
    );
    const sideCalls = Promise.all([
      totals.start(round.global),
      rates.start(clock.now() >= ratesDueAt ? fetchRates : undefined),
    ]);
    const listing = await round.coins().catch((error) => reportFailure(log, error));
    if (!listing) return undefined;
    const arrivedAt = clock.now();
    await Promise.race([sideCalls, sleep(SIDE_CALL_PATIENCE, null, { ref: false })]);

    // Another process may have polled last.
    await live.catchUp();
    const before = live.snapshot();
    // Apps and other processes tell updates apart by their time.
    const now = Math.max(arrivedAt, before.asOf ? Date.parse(before.asOf) + 1 : 0);
    return {
      asOf: isoTime(now),
      source: listing.name ?? source.name,
      ratesId: source.ratesId,
      coins: mergeCoins(before.coins.values(), listing.coins, now),
      global: totals.take() ?? before.global,
      rates: rates.take() ?? before.rates,
    };
  }

  async function store(update: Update) {
    const before = live.snapshot();
    await saveCloses(db, source.id, closesSince(before, Date.parse(update.asOf)), 'polls');
    const { date } = update.rates;
    if (date && !isDeepStrictEqual(before.rates, update.rates)) {
      const rows = Object.entries(update.rates.rates).map(([code, rate]): RateRow => [
        code,
        date,
        rate,
      ]);
      await saveRates(db, source.ratesId, rows);
    }
    await saveUpdate(db, source.id, update);
  }

  async function poll() {
    const update = await fetchUpdate();
    if (!update) return;
    await store(update);
    await live.announce(update);
    for (const listener of listeners) {
      try {
        await listener(live.snapshot());
      } catch (err) {
        log.error({ err }, 'A listener to the market failed');
      }
    }
  }

  const market: Market = {
    snapshot: live.snapshot,
    onUpdate: (listener) => void listeners.push(listener),
    prioritize: (coinIds) => void priorities.push(coinIds),
  };
  return { market, poll };
}
