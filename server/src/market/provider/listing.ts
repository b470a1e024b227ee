import { isoTime } from '@crypto-news/core/time';
import { toSlug } from '../coinIds';
import { ProviderError, WaitingError, type ListedCoin, type MarketSource } from '../source';
import type { Caller, ProviderOptions } from './caller';
import type { Plan } from './plan';
import { createRounds, type ListRequest } from './rounds';
import { coinRow, globalRow, optionalTime, providerName } from './rows';

/** The `poll` of a described provider. */
export function createListing(
  { description, clock, report }: ProviderOptions,
  plan: Plan,
  caller: Caller,
): MarketSource['poll'] {
  const { paging, asOf, source } = description.calls.coins;
  const pageSize = paging?.pageSize ?? 0;
  const aliases = new Map(Object.entries(description.aliases));
  const rounds = createRounds(description, plan);

  async function fetchCoins(request: ListRequest) {
    const { rows, listed, reply } =
      'ids' in request
        ? await caller.list('coinsById', coinRow, { ids: request.ids.join() })
        : await caller.list('coins', coinRow, {
            page: request.page,
            offset: (request.page - 1) * pageSize,
            pageSize,
          });
    if ('page' in request && paging) rounds.notePage(request.page, listed);

    const listTime = optionalTime.parse(await asOf?.evaluate(reply));
    const coins = rows.map(({ id, providerId = id, rank, asOf, ...figures }): ListedCoin => {
      const alias = aliases.get(providerId);
      return {
        ...figures,
        id: alias ?? toSlug(id),
        providerId,
        providerRank: rank,
        isAliased: alias !== undefined,
        providerTime: asOf ?? listTime,
      };
    });
    return { coins, name: providerName.parse(await source?.evaluate(reply)) };
  }

  async function fetchList(belowTop: ListRequest[]) {
    const top = await fetchCoins({ page: 1 });
    if (!top.coins.some((coin) => coin.price !== null)) {
      throw new ProviderError('calls.coins: no coin has a price');
    }
    const pages = [top.coins];
    for (const request of belowTop) {
      if ('page' in request && rounds.isPastEnd(request.page)) continue;
      try {
        pages.push((await fetchCoins(request)).coins);
      } catch (error) {
        report(error);
        // Each further page could cost a whole timeout, while the top page's prices wait.
        if (!(error instanceof WaitingError)) break;
      }
    }
    return { coins: pages.flat(), name: top.name };
  }

  async function fetchGlobal() {
    const { updatedAt = Infinity, ...totals } = await caller.one('global', globalRow);
    return { ...totals, updatedAt: isoTime(Math.min(updatedAt, clock.now())) };
  }

  return (wanted, isFirst) => {
    const { hasGlobal, belowTop } = rounds.next(wanted, isFirst);
    return { coins: () => fetchList(belowTop), global: hasGlobal ? fetchGlobal : undefined };
  };
}
