import { Decimal } from '@crypto-news/core/money/decimal';
import { useMarketWhile } from '../market/store';
import type { AlertRule } from './edits';

type Watched = Pick<AlertRule, 'type' | 'coinId' | 'currency'>;

/** What an alert watches, now, in its own currency. Null where that is missing or not above 0. */
export function useWatchedValue({ type, coinId, currency }: Watched, isAwake: boolean) {
  const figure = useMarketWhile(isAwake, ({ coins, global }) =>
    type === 'btcDominance' ? global?.btcDominance : coins.get(coinId ?? '')?.[type],
  );
  const rate = useMarketWhile(isAwake, ({ rates }) =>
    type === 'btcDominance' || currency === 'USD' ? 1 : rates?.rates[currency],
  );
  return figure != null && figure > 0 && rate ? new Decimal(figure).times(rate) : null;
}

/** The range is closed: a value equal to a bound is inside. */
export const isOutside = (value: Decimal, { lower, upper }: Pick<AlertRule, 'lower' | 'upper'>) =>
  (lower !== null && value.lt(lower)) || (upper !== null && value.gt(upper));
