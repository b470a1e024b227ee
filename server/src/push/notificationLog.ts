import type {
  Notification,
  NotificationFacts,
  NotificationQuery,
} from '@crypto-news/core/api/notifications';
import { DAY } from '@crypto-news/core/time';
import { and, asc, desc, eq, gt, gte, isNull, lt, or, sql } from 'drizzle-orm';
import { owners } from '../accounts/tables';
import type { Database } from '../db/database';
import { notifications } from './tables';

const KEPT_FOR = 30 * DAY;
const KEPT_PER_OWNER = 10_000;

export interface Addressed {
  /** Null for everyone. */
  ownerId: string | null;
  facts: NotificationFacts;
}

/**
 * Writers take turns until they commit. Otherwise a low position could appear after a reader had
 * moved its cursor past it.
 */
export async function record(tx: Database, entries: (Addressed & { id: string })[], time: string) {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('notifications'))`);
  await tx.execute(sql`
    insert into notifications (id, owner_id, created_at, facts)
    select id, "ownerId", ${time}::timestamptz, facts
    from jsonb_to_recordset(${JSON.stringify(entries)}::jsonb)
      as entry(id uuid, "ownerId" uuid, facts jsonb)`);
}

export async function readLog(db: Database, ownerId: string, { after, limit }: NotificationQuery) {
  const { position, createdAt } = notifications;
  const ownerSince = db.select({ at: owners.createdAt }).from(owners).where(eq(owners.id, ownerId));
  const isForOwner = or(
    eq(notifications.ownerId, ownerId),
    and(isNull(notifications.ownerId), gte(createdAt, ownerSince)),
  );
  const rows = await db
    .select()
    .from(notifications)
    .where(and(isForOwner, gt(position, Number(after ?? 0))))
    .orderBy(after ? asc(position) : desc(position))
    .limit(after ? limit + 1 : limit);
  const page = after ? rows.slice(0, limit) : rows.toReversed();
  return {
    notifications: page.map((row): Notification => ({
      ...row.facts,
      id: row.id,
      createdAt: row.createdAt.toISOString(),
    })),
    cursor: String(page.at(-1)?.position ?? after ?? 0),
    hasMore: rows.length > limit,
  };
}

export async function pruneLog(db: Database, now: number): Promise<void> {
  await db.delete(notifications).where(lt(notifications.createdAt, new Date(now - KEPT_FOR)));
  await db.execute(sql`
    delete from notifications where position in (
      select position from (
        select position, row_number() over (partition by owner_id order by position desc) as place
        from notifications
      ) ranked where place > ${KEPT_PER_OWNER})`);
}
