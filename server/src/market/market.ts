import type { Coin, MarketGlobal, Rates } from '@crypto-news/core/api/market';

/** A coin that an update left out keeps its last figures, and `asOf` tells their age. */
export type DatedCoin = Coin & {
  asOf: string;
  /** When an update last held its figures, which the provider may have stamped earlier. */
  seenAt: number;
};

/** The market at one moment. It never changes: an update makes a new one. */
export interface MarketSnapshot {
  /** Changes with the provider. Figures of two sources must not be compared. */
  sourceId: string;
  /** The provider's name, for display. */
  source: string;
  isSample: boolean;
  /** Null until the first update arrives. */
  asOf: string | null;
  /** By id, in order of rank. */
  coins: ReadonlyMap<string, DatedCoin>;
  global: MarketGlobal;
  rates: Rates;
}

export type UpdateListener = (snapshot: MarketSnapshot) => void | Promise<void>;

/** What other subjects know of the market. */
export interface Market {
  snapshot(): MarketSnapshot;
  /**
   * Listeners are awaited in order, after the update is stored, and only in the process that
   * polled. One that throws is logged, and stops neither the others nor the next update.
   */
  onUpdate(listener: UpdateListener): void;
  /** Names coins to refresh before the rest, where the plan can't refresh all. Asked each poll. */
  prioritize(coinIds: () => Promise<string[]>): void;
}
