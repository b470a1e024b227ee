import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import { bytes, instant } from '../db/columns';

/** The last update of each source, as gzipped JSON: it is only ever read and written whole. */
export const marketSnapshots = pgTable('market_snapshots', {
  sourceId: text().primaryKey(),
  asOf: instant().notNull(),
  content: bytes().notNull(),
});

export const marketCloses = pgTable(
  'market_closes',
  {
    sourceId: text().notNull(),
    coinId: text().notNull(),
    closedAt: instant().notNull(),
    price: doublePrecision().notNull(),
    /** Daily closes are kept for good, and hourly ones for two days. */
    isDaily: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.sourceId, table.coinId, table.closedAt] }),
    index('market_closes_hourly')
      .on(table.closedAt)
      .where(sql`not is_daily`),
  ],
);

export const marketRates = pgTable(
  'market_rates',
  {
    sourceId: text().notNull(),
    currency: text().notNull(),
    day: date().notNull(),
    perUsd: doublePrecision().notNull(),
  },
  (table) => [primaryKey({ columns: [table.sourceId, table.currency, table.day] })],
);

/** The stretch of each series that the source has been asked for, so that it is asked once. */
export const marketFetches = pgTable(
  'market_fetches',
  {
    sourceId: text().notNull(),
    series: text().notNull(),
    since: instant().notNull(),
    until: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.sourceId, table.series] })],
);

/** Calls made on phones' behalf, counted here so that restarts and other processes share them. */
export const marketShares = pgTable('market_shares', {
  name: text().primaryKey(),
  minute: bigint({ mode: 'number' }).notNull(),
  inMinute: integer().notNull(),
  day: integer().notNull(),
  inDay: integer().notNull(),
});
