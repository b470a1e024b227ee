import { closesNeeded, ratesNeeded } from '@crypto-news/core/portfolio/historyNeeds';
import { ledgerReplayer } from '@crypto-news/core/portfolio/ledger';
import type { Trade } from '@crypto-news/core/portfolio/schemas';
import { valueLedger } from '@crypto-news/core/portfolio/valuation';
import { DAY, SECOND } from '@crypto-news/core/time';
import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useNow } from '../../platform/clock';
import { useMarketWhile } from '../market/store';
import { useCloses } from './closes';
import { useRates } from './rates';

/** Replays when the trades or rates change, and values again on each tick while on screen. */
export function useValuation(trades: Trade[], currency: string, { hasPeriods = true } = {}) {
  const now = useNow(30 * SECOND);
  const today = Math.floor(now / DAY) * DAY;
  const rateNeeds = useMemo(() => ratesNeeded(trades, currency, today), [trades, currency, today]);
  const { rates, isLoading: areRatesLoading } = useRates(rateNeeds);
  const replay = useMemo(() => ledgerReplayer(currency, rates), [currency, rates]);
  const ledger = useMemo(() => replay(trades), [replay, trades]);

  const closes = useCloses(hasPeriods ? closesNeeded(ledger, now) : {});
  const market = useMarketWhile(useIsFocused(), ({ coins }) => coins);
  const isMarketLoading = useMarketWhile(true, ({ status }) => status === 'loading');
  const valuation = useMemo(
    () =>
      valueLedger(ledger, {
        now,
        priceOf: (coinId) => market.get(coinId)?.price,
        closesOf: (coinId) => closes.series[coinId],
      }),
    [ledger, now, market, closes.series],
  );
  const isLoading = isMarketLoading || areRatesLoading;
  return { valuation, now, isLoading, arePeriodsLoading: isLoading || closes.isLoading };
}
