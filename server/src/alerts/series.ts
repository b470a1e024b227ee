import type { Range, Watched } from '@crypto-news/core/alerts/rule';
import { sideOf, watchedValue } from '@crypto-news/core/alerts/value';
import { and, eq, isNull, not, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import type { MarketSnapshot } from '../market/market';
import { lockForCheck } from './locks';
import { alertSeries } from './tables';

// Scalar subqueries, because the planner would turn `exists` into a scan of every alert.
const isWatched = sql`(coalesce(
  (select 1 from alerts where series_id = alert_series.id and quiet_to is not null order by quiet_to limit 1),
  (select 1 from alerts where series_id = alert_series.id and quiet_from is not null order by quiet_from limit 1)
) is not null)`;

async function seriesIdOf(tx: Database, { type, coinId, currency }: Watched): Promise<number> {
  const [known] = await tx
    .select({ id: alertSeries.id })
    .from(alertSeries)
    .where(
      and(
        coinId === null ? isNull(alertSeries.coinId) : eq(alertSeries.coinId, coinId),
        eq(alertSeries.type, type),
        eq(alertSeries.currency, currency),
      ),
    );
  if (known) return known.id;
  await tx.insert(alertSeries).values({ type, coinId, currency }).onConflictDoNothing();
  return seriesIdOf(tx, { type, coinId, currency });
}

/** The columns that switch an alert on. One that is already outside waits for a crossing. */
export async function startWatching(tx: Database, alert: Watched & Range, market: MarketSnapshot) {
  const value = watchedValue(alert, market);
  return {
    state: 'active' as const,
    isPausedByLimit: false,
    seriesId: await seriesIdOf(tx, alert),
    side: value && sideOf(value, alert),
    sideAsOf: market.asOf ? new Date(market.asOf) : null,
  };
}

export async function watchedCoinIds(db: Database): Promise<string[]> {
  const rows = await db
    .selectDistinct({ coinId: alertSeries.coinId })
    .from(alertSeries)
    .where(isWatched);
  return rows.flatMap(({ coinId }) => coinId ?? []);
}

export const pruneSeries = (db: Database): Promise<void> =>
  db.transaction(async (tx) => {
    await lockForCheck(tx);
    await tx.delete(alertSeries).where(not(isWatched));
  });
