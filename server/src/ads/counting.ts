import { AD_EVENT_MAX_AGE, type AdEvent, type AdEventReceipt } from '@crypto-news/core/api/ads';
import { HOUR, utcDate } from '@crypto-news/core/time';
import { sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { adRefusals } from './tables';

/** For a tap that came a little after its view, and for servers whose clocks differ. */
const PRUNING_GRACE = HOUR;

/** Each placement and type once and in a fixed order, with a view for each tap that has none. */
function withImpliedViews(events: AdEvent[]) {
  const unique = new Map<string, AdEvent>();
  const add = (event: AdEvent) => {
    const key = event.placementId.toLowerCase() + event.type;
    if (!unique.has(key)) unique.set(key, event);
  };
  events.forEach(add);
  for (const event of events) if (event.type === 'click') add({ ...event, type: 'viewable' });
  return [...unique.keys()].sort().flatMap((key) => unique.get(key) ?? []);
}

/**
 * Marks and totals move in one statement, so a crash leaves both or neither, and the key lets only
 * one of two simultaneous copies through. Rows are locked in order, so batches cannot deadlock.
 * Returns how many events of each type were new.
 */
export async function countEvents(db: Database, given: AdEvent[]) {
  if (given.length === 0) return [];
  const events = withImpliedViews(given);
  const column = (pick: (event: AdEvent) => string | undefined) =>
    `{${events.map((event) => pick(event) ?? 'null').join()}}`;
  const { rows } = await db.execute<{ type: AdEvent['type']; count: number }>(sql`
    with marked as (
      insert into ad_placements (id, type, day, ad_id, reason)
      select * from unnest(
        ${column(({ placementId }) => placementId)}::uuid[],
        ${column(({ type }) => type)}::text[],
        ${column(({ at }) => at.slice(0, 10))}::date[],
        ${column(({ adId }) => adId)}::uuid[],
        ${column(({ reason }) => reason)}::text[]
      )
      on conflict do nothing returning ad_id, day, type, reason
    ), fresh as (
      select ad_id, day, type, reason, count(*) as count from marked group by 1, 2, 3, 4
    ), totals as (
      insert into ad_totals as t (ad_id, day, served, viewable, clicks, hides, unhides, reports)
      select ad_id, day,
        sum(count * (type = 'served')::int), sum(count * (type = 'viewable')::int),
        sum(count * (type = 'click')::int), sum(count * (type = 'hide')::int),
        sum(count * (type = 'unhide')::int), sum(count * (type = 'report')::int)
      from fresh group by 1, 2 order by 1, 2
      on conflict (ad_id, day) do update set
        served = t.served + excluded.served, viewable = t.viewable + excluded.viewable,
        clicks = t.clicks + excluded.clicks, hides = t.hides + excluded.hides,
        unhides = t.unhides + excluded.unhides, reports = t.reports + excluded.reports
    ), complaints as (
      insert into ad_complaints as c (ad_id, reason, count, last_day)
      select ad_id, reason, sum(count), max(day) from fresh where type = 'report'
      group by 1, 2 order by 1, 2
      on conflict (ad_id, reason) do update set
        count = c.count + excluded.count, last_day = greatest(c.last_day, excluded.last_day)
    )
    select type, sum(count)::int as count from fresh group by type`);
  return rows;
}

export async function countRefusals(db: Database, refused: AdEventReceipt['refused'], now: number) {
  if (refused.length === 0) return;
  const rows = [...new Set(refused.map(({ reason }) => reason))].sort().map((reason) => ({
    day: utcDate(now),
    reason,
    count: refused.filter((refusal) => refusal.reason === reason).length,
  }));
  await db
    .insert(adRefusals)
    .values(rows)
    .onConflictDoUpdate({
      target: [adRefusals.day, adRefusals.reason],
      set: { count: sql`${adRefusals.count} + excluded.count` },
    });
}

/** Forgets a placement only whole, and only once every event of it would be refused as too old. */
export async function prunePlacements(db: Database, now: number) {
  const oldestKept = utcDate(now - AD_EVENT_MAX_AGE - PRUNING_GRACE);
  await db.execute(sql`
    delete from ad_placements old where day < ${oldestKept} and not exists (
      select from ad_placements newer where newer.id = old.id and newer.day >= ${oldestKept}
    )`);
}
