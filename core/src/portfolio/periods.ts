import { ZERO } from '../money/decimal';
import { DAY, HOUR } from '../time';
import { closeAt } from './closes';
import { percentOf, worth, type Known } from './figures';
import { totalsAt, type Position, type Totals } from './ledger';
import type { Converter, Series } from './rates';

export const PERIODS = ['24h', '7d', '30d', '1y', 'all'] as const;
export type Period = (typeof PERIODS)[number];

const DAILY = { step: DAY, maxCloseAge: 48 * HOUR };
const SPANS = {
  '24h': { length: DAY, step: HOUR, maxCloseAge: 2 * HOUR },
  '7d': { length: 7 * DAY, ...DAILY },
  '30d': { length: 30 * DAY, ...DAILY },
  '1y': { length: 365 * DAY, ...DAILY },
  all: { length: Infinity, ...DAILY },
};

/** "All" starts at -Infinity, before any trade. */
export function periodStart(period: Period, now: number): number {
  const { length, step } = SPANS[period];
  return Math.ceil((now - length) / step) * step;
}

/** The time of the oldest close that may value the holdings at the period's start. */
export const firstCloseTime = (period: Period, now: number): number =>
  periodStart(period, now) - SPANS[period].maxCloseAge;

export interface PeriodReturn {
  gain: Known;
  /** Over the start value. */
  returnPct: Known;
  /** Over the start value plus the period's buys. */
  onInvestedPct: Known;
  hasBuys: boolean;
  /** The coins that lack a price, a close or a rate, and so leave the period unknown. */
  unknownCoinIds: string[];
}

export interface Holding {
  position: Position;
  totals: Totals;
  value: Known;
}

export function periodReturn(
  period: Period,
  holdings: Holding[],
  converter: Converter,
  { now, closesOf }: { now: number; closesOf(coinId: string): Series | undefined },
): PeriodReturn {
  const start = periodStart(period, now);
  const fromUsd = period === 'all' ? null : converter.from('USD', start);
  const unknownCoinIds = [];
  let [gain, startValue, buys] = [ZERO, ZERO, ZERO];

  for (const { position, totals, value } of holdings) {
    const before = totalsAt(position, start);
    const close = closeAt(closesOf(position.coinId) ?? [], start, SPANS[period].maxCloseAge);
    const valueBefore = worth(before.quantity, close, fromUsd);
    if (!value || !valueBefore || totals.unconverted > before.unconverted) {
      unknownCoinIds.push(position.coinId);
      continue;
    }
    const bought = totals.buys.minus(before.buys);
    const sold = totals.sells.minus(before.sells);
    gain = gain.plus(value).minus(valueBefore).plus(sold).minus(bought);
    startValue = startValue.plus(valueBefore);
    buys = buys.plus(bought);
  }

  const knownGain = unknownCoinIds.length === 0 ? gain : null;
  return {
    gain: knownGain,
    returnPct: percentOf(knownGain, startValue),
    onInvestedPct: percentOf(knownGain, startValue.plus(buys)),
    hasBuys: !buys.isZero(),
    unknownCoinIds,
  };
}
