import { DAY } from '@crypto-news/core/time';
import { eq, lte, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { marketEvents } from './tables';

const MOST_A_DAY_PER_CHANNEL = 3;

/** Records a push, unless its channel is spent or its subject was pushed within `restMs`. */
export async function takeAllowance(
  tx: Database,
  event: { channel: string; subject: string; restMs: number },
  now: number,
): Promise<boolean> {
  const { channel, subject, restMs } = event;
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('market events'))`);
  await tx.delete(marketEvents).where(lte(marketEvents.pushedAt, new Date(now - DAY)));
  const today = await tx.select().from(marketEvents).where(eq(marketEvents.channel, channel));
  const isRepeat = today.some(
    (earlier) => earlier.subject === subject && now - earlier.pushedAt.getTime() < restMs,
  );
  if (isRepeat || today.length >= MOST_A_DAY_PER_CHANNEL) return false;
  await tx.insert(marketEvents).values({ channel, subject, pushedAt: new Date(now) });
  return true;
}
