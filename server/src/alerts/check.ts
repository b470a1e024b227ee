import { watchedValue } from '@crypto-news/core/alerts/value';
import type { NotificationFacts } from '@crypto-news/core/api/notifications';
import { isoTime, MINUTE } from '@crypto-news/core/time';
import { isNotNull, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import type { MarketSnapshot } from '../market/market';
import type { Addressed } from '../push/notificationLog';
import { lockForCheck } from './locks';
import { alerts, alertSeries, alertSource } from './tables';

/** An "always" alert notifies at most once in this time. */
const REST = MINUTE;

type Crossing = Extract<NotificationFacts, { kind: 'alert' }>;
type Fired = Omit<Crossing, 'kind' | 'isSample'> & { ownerId: string };

/** Two sources disagree on prices, so a new one's first value only sets the side. */
async function followSource(tx: Database, sourceId: string) {
  const [known] = await tx.select().from(alertSource);
  if (known?.sourceId === sourceId) return;
  await tx.delete(alertSource);
  await tx.insert(alertSource).values({ sourceId });
  if (known)
    await tx.update(alerts).set({ side: null, sideAsOf: null }).where(isNotNull(alerts.side));
}

/** A coin that the update left out has no value, though the market keeps its last price. */
async function valuesOf(tx: Database, market: MarketSnapshot, asOf: string) {
  const time = Date.parse(asOf);
  return (await tx.select().from(alertSeries)).flatMap((series) => {
    const isLeftOut = series.coinId !== null && market.coins.get(series.coinId)?.seenAt !== time;
    const value = isLeftOut ? null : watchedValue(series, market);
    return value ? { id: series.id, value: value.toString() } : [];
  });
}

/** Moves each alert to the side that its value is on, and returns the crossings to notify. */
export async function checkAlerts(
  tx: Database,
  market: MarketSnapshot,
  now: number,
): Promise<Addressed[]> {
  const { asOf, sourceId, isSample } = market;
  if (asOf === null) return [];
  await lockForCheck(tx);
  await followSource(tx, sourceId);
  const values = await valuesOf(tx, market, asOf);
  if (values.length === 0) return [];

  // The planner guesses that a third of all alerts cross, and would read the whole table.
  await tx.execute(sql`
    select set_config('enable_' || method, 'off', true)
    from unnest(array['seqscan', 'bitmapscan', 'hashjoin', 'mergejoin']) as method`);
  const columns = sql`ctid as place, lower, upper, side, side_as_of, repeat, last_triggered_at`;
  const { rows } = await tx.execute<Fired>(sql`
    with woken as (
      select place, side, value,
        case when value < lower then 'below' when value > upper then 'above' else 'inside' end as seen,
        (repeat = 'always' and last_triggered_at > ${isoTime(now - REST)}) is true as is_resting
      from unnest(
        ${sql.param(values.map(({ id }) => id))}::integer[],
        ${sql.param(values.map(({ value }) => value))}::numeric[]
      ) as series(id, value)
      cross join lateral (
        select ${columns} from alerts where series_id = series.id and quiet_from >= value
        union all
        select ${columns} from alerts where series_id = series.id and quiet_to <= value
      ) alert
      where side_as_of is null or side_as_of <= ${asOf}
    ), judged as (
      select place, value,
        side is not null and seen <> 'inside' and not is_resting as fires,
        case when side is not null and is_resting then 'inside' else seen end as next_side
      from woken
    ), moved as (
      update alerts set
        side = next_side,
        side_as_of = ${asOf},
        state = case when fires and repeat = 'once' then 'triggered' else state end,
        last_triggered_at = case when fires then ${isoTime(now)} else last_triggered_at end
      from judged
      where alerts.ctid = place and side is distinct from next_side
      returning owner_id, id, type, coin_id, currency, side, lower, upper, value, fires
    )
    select owner_id as "ownerId", id as "alertId", type as "alertType", coin_id as "coinId",
      currency, side, value::float8, case side when 'above' then upper else lower end as bound
    from moved where fires`);

  return rows.map(({ ownerId, ...crossing }) => ({
    ownerId,
    facts: { kind: 'alert', ...crossing, isSample },
  }));
}
