import { isDeepStrictEqual } from 'node:util';
import type { Coin, Tick } from '@crypto-news/core/api/market';
import type { MarketSnapshot } from './market';

const figuresOf = (coin: Coin): Tick['coins'][number] => [
  coin.id,
  coin.price,
  coin.change1h,
  coin.change24h,
  coin.change7d,
  coin.marketCap,
  coin.volume24h,
];

const isListedAlike = (coin: Coin, before: Coin | undefined) =>
  coin.name === before?.name && coin.symbol === before.symbol;

/** What an app that holds `before` needs in order to hold `after`. */
export function tickBetween(before: MarketSnapshot, after: MarketSnapshot, asOf: string): Tick {
  const coins: Tick['coins'] = [];
  const ranks: Tick['ranks'] = [];
  const stale = new Map<string, string[]>();
  let hasListChanged =
    before.coins.size !== after.coins.size ||
    before.source !== after.source ||
    !isDeepStrictEqual(before.rates, after.rates);

  for (const coin of after.coins.values()) {
    const old = before.coins.get(coin.id);
    const [figures, oldFigures] = [figuresOf(coin), old && figuresOf(old)];
    if (oldFigures?.some((figure, index) => figure !== figures[index])) coins.push(figures);
    if (old && old.rank !== coin.rank) ranks.push([coin.id, coin.rank]);
    hasListChanged ||= !isListedAlike(coin, old);
    if (coin.asOf === asOf) continue;
    const ids = stale.get(coin.asOf) ?? [];
    ids.push(coin.id);
    stale.set(coin.asOf, ids);
  }

  return {
    type: 'tick',
    sourceId: after.sourceId,
    asOf,
    previousAsOf: before.asOf,
    coins,
    ranks,
    stale: [...stale].map(([time, ids]) => ({ asOf: time, ids })),
    global: after.global,
    hasListChanged,
  };
}
