import { eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import { unauthorized } from './guards';
import { owners } from './tables';

/** Makes one owner's transactions take turns, so that a count stays true until the commit. */
export async function lockOwner(tx: Database, ownerId: string): Promise<void> {
  const [owner] = await tx
    .select({ id: owners.id })
    .from(owners)
    .where(eq(owners.id, ownerId))
    .for('no key update');
  if (!owner) throw unauthorized();
}
