import { HOUR, MINUTE, SECOND } from '@crypto-news/core/time';
import { useNow } from '../../platform/clock';
import { useIsOnline } from '../../platform/connectivity';
import { useMarket } from './store';

const FRESH_FOR = 5 * MINUTE;
const STALE_AFTER = 2 * HOUR;

/** Anything but `fresh` is shown with its "as of" time. */
export type Freshness = 'fresh' | 'aging' | 'stale';

/** How far to trust the list's prices, or one coin's if it has an `asOf` of its own. */
export function useFreshness(coinAsOf?: string): { freshness: Freshness; asOf: string | null } {
  const now = useNow(15 * SECOND);
  const isOnline = useIsOnline();
  const asOf = useMarket((market) => coinAsOf ?? market.asOf);
  const hasFailed = useMarket((market) => market.failedAt !== null);
  const age = asOf === null ? Infinity : now - Date.parse(asOf);
  if (!isOnline || hasFailed || age > STALE_AFTER) return { freshness: 'stale', asOf };
  return { freshness: age > FRESH_FOR ? 'aging' : 'fresh', asOf };
}
