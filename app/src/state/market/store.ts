import type { Coin } from '@crypto-news/core/api/market';
import { useSyncExternalStore } from 'react';
import { create } from 'zustand';
import { NO_MARKET, type Snapshot } from './snapshot';

export interface MarketState extends Snapshot {
  /** `ready` as soon as there is a list, a cached one too. `failed` only with nothing to show. */
  status: 'loading' | 'ready' | 'failed';
  /** The last refresh failed, at this time. */
  failedAt: number | null;
}

export const useMarket = create<MarketState>(() => ({
  ...NO_MARKET,
  status: 'loading',
  failedAt: null,
}));

const subscribeToNothing = () => () => undefined;

/** Like `useMarket(select)`, but redraws nothing while `isAwake` is false, as on a hidden screen. */
export function useMarketWhile<Selected>(
  isAwake: boolean,
  select: (market: MarketState) => Selected,
): Selected {
  return useSyncExternalStore(isAwake ? useMarket.subscribe : subscribeToNothing, () =>
    select(useMarket.getState()),
  );
}

/** One coin, redrawing only when its own figures change. Undefined if it is not listed. */
export function useCoin(id: string | null | undefined, isAwake = true): Coin | undefined {
  return useMarketWhile(isAwake, ({ coins }) => (id ? coins.get(id) : undefined));
}
