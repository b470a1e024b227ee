import type { Coin, CoinList, MarketGlobal, Rates, Tick } from '@crypto-news/core/api/market';

/** What a tick changes only when coins swap places. */
export type ListedCoin = Pick<Coin, 'id' | 'symbol' | 'name' | 'rank' | 'iconUrl'>;

/** Everything in it comes from one source. */
export interface Snapshot extends Omit<CoinList, 'coins'> {
  /** By rank. Prices leave this array alone, so a list drawn from it is not redrawn by them. */
  listed: readonly ListedCoin[];
  /** By id, in rank order. A coin whose figures did not change stays the same object. */
  coins: ReadonlyMap<string, Coin>;
  global: MarketGlobal | null;
  rates: Rates | null;
}

export const NO_MARKET: Snapshot = {
  listed: [],
  coins: new Map(),
  global: null,
  rates: null,
  asOf: null,
  source: '',
  sourceId: '',
  isSample: false,
  refreshSeconds: 60,
};

function keepIfSame(old: Coin | undefined, coin: Coin): Coin {
  const fields = Object.keys(coin) as (keyof Coin)[];
  const isSame = old && old.asOf === coin.asOf && fields.every((key) => old[key] === coin[key]);
  return isSame ? old : coin;
}

/** `global` and `rates` are null where they could not be fetched. */
export function withList(
  held: Snapshot,
  { coins, ...about }: CoinList,
  global: MarketGlobal | null,
  rates: Rates | null,
): Snapshot {
  const old = held.sourceId === about.sourceId ? held : NO_MARKET;
  const hasRatesChanged = rates !== null && JSON.stringify(rates) !== JSON.stringify(old.rates);
  return {
    ...about,
    listed: coins,
    coins: new Map(coins.map((coin) => [coin.id, keepIfSame(old.coins.get(coin.id), coin)])),
    global: global ?? old.global,
    rates: hasRatesChanged ? rates : old.rates,
  };
}

/** Null if the tick does not follow on from what is held, which then has to be fetched anew. */
export function withTick(held: Snapshot, tick: Tick): Snapshot | null {
  if (tick.sourceId !== held.sourceId) return null;
  if (tick.previousAsOf !== held.asOf) return tick.asOf === held.asOf ? held : null;

  const coins = new Map(held.coins);
  for (const [id, price, change1h, change24h, change7d, marketCap, volume24h] of tick.coins) {
    const old = coins.get(id);
    if (!old) continue;
    const figures = { price, change1h, change24h, change7d, marketCap, volume24h };
    coins.set(id, keepIfSame(old, { ...old, ...figures }));
  }
  const staleSince = new Map(tick.stale.flatMap(({ asOf, ids }) => ids.map((id) => [id, asOf])));
  for (const [id, coin] of coins) {
    if (coin.asOf !== staleSince.get(id)) coins.set(id, { ...coin, asOf: staleSince.get(id) });
  }
  const next = { ...held, coins, asOf: tick.asOf, global: tick.global };
  return tick.ranks?.length ? withRanks(next, new Map(tick.ranks)) : next;
}

function withRanks(held: Snapshot, ranks: Map<string, number>): Snapshot {
  const listed = [...held.coins.values()]
    .map((coin) => keepIfSame(coin, { ...coin, rank: ranks.get(coin.id) ?? coin.rank }))
    .sort((a, b) => a.rank - b.rank);
  return { ...held, listed, coins: new Map(listed.map((coin) => [coin.id, coin])) };
}
