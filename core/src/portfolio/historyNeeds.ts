import { fiatBehind, totalsAt, type Ledger } from './ledger';
import { firstCloseTime, PERIODS, periodStart } from './periods';
import { firstRateTime } from './rates';
import type { LedgerTrade } from './schemas';

/** For each currency, the first day of the rates that valuing these trades may read. */
export function ratesNeeded(
  trades: readonly LedgerTrade[],
  currency: string,
  now: number,
): Record<string, number> {
  const fiat = fiatBehind(currency);
  const firstTimes = new Map<string, number>();
  const need = (code: string, time: number) =>
    firstTimes.set(code, Math.min(time, firstTimes.get(code) ?? Infinity));

  const yearStart = periodStart('1y', now);
  for (const { priceCurrency, tradedAt } of trades) {
    const time = Date.parse(tradedAt);
    // Holdings at a period's start are valued in USD, and then converted.
    need(fiat, priceCurrency === fiat ? Math.max(time, yearStart) : time);
    if (priceCurrency !== fiat) need(priceCurrency, time);
  }
  firstTimes.delete('USD');
  return Object.fromEntries([...firstTimes].map(([code, time]) => [code, firstRateTime(time)]));
}

/** For each coin held at the start of some period, the time of the first close that may count. */
export function closesNeeded({ positions }: Ledger, now: number): Record<string, number> {
  const needs = positions.flatMap((position) => {
    const times = PERIODS.filter(
      (period) => !totalsAt(position, periodStart(period, now)).quantity.isZero(),
    ).map((period) => firstCloseTime(period, now));
    return times.length > 0 ? [[position.coinId, Math.min(...times)] as const] : [];
  });
  return Object.fromEntries(needs);
}
