import { createCoinSearch } from '@crypto-news/core/market/search';
import type { ListedCoin } from '../state/market/snapshot';
import { useMarketWhile } from '../state/market/store';

type Search = (query: string) => readonly ListedCoin[];

/** Every screen that searches shares one index for each list. */
const searches = new WeakMap<readonly ListedCoin[], Search>();

function searchOf(listed: readonly ListedCoin[]): Search {
  const search = searches.get(listed) ?? createCoinSearch(listed);
  searches.set(listed, search);
  return search;
}

/** Searches the listed coins by name or ticker. A blank query gives them all. */
export function useCoinSearch(isAwake = true): Search {
  return searchOf(useMarketWhile(isAwake, (market) => market.listed));
}
