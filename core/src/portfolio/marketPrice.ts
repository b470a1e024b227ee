import { Decimal, type DecimalValue } from '../money/decimal';
import { DAY, HOUR } from '../time';
import { closeNear } from './closes';
import type { Known } from './figures';
import { converterTo, type RateSeries, type Series } from './rates';

const OFFERED_DIGITS = 6;
const SUSPECT_RATIO = 10;

/** A coin's prices in USD. */
interface Quotes {
  latest?: { price: number; time: number };
  closes: Series;
  rates: RateSeries;
}

/** Whether the latest price serves for `time`, so that no close is needed. */
export const isLatestAt = (time: number, latest: Quotes['latest']): boolean =>
  latest !== undefined && Math.abs(time - latest.time) <= HOUR;

/** What a coin cost around `time`, rounded to what someone would type. */
export function marketPriceAt(time: number, currency: string, quotes: Quotes): Known {
  const { latest, closes, rates } = quotes;
  const isLatest = latest && isLatestAt(time, latest);
  const usd = isLatest ? new Decimal(latest.price) : closeNear(closes, time, DAY);
  const fromUsd = converterTo(currency, rates).from('USD', time);
  if (!usd?.isGreaterThan(0) || !fromUsd) return null;
  const price = usd.times(fromUsd);
  return price.decimalPlaces(Math.max(2, OFFERED_DIGITS - 1 - (price.e ?? 0)));
}

/** Likely a slip of the decimal mark, or a total typed as a price. A price of 0 is a gift. */
export function isFarFromMarket(typed: DecimalValue, market: Decimal): boolean {
  const price = new Decimal(typed);
  if (price.isZero()) return false;
  return price.gte(market.times(SUSPECT_RATIO)) || market.gte(price.times(SUSPECT_RATIO));
}
