import { DAY } from '@crypto-news/core/time';
import { and, eq, lt } from 'drizzle-orm';
import type { Database } from '../db/database';
import { alertEdits, alerts, deletedAlerts } from './tables';

/** Far longer than any phone holds on to a save that it could not confirm. */
const MARKERS_KEPT_FOR = 365 * DAY;

export const isAlert = (ownerId: string, id: string) =>
  and(eq(alerts.ownerId, ownerId), eq(alerts.id, id));

/** Oldest first. */
export const listAlerts = (db: Database, ownerId: string) =>
  db.select().from(alerts).where(eq(alerts.ownerId, ownerId)).orderBy(alerts.createdAt, alerts.id);

export async function pruneMarkers(db: Database, now: number): Promise<void> {
  for (const table of [alertEdits, deletedAlerts]) {
    await db.delete(table).where(lt(table.at, new Date(now - MARKERS_KEPT_FOR)));
  }
}
