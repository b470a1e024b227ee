import { utcDate } from '@crypto-news/core/time';
import { z } from 'zod';
import type { Point } from '../source';

const NOT_MONEY = /^(USD|X(A[GU]|B[A-D]|DR|P[DT]|SU|TS|UA|XX))$/;
/** Rate providers also list Bitcoin, metals and bookkeeping units. */
const CURRENCIES = new Set(Intl.supportedValuesOf('currency').filter((c) => !NOT_MONEY.test(c)));
export const isForeignCurrency = (code: string) => CURRENCIES.has(code);

/** Some providers write their numbers as text. */
const number = z.preprocess(
  (value) => (typeof value === 'string' && value.trim() ? Number(value) : value),
  z.number(),
);
const positive = number.refine((value) => value > 0, 'must be above 0');
const signedFigure = number.nullable().catch(null);
/** Providers write 0 for what they don't know. */
const figure = positive.nullable().catch(null);
const text = (most: number) => z.string().trim().min(1).max(most);

/** 1e11 is 1973 in milliseconds, and the year 5138 in seconds. */
const LEAST_MILLISECONDS = 1e11;
const time = z.union(
  [
    positive
      .refine((value) => value < 1e14)
      .transform((value) => Math.round(value < LEAST_MILLISECONDS ? value * 1000 : value)),
    z.iso.datetime({ offset: true }).transform(Date.parse),
    z.iso.datetime({ local: true }).transform((value) => Date.parse(`${value}Z`)),
    z.iso.date().transform(Date.parse),
  ],
  'must be an ISO 8601 time, or seconds or milliseconds since 1970',
);
export const optionalTime = time.optional().catch(undefined);
export const providerName = text(60).optional().catch(undefined);

const id = z.union([text(128), z.int().transform(String)], 'must be text or a whole number');

export const coinRow = z.object({
  id,
  providerId: id.optional(),
  symbol: text(40).toUpperCase(),
  name: text(200),
  rank: positive.pipe(z.int()).nullable().catch(null),
  price: number.nullish().transform((price) => (price && price > 0 ? price : null)),
  change1h: signedFigure,
  change24h: signedFigure,
  change7d: signedFigure,
  marketCap: figure,
  volume24h: number
    .refine((value) => value >= 0)
    .nullable()
    .catch(null),
  supply: figure,
  asOf: optionalTime,
});

export const globalRow = z
  .object({
    totalMarketCap: figure,
    btcDominance: positive
      .refine((share) => share <= 100)
      .nullable()
      .catch(null),
    updatedAt: optionalTime,
  })
  .refine((row) => row.totalMarketCap ?? row.btcDominance, 'needs totalMarketCap or btcDominance');

export const ratesRow = z
  .object({
    date: optionalTime,
    base: z.string().toUpperCase().default('USD'),
    rates: z.record(z.string(), figure),
  })
  .transform(({ date, base, rates: given }, context) => {
    const perBase = new Map(Object.entries(given).map(([code, n]) => [code.toUpperCase(), n]));
    const usd = perBase.set(base, 1).get('USD');
    const rates = [...perBase].flatMap(([code, rate]) =>
      usd && rate && isForeignCurrency(code) ? [[code, rate / usd] as const] : [],
    );
    if (rates.length === 0) context.addIssue('rates: holds no currency that converts to USD');
    return { date, rates: Object.fromEntries(rates) };
  });

/** Takes `[first, second]` as well as an object with those fields. */
const pair = (first: string, second: string) => (row: unknown) =>
  Array.isArray(row) ? { [first]: row[0], [second]: row[1] } : row;

export const pointRow = z
  .preprocess(pair('time', 'price'), z.object({ time, price: positive }))
  .transform((row): Point => [row.time, row.price]);

export const pastRateRow = z
  .preprocess(pair('date', 'rate'), z.object({ date: time, rate: positive }))
  .transform((row): [string, number] => [utcDate(row.date), row.rate]);

export const candleRow = z.object({
  time,
  open: positive,
  high: positive,
  low: positive,
  close: positive,
});

export const exchangeRow = z.object({
  exchange: text(80),
  pair: text(60),
  price: positive,
  volume24h: figure,
  /** The provider's id of the pair's base coin. Without it, the pair's first ticker decides. */
  baseId: id.nullish(),
});
