import type { Known } from '@crypto-news/core/portfolio/figures';
import { isLatestAt, marketPriceAt } from '@crypto-news/core/portfolio/marketPrice';
import { firstRateTime } from '@crypto-news/core/portfolio/rates';
import { DAY } from '@crypto-news/core/time';
import { useCoin, useMarket } from '../market/store';
import { useCloses } from './closes';
import { useRates } from './rates';

/** What the coin cost at that time. Sample prices are invented, so they give nothing. */
export function useMarketPrice(coinId: string, currency: string, time: number | null): Known {
  const coin = useCoin(coinId);
  const isSample = useMarket((market) => market.isSample);
  const asOf = useMarket((market) => coin?.asOf ?? market.asOf);
  const isWanted = coin !== undefined && time !== null && !isSample;
  const latest = coin?.price && asOf ? { price: coin.price, time: Date.parse(asOf) } : undefined;

  const needsCloses = isWanted && !isLatestAt(time, latest);
  const closes = useCloses(needsCloses ? { [coinId]: (Math.floor(time / DAY) - 1) * DAY } : {});
  const { rates } = useRates(
    isWanted && currency !== 'USD' ? { [currency]: firstRateTime(time) } : {},
  );
  if (!isWanted) return null;
  return marketPriceAt(time, currency, { latest, rates, closes: closes.series[coinId] ?? [] });
}
