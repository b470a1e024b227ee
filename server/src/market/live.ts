import type { Coin, CoinList } from '@crypto-news/core/api/market';
import pLimit from 'p-limit';
import type { Services } from '../services';
import { prepareJson } from './prepared';
import { loadUpdateAfter, toSnapshot, type KnownMarket, type Update } from './snapshots';
import type { MarketSource } from './source';
import { tickBetween } from './tick';

function coinList(
  { coins, asOf, source, sourceId, isSample }: KnownMarket,
  refreshSeconds: number,
): CoinList {
  const listed = [...coins.values()].map((coin): Coin => ({
    id: coin.id,
    symbol: coin.symbol,
    name: coin.name,
    rank: coin.rank,
    price: coin.price,
    change1h: coin.change1h,
    change24h: coin.change24h,
    change7d: coin.change7d,
    marketCap: coin.marketCap,
    volume24h: coin.volume24h,
    supply: coin.supply,
    iconUrl: coin.iconUrl,
    asOf: coin.asOf === asOf ? undefined : coin.asOf,
  }));
  return { coins: listed, asOf, source, sourceId, isSample, refreshSeconds };
}

/** The market as this process serves it, kept level with whichever process polls. */
export async function openLiveMarket({ db, bus, sockets, log }: Services, source: MarketSource) {
  const updates = bus.channel<string>('market');
  const inTurn = pLimit(1);

  async function prepare(update?: Update) {
    const snapshot = toSnapshot(source, update);
    return { snapshot, sendCoins: await prepareJson(coinList(snapshot, source.intervals.poll)) };
  }

  let current = await prepare(await loadUpdateAfter(db, source.id, null));
  let endFirstWait = () => {};
  const firstPoll = new Promise<void>((resolve) => (endFirstWait = resolve));

  async function show(update: Update | undefined) {
    const before = current.snapshot;
    if (!update || update.asOf <= (before.asOf ?? '')) return;
    current = await prepare(update);
    endFirstWait();
    sockets
      .toAllHere(tickBetween(before, current.snapshot, update.asOf))
      .catch((err) => log.error({ err }, 'Could not send a tick'));
  }

  const catchUp = () =>
    inTurn(async () => show(await loadUpdateAfter(db, source.id, current.snapshot.asOf)));
  updates.subscribe((asOf) => asOf !== current.snapshot.asOf && catchUp());
  bus.onGap(catchUp);

  return {
    snapshot: () => current.snapshot,
    coinsReply: () => current.sendCoins,
    catchUp,
    /** Settles once an empty server has its first update, or has given up waiting for it. */
    firstPoll,
    endFirstWait,
    /** For an update that is already stored. */
    async announce(update: Update) {
      await inTurn(() => show(update));
      updates.publish(update.asOf);
    },
  };
}

export type LiveMarket = Awaited<ReturnType<typeof openLiveMarket>>;
