import { z } from 'zod';
import { timeSchema } from './common';

export const CHART_RANGES = ['1d', '7d', '1m', '1y'] as const;
export const chartRangeSchema = z.enum(CHART_RANGES);
export type ChartRange = z.infer<typeof chartRangeSchema>;

/** The error code, with status 404, when the provider has no such data. Asking again won't help. */
export const NOT_OFFERED = 'not-offered';

/** USD, stamped by the start of its period. `low` and `high` always enclose `open` and `close`. */
const candleSchema = z.object({
  time: timeSchema,
  open: z.number(),
  high: z.number(),
  low: z.number(),
  close: z.number(),
});
export type Candle = z.infer<typeof candleSchema>;

/** `GET /coins/:id/chart?range=`. USD, oldest first; either list may be empty. */
export const chartSchema = z.object({
  points: z.array(z.tuple([timeSchema, z.number()])),
  candles: z.array(candleSchema),
  asOf: timeSchema,
});
export type Chart = z.infer<typeof chartSchema>;

/** Price and volume are USD, whatever the pair's other side. */
const exchangeQuoteSchema = z.object({
  exchange: z.string(),
  pair: z.string(),
  price: z.number(),
  volume24h: z.number().nullable(),
});
export type ExchangeQuote = z.infer<typeof exchangeQuoteSchema>;

/** `GET /coins/:id/exchanges`: pairs in which the coin is the base, by volume. */
export const exchangesSchema = z.object({
  exchanges: z.array(exchangeQuoteSchema),
  asOf: timeSchema,
});
