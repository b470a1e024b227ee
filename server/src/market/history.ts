import type { Closes, RateHistory } from '@crypto-news/core/api/market';
import { DAY, HOUR, utcDate } from '@crypto-news/core/time';
import type { Services } from '../services';
import {
  hourlySince,
  readCloses,
  readFetched,
  readRates,
  saveCloses,
  saveFetched,
  saveRates,
  type CloseRow,
  type RateRow,
} from './historyQueries';
import { floorTo } from './ranges';
import { reportFailure } from './report';
import { closesOf } from './series';
import { createSingleFlight } from './singleFlight';
import { unlessNotOffered, type CloseStep, type CoinRef, type MarketSource } from './source';

/** No coin was traded before. */
const EARLIEST = Date.UTC(2009, 0);

interface Series {
  sourceId: string;
  name: string;
  step: number;
  /** Fetches and stores all since a time, and returns where the answer really starts. */
  fetch(from: number): Promise<number>;
  /** Whether our own polls have kept the series going since a time, which saves a call. */
  isRecorded?(since: number): Promise<boolean>;
}

/** Whole years at a time, so that a slightly older trade does not cost another call. */
const yearStart = (time: number) => Date.UTC(new Date(time).getUTCFullYear(), 0);

/** Old closes and rates: fetched when first needed, and kept, since providers forget. */
export function createHistory({ db, clock, log }: Services, source: MarketSource) {
  const once = createSingleFlight<boolean>();
  // Not stored: a call that is missing today may be described, or offered, tomorrow.
  const lackingUntil = new Map<string, number>();

  async function fetchMissing({ sourceId, name, step, fetch, isRecorded }: Series, from: number) {
    const now = clock.now();
    if (now < (lackingUntil.get(name) ?? 0)) return true;
    const held = await readFetched(db, sourceId, name);
    const reachesBack = held !== undefined && held.since <= from;
    if (reachesBack && held.until >= floorTo(step, now)) return true;
    if (reachesBack && (await isRecorded?.(Math.max(from, floorTo(step, held.until))))) return true;
    // The last entries are asked for again, as they may have been unfinished or late.
    const resume = held ? floorTo(step, held.until) - 2 * step : from;
    const start = step === HOUR ? from : reachesBack ? resume : Math.min(from, resume);
    const since = await fetch(start).catch(unlessNotOffered);
    if (since === undefined) {
      lackingUntil.set(name, now + HOUR);
      return true;
    }
    const isJoined = held !== undefined && since <= held.until;
    await saveFetched(db, sourceId, name, {
      since: isJoined ? Math.min(since, held.since) : since,
      until: now,
    });
    return true;
  }

  /** False when the provider failed, so that asking again may give more. */
  const fill = (series: Series, from: number) =>
    once(`${series.name} ${from}`, () =>
      fetchMissing(series, from).catch((error) => {
        reportFailure(log, error);
        return false;
      }),
    );

  function closeSeries(coin: CoinRef, kind: CloseStep): Series {
    const step = kind === 'day' ? DAY : HOUR;
    async function fetch(start: number) {
      const asked = clock.now();
      const { from, entries } = await source.closes(coin, kind, start);
      const rows = closesOf(entries, step, asked).map(([time, price]): CloseRow => [
        coin.id,
        time,
        price,
        kind === 'day',
      ]);
      await saveCloses(db, source.id, rows, 'provider');
      return from;
    }
    async function isRecorded(since: number) {
      const now = clock.now();
      const closes = await readCloses(db, source.id, coin.id, since, now);
      const times = [since, ...closes.map(([time]) => Date.parse(time)), now];
      return times.every((time, index) => time - (times[index - 1] ?? time) <= step + HOUR);
    }
    return { sourceId: source.id, name: `${kind} ${coin.id}`, step, fetch, isRecorded };
  }

  function rateSeries(currency: string): Series {
    async function fetch(start: number) {
      const { from, entries } = await source.rateHistory(currency, start);
      const latest = utcDate(clock.now());
      const rows = [...new Map(entries)]
        .filter(([date]) => date <= latest)
        .map((entry): RateRow => [currency, ...entry]);
      await saveRates(db, source.ratesId, rows);
      return from;
    }
    return { sourceId: source.ratesId, name: `rate ${currency}`, step: DAY, fetch };
  }

  return {
    /** A coin that is no longer listed gets what was kept. */
    async closes(coinId: string, coin: CoinRef | undefined, from: number): Promise<Closes> {
      const now = clock.now();
      const dailyFrom = Math.max(yearStart(Math.min(from, now)), source.closesStart(), EARLIEST);
      const fills = coin && [
        fill(closeSeries(coin, 'day'), dailyFrom),
        fill(closeSeries(coin, 'hour'), hourlySince(now)),
      ];
      const isComplete = (await Promise.all(fills ?? [])).every(Boolean);
      return {
        closes: await readCloses(db, source.id, coinId, Math.max(from, EARLIEST), now),
        isComplete,
      };
    },

    async rates(currency: string, from: number): Promise<RateHistory> {
      const start = Math.max(from, EARLIEST);
      const isComplete = await fill(rateSeries(currency), yearStart(Math.min(start, clock.now())));
      return { rates: await readRates(db, source.ratesId, currency, start), isComplete };
    },
  };
}
