import { DAY, isoTime, MINUTE } from '@crypto-news/core/time';
import { toSlug } from './coinIds';
import type { DatedCoin } from './market';
import type { ListedCoin } from './source';

const MOST_COINS = 5000;
const DELISTED_AFTER = 7 * DAY;
/** Providers stamp each coin some minutes back. Only a longer lag is worth showing. */
const USUAL_LAG = 15 * MINUTE;

export interface KnownCoin extends DatedCoin, Pick<ListedCoin, 'providerId' | 'providerRank'> {
  /** When an update last held its figures. */
  seenAt: number;
}

type Ranked = Pick<ListedCoin, 'providerRank' | 'marketCap'>;
const rankOf = (coin: Ranked) => coin.providerRank ?? Number.MAX_SAFE_INTEGER;
const byRank = (a: Ranked, b: Ranked) =>
  rankOf(a) - rankOf(b) || (b.marketCap ?? 0) - (a.marketCap ?? 0);

/**
 * Where two coins map to one id, the first to hold it keeps it, and the other goes by its
 * provider's id. Otherwise a change of rank would price a holding as another coin.
 */
function chooseId(coin: ListedCoin, heldId: string | undefined, taken: Map<string, KnownCoin>) {
  if (coin.isAliased) return coin.id;
  const fallback = toSlug(coin.providerId);
  if (heldId === fallback) return heldId;
  return [coin.id, fallback].find((id) => id && (id === heldId || !taken.has(id)));
}

/** Lays an update over the known coins. Those that it leaves out keep their figures and time. */
export function mergeCoins(known: Iterable<KnownCoin>, listed: ListedCoin[], now: number) {
  const asOf = isoTime(now);
  const coins = new Map([...known].map((coin) => [coin.id, coin]));
  const byProviderId = new Map([...coins.values()].map((coin) => [coin.providerId, coin]));
  const done = new Set<string>();
  const filled = new Set<string>();

  const aliasedFirst = (a: ListedCoin, b: ListedCoin) =>
    Number(b.isAliased ?? false) - Number(a.isAliased ?? false) || byRank(a, b);
  for (const coin of listed.toSorted(aliasedFirst)) {
    const { isAliased, providerTime = now, ...figures } = coin;
    const before = byProviderId.get(coin.providerId);
    const holdsId = before !== undefined && coins.get(before.id) === before;
    if (done.has(coin.providerId) || (coin.price === null && holdsId && before.price)) continue;
    const id = chooseId(coin, holdsId ? before.id : undefined, coins);
    if (!id || filled.has(id)) continue;

    // A price that has moved is new, whatever its stamp says.
    const hasMoved = before !== undefined && before.price !== coin.price;
    const isLagging = !hasMoved && now - providerTime > USUAL_LAG;
    const laggingSince = isLagging && isoTime(providerTime);
    const wasNewer = laggingSince && before && before.asOf > laggingSince;
    const time = wasNewer ? before.asOf : laggingSince || asOf;
    if (holdsId) coins.delete(before.id);
    coins.set(id, { ...figures, id, rank: 0, iconUrl: null, asOf: time, seenAt: now });
    done.add(coin.providerId);
    filled.add(id);
  }

  let rank = 0;
  return [...coins.values()]
    .filter((coin) => now - coin.seenAt < DELISTED_AFTER)
    .sort((a, b) => byRank(a, b) || (a.id < b.id ? -1 : 1))
    .slice(0, MOST_COINS)
    .map((coin): KnownCoin => ({ ...coin, rank: (rank = coin.providerRank ?? rank + 1) }));
}
