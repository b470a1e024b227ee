import { z } from 'zod';
import { coinIdSchema, dateSchema, fiatSchema, timeSchema } from './common';

/** Market figures are USD, and null when unknown. */
const figure = z.number().nullable();

export const coinSchema = z.object({
  id: coinIdSchema,
  symbol: z.string(),
  name: z.string(),
  rank: z.int(),
  price: figure,
  change1h: figure,
  change24h: figure,
  change7d: figure,
  marketCap: figure,
  volume24h: figure,
  supply: figure,
  iconUrl: z.string().nullable(),
  /** Present when this coin's figures are older than its list's. */
  asOf: timeSchema.optional(),
});
export type Coin = z.infer<typeof coinSchema>;

export const coinListSchema = z.object({
  coins: z.array(coinSchema),
  /** Null until the first update arrives. */
  asOf: timeSchema.nullable(),
  /** The provider's name, for display. */
  source: z.string(),
  /** Changes with the provider, so that data of two sources never mix. */
  sourceId: z.string(),
  isSample: z.boolean(),
  /** How often the top coins and the coins with alerts are refreshed. */
  refreshSeconds: z.number(),
});
export type CoinList = z.infer<typeof coinListSchema>;

export const marketGlobalSchema = z.object({
  totalMarketCap: figure,
  btcDominance: figure,
  updatedAt: timeSchema.nullable(),
});
export type MarketGlobal = z.infer<typeof marketGlobalSchema>;

/** Units per USD. */
export const ratesSchema = z.object({
  date: dateSchema.nullable(),
  rates: z.record(fiatSchema, z.number()),
});
export type Rates = z.infer<typeof ratesSchema>;

/** Oldest first. `isComplete` is false when the provider failed and asking again may give more. */
export const rateHistorySchema = z.object({
  rates: z.array(z.tuple([dateSchema, z.number()])),
  isComplete: z.boolean(),
});
export type RateHistory = z.infer<typeof rateHistorySchema>;

/** Oldest first, stamped by the instant of closing: daily, and hourly for the last two days. */
export const closesSchema = z.object({
  closes: z.array(z.tuple([timeSchema, z.number()])),
  isComplete: z.boolean(),
});
export type Closes = z.infer<typeof closesSchema>;

/** The figures that changed since `previousAsOf`. An app that holds another time fetches the list. */
export const tickSchema = z.object({
  type: z.literal('tick'),
  sourceId: z.string(),
  asOf: timeSchema,
  previousAsOf: timeSchema.nullable(),
  /** Id, price, change over 1 h, 24 h and 7 d, market cap, volume. */
  coins: z.array(z.tuple([z.string(), figure, figure, figure, figure, figure, figure])),
  /** Coins that this update left out, each with the time of its figures. The rest are as of now. */
  stale: z.array(z.object({ asOf: timeSchema, ids: z.array(z.string()) })),
  /** Id and new rank. Among thousands of coins some swap places at nearly every update. */
  ranks: z.array(z.tuple([z.string(), z.int()])).optional(),
  global: marketGlobalSchema,
  /** The coins listed, their names or the rates changed, which a tick does not carry. */
  hasListChanged: z.boolean(),
});
export type Tick = z.infer<typeof tickSchema>;
