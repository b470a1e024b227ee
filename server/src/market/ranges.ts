import type { ChartRange } from '@crypto-news/core/api/chart';
import { DAY, HOUR, MINUTE } from '@crypto-news/core/time';

/** A chart's length, the width of its candles, and how long one answer serves everyone. */
export const RANGES: Record<ChartRange, { span: number; candle: number; freshFor: number }> = {
  '1d': { span: DAY, candle: 30 * MINUTE, freshFor: 5 * MINUTE },
  '7d': { span: 7 * DAY, candle: 4 * HOUR, freshFor: 30 * MINUTE },
  '1m': { span: 30 * DAY, candle: DAY, freshFor: 2 * HOUR },
  '1y': { span: 365 * DAY, candle: 7 * DAY, freshFor: 12 * HOUR },
};

export const floorTo = (step: number, time: number) => Math.floor(time / step) * step;
export const ceilTo = (step: number, time: number) => Math.ceil(time / step) * step;

/** The whole multiples of `step` between two times, both included. */
export function multiples(step: number, from: number, to: number) {
  const first = ceilTo(step, from);
  const length = Math.floor((to - first) / step) + 1;
  return Array.from({ length }, (_, index) => first + index * step);
}
