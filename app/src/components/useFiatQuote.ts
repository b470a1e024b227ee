import { Decimal } from '@crypto-news/core/money/decimal';
import { useMemo } from 'react';
import { useMarket } from '../state/market/store';
import { usePreferences } from '../state/preferences';

/** Turns the market's USD figures into the chosen currency. Without its rate they stay in USD. */
export function useFiatQuote() {
  const fiat = usePreferences((preferences) => preferences.fiat);
  const rate = useMarket(({ rates }) => (fiat === 'USD' ? 1 : rates?.rates[fiat]));
  return useMemo(
    () => ({
      currency: rate === undefined ? 'USD' : fiat,
      fromUsd: (usd: number | null | undefined) =>
        usd == null ? null : new Decimal(usd).times(rate ?? 1),
    }),
    [fiat, rate],
  );
}
