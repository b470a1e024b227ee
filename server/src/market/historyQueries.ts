import { DAY, HOUR, isoTime, utcDate } from '@crypto-news/core/time';
import { and, eq, gte, lt, not, or, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { floorTo } from './ranges';
import { marketCloses, marketFetches, marketRates } from './tables';

export const hourlySince = (now: number) => floorTo(HOUR, now - 2 * DAY);

export type CloseRow = [coinId: string, time: number, price: number, isDaily: boolean];
export type RateRow = [currency: string, date: string, rate: number];

/** A provider's close replaces one taken from our own polls, and never the other way round. */
export async function saveCloses(
  db: Database,
  sourceId: string,
  rows: CloseRow[],
  origin: 'provider' | 'polls',
) {
  if (rows.length === 0) return;
  const given = rows.map(([coin, time, price, daily]) => ({
    coin,
    time: isoTime(time),
    price,
    daily,
  }));
  await db.execute(sql`
    insert into ${marketCloses} (source_id, coin_id, closed_at, price, is_daily)
    select ${sourceId}, coin, time, price, daily from json_to_recordset(${JSON.stringify(given)})
      as given (coin text, time timestamptz, price float8, daily boolean)
    on conflict (source_id, coin_id, closed_at)
    do update set is_daily = market_closes.is_daily or excluded.is_daily,
      price = ${origin === 'provider' ? sql`excluded.price` : marketCloses.price}`);
}

export async function readCloses(
  db: Database,
  sourceId: string,
  coinId: string,
  from: number,
  now: number,
) {
  const { closedAt, price, isDaily } = marketCloses;
  const rows = await db
    .select({ closedAt, price })
    .from(marketCloses)
    .where(
      and(
        eq(marketCloses.sourceId, sourceId),
        eq(marketCloses.coinId, coinId),
        gte(closedAt, new Date(from)),
        or(isDaily, gte(closedAt, new Date(hourlySince(now)))),
      ),
    )
    .orderBy(closedAt);
  return rows.map((row): [string, number] => [row.closedAt.toISOString(), row.price]);
}

export async function dropOldHourlyCloses(db: Database, now: number) {
  const { closedAt, isDaily } = marketCloses;
  await db.delete(marketCloses).where(and(not(isDaily), lt(closedAt, new Date(hourlySince(now)))));
}

export async function saveRates(db: Database, sourceId: string, rows: RateRow[]) {
  if (rows.length === 0) return;
  const given = rows.map(([currency, day, rate]) => ({ currency, day, rate }));
  await db.execute(sql`
    insert into ${marketRates} (source_id, currency, day, per_usd)
    select ${sourceId}, currency, day, rate from json_to_recordset(${JSON.stringify(given)})
      as given (currency text, day date, rate float8)
    on conflict (source_id, currency, day) do update set per_usd = excluded.per_usd`);
}

export async function readRates(db: Database, sourceId: string, currency: string, from: number) {
  const { day, perUsd } = marketRates;
  const rows = await db
    .select({ day, perUsd })
    .from(marketRates)
    .where(
      and(
        eq(marketRates.sourceId, sourceId),
        eq(marketRates.currency, currency),
        gte(day, utcDate(from)),
      ),
    )
    .orderBy(day);
  return rows.map((row): [string, number] => [row.day, row.perUsd]);
}

interface Stretch {
  since: number;
  until: number;
}

export async function readFetched(db: Database, sourceId: string, series: string) {
  const [row] = await db
    .select()
    .from(marketFetches)
    .where(and(eq(marketFetches.sourceId, sourceId), eq(marketFetches.series, series)));
  return row && { since: row.since.getTime(), until: row.until.getTime() };
}

export async function saveFetched(
  db: Database,
  sourceId: string,
  series: string,
  stretch: Stretch,
) {
  const set = { since: new Date(stretch.since), until: new Date(stretch.until) };
  await db
    .insert(marketFetches)
    .values({ sourceId, series, ...set })
    .onConflictDoUpdate({ target: [marketFetches.sourceId, marketFetches.series], set });
}
