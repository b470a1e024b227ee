import { Decimal, divide } from '../money/decimal';
import { DAY } from '../time';
import { indexAt } from './order';

/** Oldest first. */
export type Series = readonly (readonly [stamp: string, value: string | number])[];

/** Units per USD by UTC date, for each currency. */
export type RateSeries = Readonly<Record<string, Series | undefined>>;

const MAX_RATE_AGE = 7 * DAY;
const ONE = new Decimal(1);

/** Multipliers into one fiat currency. Null stands for a rate that we do not have. */
export interface Converter {
  /** At the reference rates of the UTC date of `time`. */
  from(currency: string, time: number): Decimal | null;
  /** At the newest rate. */
  fromUsdNow: Decimal | null;
}

export function converterTo(target: string, rates: RateSeries): Converter {
  const tables = new Map<string, { days: number[]; factors: Map<number, Decimal | null> }>();

  function tableOf(currency: string) {
    let table = tables.get(currency);
    if (!table) {
      table = {
        days: (rates[currency] ?? []).map(([date]) => Date.parse(date)),
        factors: new Map(),
      };
      tables.set(currency, table);
    }
    return table;
  }

  function perUsd(currency: string, day: number) {
    if (currency === 'USD') return ONE;
    const { days } = tableOf(currency);
    const index = indexAt(days, day, Number);
    const rate = rates[currency]?.[index]?.[1];
    return rate !== undefined && day - (days[index] ?? 0) <= MAX_RATE_AGE
      ? new Decimal(rate)
      : null;
  }

  function factorOn(currency: string, day: number) {
    const sourceRate = perUsd(currency, day);
    const targetRate = perUsd(target, day);
    if (!sourceRate || !targetRate) return null;
    return sourceRate === ONE ? targetRate : divide(targetRate, sourceRate);
  }

  const newestRate = target === 'USD' ? 1 : rates[target]?.at(-1)?.[1];
  return {
    fromUsdNow: newestRate === undefined ? null : new Decimal(newestRate),
    from(currency, time) {
      if (currency === target) return ONE;
      // Dividing is the dear step, so it is done once a day and not once a trade.
      const { factors } = tableOf(currency);
      const dayNumber = Math.floor(time / DAY);
      let factor = factors.get(dayNumber);
      if (factor === undefined)
        factors.set(dayNumber, (factor = factorOn(currency, dayNumber * DAY)));
      return factor;
    },
  };
}

/** The start of the first day whose rate may count for something that happened at `time`. */
export const firstRateTime = (time: number): number => Math.floor(time / DAY) * DAY - MAX_RATE_AGE;
