import type { Database } from '../../db/database';
import { sourceHealth } from '../tables';
import type { Source } from './sourcesFile';

/** The sources, each with what its last request showed. One never asked has no health. */
export async function withHealth(db: Database, sources: Source[]) {
  const rows = new Map((await db.select().from(sourceHealth)).map((row) => [row.feedUrl, row]));
  return sources.map((source) => ({ ...source, health: rows.get(source.feedUrl) }));
}
export type SourceWithHealth = Awaited<ReturnType<typeof withHealth>>[number];

export const saveHealth = (db: Database, health: typeof sourceHealth.$inferInsert) =>
  db
    .insert(sourceHealth)
    .values(health)
    .onConflictDoUpdate({ target: sourceHealth.feedUrl, set: health });
