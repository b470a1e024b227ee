import { sql } from 'drizzle-orm';
import { lockOwner } from '../accounts/lockOwner';
import type { Database } from '../db/database';

// Edits run side by side, and a check runs alone, in whichever server process. So a check never
// judges an alert by bounds that an edit has just replaced, and two checks never fire one twice.

export async function lockForEdit(tx: Database, ...ownerIds: string[]): Promise<void> {
  for (const ownerId of ownerIds) await lockOwner(tx, ownerId);
  await tx.execute(sql`select pg_advisory_xact_lock_shared(hashtext('alerts'))`);
}

export async function lockForCheck(tx: Database): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('alerts'))`);
}
