import type { CoinRef } from '../source';
import type { Description } from './description';
import type { Plan } from './plan';

export type ListRequest = { page: number } | { ids: string[] };

/** Returns up to `count` items, starting where the last call left off. */
function createRotation() {
  let next = 0;
  return <Item>(items: Item[], count: number) => {
    const start = next % (items.length || 1);
    const taken = [...items.slice(start), ...items.slice(0, start)].slice(0, Math.max(0, count));
    next = start + taken.length;
    return taken;
  };
}

/** Chooses each poll's calls: the top page, then coins with alerts, then the rest in turn. */
export function createRounds({ calls }: Description, plan: Plan) {
  const pageSize = calls.coins.paging?.pageSize ?? Infinity;
  const [nextWanted, nextPages] = [createRotation(), createRotation()];
  let lastPage = plan.pages;
  let round = 0;

  const pageOf = ({ providerRank }: CoinRef) =>
    Math.max(1, Math.ceil((providerRank ?? Number.MAX_VALUE) / pageSize));

  function requestsFor(wanted: CoinRef[]): ListRequest[] {
    const belowTop = wanted.filter((coin) => pageOf(coin) > 1);
    if (!calls.coinsById) {
      const pages = new Set(belowTop.map(pageOf).filter((page) => page <= lastPage));
      return [...pages].sort((a, b) => a - b).map((page) => ({ page }));
    }
    const { atMost } = calls.coinsById;
    const ids = belowTop.map((coin) => coin.providerId).sort();
    return Array.from({ length: Math.ceil(ids.length / atMost) }, (_, index) => ({
      ids: ids.slice(index * atMost, (index + 1) * atMost),
    }));
  }

  return {
    /** A short page is the last, and a full last page may have gained a successor. */
    notePage(page: number, listed: number) {
      if (listed < pageSize) lastPage = page;
      else if (page === lastPage) lastPage = Math.min(page + 1, plan.pages);
    },

    isPastEnd: (page: number) => page > lastPage,

    next(wanted: CoinRef[], isFirst: boolean) {
      const spare = (isFirst ? plan.calls.first : plan.calls.usual) - 1;
      const requests = requestsFor(wanted);
      const isEvenRound = round++ % 2 === 0;
      // Where one call is all that alerts leave, the totals and the lower pages take turns.
      const isTight = spare === 2 && requests.length > 0 && spare + 1 < plan.calls.all;
      const hasGlobal = calls.global !== undefined && (!isTight || isEvenRound);
      const forList = spare - (hasGlobal ? 1 : 0);

      const first = nextWanted(requests, forList > 1 && lastPage > 1 ? forList - 1 : forList);
      const taken = new Set(first.map((request) => 'page' in request && request.page));
      const lower = Array.from({ length: lastPage - 1 }, (_, index) => index + 2);
      const rest = nextPages(
        lower.filter((page) => !taken.has(page)),
        forList - first.length,
      );
      return { hasGlobal, belowTop: [...first, ...rest.map((page) => ({ page }))] };
    },
  };
}
