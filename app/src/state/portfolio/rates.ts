import { rateHistorySchema } from '@crypto-news/core/api/market';
import type { RateSeries } from '@crypto-news/core/portfolio/rates';
import { utcDate } from '@crypto-news/core/time';
import { useMemo } from 'react';
import { request } from '../../api/request';
import { useMarket } from '../market/store';
import { createDeviceValue } from '../storedValue';
import { createHistory, heldHistorySchema } from './history';

const openKept = (currency: string) =>
  createDeviceValue(`kept-rates/${currency}`, heldHistorySchema.nullable(), null);
const keptByCurrency = new Map<string, ReturnType<typeof openKept>>();

/** Not a cache: without these rates the cost of a trade is unknown. */
function kept(currency: string) {
  const value = keptByCurrency.get(currency) ?? openKept(currency);
  keptByCurrency.set(currency, value);
  return value;
}

const useRateHistory = createHistory({
  name: 'rate-history',
  async read(currency) {
    await kept(currency).load();
    return kept(currency).get();
  },
  write: (currency, held) => kept(currency).set(held),
  async fetch(currency, from) {
    const query = { currency, from: utcDate(from) };
    const reply = await request('/rates/history', { query, schema: rateHistorySchema });
    return { points: reply.rates, isComplete: reply.isComplete };
  },
});

/** The rates of each currency from the time in `needs`, ending with the newest. */
export function useRates(needs: Record<string, number>) {
  const { series, isLoading } = useRateHistory(needs);
  const newest = useMarket((market) => market.rates);
  const currencies = Object.keys(needs).join();
  const rates = useMemo<RateSeries>(() => {
    const entries = currencies.split(',').map((currency) => {
      const past = series[currency] ?? [];
      const [date, rate] = [newest?.date, newest?.rates[currency]];
      if (!date || !rate) return [currency, past];
      const before = past.filter(([other]) => other < date);
      return [currency, [...before, [date, rate], ...past.filter(([other]) => other > date)]];
    });
    return Object.fromEntries(entries);
  }, [currencies, series, newest]);
  return { rates, isLoading };
}
