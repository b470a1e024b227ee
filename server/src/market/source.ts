import type { ChartRange, ExchangeQuote } from '@crypto-news/core/api/chart';
import type { Coin, MarketGlobal, Rates } from '@crypto-news/core/api/market';

/** Milliseconds since 1970, and USD. */
export type Point = [time: number, price: number];

/** A candle, stamped by the start of its period. */
export interface Bar {
  time: number;
  open: number;
  high: number;
  low: number;
  close: number;
}

/** A coin as a source lists it. */
export interface ListedCoin extends Omit<Coin, 'rank' | 'iconUrl' | 'asOf'> {
  providerId: string;
  providerRank: number | null;
  /** The description names this coin's id outright. */
  isAliased?: boolean;
  /** The provider's own time for these figures. */
  providerTime?: number;
}

export type CoinRef = Pick<ListedCoin, 'id' | 'providerId' | 'symbol' | 'providerRank'>;

export type CloseStep = 'day' | 'hour';

/** `from` is where the answer starts to hold, which is later than asked on a limited plan. */
interface History<Entry> {
  from: number;
  entries: Entry[];
}

/** Where prices come from. A call that the source lacks throws `NotOfferedError`. */
export interface MarketSource {
  id: string;
  /** Differs from `id` when rates come from a second address. */
  ratesId: string;
  name: string;
  isSample: boolean;
  /** Seconds between calls of `poll`, and of `rates`. */
  intervals: { poll: number; rates: number };
  /** The earliest time for which closes can be had. */
  closesStart(): number;
  /** One round of the list. `global` is asked for only in the rounds that can afford it. */
  poll(wanted: CoinRef[], isFirst: boolean): Round;
  rates(): Promise<Rates>;
  rateHistory(currency: string, from: number): Promise<History<[date: string, rate: number]>>;
  closes(coin: CoinRef, step: CloseStep, from: number): Promise<History<Point>>;
  chart(coin: CoinRef, range: ChartRange): Promise<{ points: Point[]; bars: Bar[] }>;
  exchanges(coin: CoinRef): Promise<ExchangeQuote[]>;
}

interface Round {
  coins(): Promise<{ coins: ListedCoin[]; name?: string }>;
  global?(): Promise<MarketGlobal>;
}

/** The message never holds an address or a key, so it is safe to log. */
export class ProviderError extends Error {
  /** The same kind of error, naming where it arose. */
  within(place: string): ProviderError {
    return new (this.constructor as typeof ProviderError)(`${place}: ${this.message}`);
  }
}

/** The provider has no such call, or no such coin. */
export class NotOfferedError extends ProviderError {}

/** The provider declined this request, as it does for history older than the plan allows. */
export class RefusedError extends ProviderError {}

/** Nothing was sent: the provider asked for a pause, failed just now, or the share is spent. */
export class WaitingError extends ProviderError {}

/** For `catch`, where a call that the source lacks is no failure. */
export function unlessNotOffered(error: unknown): undefined {
  if (!(error instanceof NotOfferedError)) throw error;
}
