import type { Coin, MarketGlobal, Rates } from '../api/market';
import { Decimal } from '../money/decimal';
import type { Range, Watched } from './rule';

export const SIDES = ['below', 'inside', 'above'] as const;
export type Side = (typeof SIDES)[number];

interface Figures {
  coins: ReadonlyMap<string, Coin>;
  global: MarketGlobal | null;
  rates: Rates | null;
}

/** What an alert watches, exactly, in its own currency. Null where that is missing or not above 0. */
export function watchedValue({ type, coinId, currency }: Watched, market: Figures): Decimal | null {
  const isDominance = type === 'btcDominance';
  const figure = isDominance ? market.global?.btcDominance : market.coins.get(coinId ?? '')?.[type];
  const rate = isDominance || currency === 'USD' ? 1 : market.rates?.rates[currency];
  return figure && figure > 0 && rate && rate > 0 ? new Decimal(figure).times(rate) : null;
}

/** The range is closed: a value equal to a bound is inside. */
export function sideOf(value: Decimal, { lower, upper }: Range): Side {
  if (lower !== null && value.lt(lower)) return 'below';
  return upper !== null && value.gt(upper) ? 'above' : 'inside';
}
