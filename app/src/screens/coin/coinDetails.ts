import {
  chartSchema,
  exchangesSchema,
  NOT_OFFERED,
  type ChartRange,
} from '@crypto-news/core/api/chart';
import { MINUTE, SECOND } from '@crypto-news/core/time';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { z } from 'zod';
import { hasStatus } from '../../api/errors';
import { request } from '../../api/request';
import { useMarket } from '../../state/market/store';
import { createCache } from '../../storage/cache';

const REFRESH_INTERVAL = 5 * MINUTE;
/** As long as the server asks us to wait when its provider is down. */
const RETRY_INTERVAL = 30 * SECOND;

/** A call about one coin, shown from the phone's copy until the server answers. */
function createDetail<Value>(
  name: 'charts' | 'exchanges',
  schema: z.ZodType<Value>,
  maxCachedLength: number,
) {
  const cache = createCache(name, schema, maxCachedLength);

  async function fetchAndKeep(id: string, path: string, query: Record<string, string>) {
    try {
      const value = await request(path, { query, schema });
      void cache.set(id, value);
      return value;
    } catch (error) {
      if (hasStatus(error, 404) && error.code === NOT_OFFERED) return null;
      throw error;
    }
  }

  return function useDetail(path: string, query: Record<string, string> = {}) {
    const sourceId = useMarket((market) => market.sourceId);
    const id = [sourceId + path, ...Object.values(query)].join('/');
    const kept = useQuery({ queryKey: [name, 'kept', id], queryFn: () => cache.get(id) });
    const live = useQuery({
      queryKey: [name, id],
      queryFn: () => fetchAndKeep(id, path, query),
      enabled: useIsFocused(),
      refetchInterval: ({ state }) => (state.error ? RETRY_INTERVAL : REFRESH_INTERVAL),
    });
    // A retry with nothing to show clears the error while it runs, but not the time of it.
    const hasFailed = live.errorUpdatedAt > live.dataUpdatedAt && !kept.isPending;
    return {
      value: live.data === undefined ? kept.data : live.data,
      isOffered: live.data !== null,
      failedAt: hasFailed ? live.errorUpdatedAt : null,
      isFetching: live.isFetching,
      retry: () => void live.refetch(),
    };
  };
}

export type Detail<Value> = ReturnType<ReturnType<typeof createDetail<Value>>>;

/** About twenty-five charts, and the exchanges of as many coins. */
const useChartDetail = createDetail('charts', chartSchema, 600_000);
const useExchangesDetail = createDetail('exchanges', exchangesSchema, 120_000);

export const useChart = (coinId: string, range: ChartRange) =>
  useChartDetail(`/coins/${coinId}/chart`, { range });

export const useExchanges = (coinId: string) => useExchangesDetail(`/coins/${coinId}/exchanges`);
