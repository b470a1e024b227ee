import { useShallow } from 'zustand/react/shallow';
import { useMarket } from '../../state/market/store';

/** A coin that is not listed goes by its id. `isUnlisted` waits for a list to be missing from. */
export function useCoinLabel(coinId: string) {
  return useMarket(
    useShallow(({ coins }) => {
      const coin = coins.get(coinId);
      return {
        name: coin?.name ?? coinId,
        symbol: coin?.symbol ?? coinId,
        iconUrl: coin?.iconUrl,
        isUnlisted: !coin && coins.size > 0,
      };
    }),
  );
}

const MOST_NAMED = 4;

/** "BTC, ETH", or "BTC, ETH, SOL, XRP +3". */
export function useTickerList(coinIds: readonly string[]): string {
  const named = useMarket(({ coins }) =>
    coinIds
      .slice(0, MOST_NAMED)
      .map((id) => coins.get(id)?.symbol ?? id)
      .join(', '),
  );
  return coinIds.length > MOST_NAMED ? `${named} +${coinIds.length - MOST_NAMED}` : named;
}
