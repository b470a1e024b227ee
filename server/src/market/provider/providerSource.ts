import { createHash } from 'node:crypto';
import { DAY, SECOND, utcDate } from '@crypto-news/core/time';
import { ceilTo, RANGES } from '../ranges';
import { usualStep } from '../series';
import {
  NotOfferedError,
  RefusedError,
  unlessNotOffered,
  type CoinRef,
  type MarketSource,
} from '../source';
import { createCaller, secondAddress, type ProviderOptions } from './caller';
import { createListing } from './listing';
import { planCalls } from './plan';
import { candleRow, exchangeRow, pastRateRow, pointRow, ratesRow } from './rows';

/** What most free plans give, and so what is tried when older history is refused. */
const USUAL_HISTORY_DAYS = 365;

/** Leaves out the query, where a key may sit: a new key is not a new source. */
function idOf(address: string, name = '') {
  const { origin, pathname } = new URL(address);
  const identity = `${origin}${pathname.replace(/\/+$/, '')} ${name}`;
  return createHash('sha256').update(identity).digest('hex').slice(0, 16);
}

const coinValues = ({ providerId, symbol }: CoinRef) => ({ id: providerId, symbol });

const spanValues = (from: number, to: number) => ({
  days: Math.max(1, Math.ceil((to - from) / DAY)),
  from: utcDate(from),
  to: utcDate(to),
  fromUnix: Math.floor(from / SECOND),
  toUnix: Math.floor(to / SECOND),
});

/** Any JSON provider, as its description tells it. */
export function createProviderSource(options: ProviderOptions): MarketSource {
  const { description, clock } = options;
  const plan = planCalls(description, options.pollSeconds);
  const caller = createCaller(options, plan);
  const id = idOf(options.url, description.name);
  const ratesUrl = secondAddress(options);
  let { historyDays } = description.limits;

  const daysAgo = (days: number) => ceilTo(DAY, clock.now() - days * DAY + 1);
  const closesStart = () => (historyDays ? daysAgo(historyDays) : 0);

  return {
    id,
    ratesId: ratesUrl ? idOf(ratesUrl) : id,
    name: description.name,
    isSample: false,
    intervals: { poll: plan.pollSeconds, rates: plan.ratesSeconds },
    closesStart,
    poll: createListing(options, plan, caller),

    async rates() {
      const { date, rates } = await caller.one('rates', ratesRow);
      return { date: utcDate(date ?? clock.now()), rates };
    },

    async rateHistory(currency, from) {
      const values = { currency, ...spanValues(from, clock.now()) };
      return { from, entries: (await caller.list('rateHistory', pastRateRow, values)).rows };
    },

    async closes(coin, step, wanted) {
      const from = Math.max(wanted, closesStart());
      const since = async (start: number, reach: string) => {
        const values = { ...coinValues(coin), ...spanValues(start, clock.now()), reach };
        const call = step === 'day' ? 'closes' : 'hourlyCloses';
        return { from: start, entries: (await caller.list(call, pointRow, values)).rows };
      };
      const usualStart = daysAgo(USUAL_HISTORY_DAYS);
      if (from >= usualStart) return since(from, 'recent');
      try {
        return await since(from, 'old');
      } catch (error) {
        if (!(error instanceof RefusedError)) throw error;
        const recent = await since(usualStart, 'recent');
        historyDays = USUAL_HISTORY_DAYS;
        options.warn(`${error.message}. The last year was given: set limits.historyDays.`);
        return recent;
      }
    },

    async chart(coin, range) {
      const now = clock.now();
      const from = Math.max(now - RANGES[range].span, closesStart());
      const values = { ...coinValues(coin), ...spanValues(from, now), range };
      const [points, candles] = await Promise.allSettled([
        caller.list('points', pointRow, values).catch(unlessNotOffered),
        caller.list('candles', candleRow, values).catch(unlessNotOffered),
      ]);
      // Either call is enough for both charts.
      const [line, bars] = [valueOf(points)?.rows, valueOf(candles)?.rows];
      const failure = [points, candles].find((outcome) => outcome.status === 'rejected');
      if (!line && !bars) throw failure?.reason ?? new NotOfferedError('calls.points: not offered');
      if (failure) options.report(failure.reason);

      const isStampedByClose = description.calls.candles?.stampedBy === 'close';
      const shift = isStampedByClose ? usualStep((bars ?? []).map((bar) => bar.time)) : 0;
      return {
        points: line ?? [],
        bars: (bars ?? []).map((bar) => ({ ...bar, time: bar.time - shift })),
      };
    },

    async exchanges(coin) {
      const { rows } = await caller.list('exchanges', exchangeRow, coinValues(coin));
      return rows.flatMap(({ baseId, ...quote }) => {
        const isBase = baseId
          ? baseId === coin.providerId
          : quote.pair.toUpperCase().split(/[/:_-]/)[0] === coin.symbol;
        return isBase ? [quote] : [];
      });
    },
  };
}

const valueOf = <Value>(outcome: PromiseSettledResult<Value>) =>
  outcome.status === 'fulfilled' ? outcome.value : undefined;
