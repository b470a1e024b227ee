import type { Watched } from '@crypto-news/core/alerts/rule';
import { watchedValue } from '@crypto-news/core/alerts/value';
import { Decimal } from '@crypto-news/core/money/decimal';
import { useMarketWhile } from '../market/store';

/** Selected as text, so that a tick which leaves it unchanged redraws nothing. */
export function useWatchedValue(watched: Watched, isAwake: boolean): Decimal | null {
  const text = useMarketWhile(isAwake, (market) => watchedValue(watched, market)?.toString());
  return text ? new Decimal(text) : null;
}
