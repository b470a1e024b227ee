import { eq, ne } from 'drizzle-orm';
import { lockOwner } from '../accounts/lockOwner';
import type { Database } from '../db/database';
import type { Services } from '../services';
import { isStanding } from './entitlement';
import { purchases } from './tables';

type Follow = (tx: Database, ownerId: string) => Promise<unknown>;

export function createBilling(services: Services) {
  const { db, sockets } = services;
  const followers = new Map<string, Follow>();

  /** Every write to an owner's purchases goes through here, and what follows from it commits too. */
  async function change(ownerId: string, write?: (tx: Database) => Promise<unknown>) {
    await db.transaction(async (tx) => {
      await lockOwner(tx, ownerId);
      await write?.(tx);
      await tx
        .update(purchases)
        .set({ wasStanding: isStanding(services) })
        .where(eq(purchases.ownerId, ownerId));
      for (const follow of followers.values()) await follow(tx, ownerId);
    });
    for (const subject of ['entitlement', ...followers.keys()]) {
      sockets.toOwner(ownerId, { type: 'changed', subject });
    }
  }

  return {
    change,
    /** `follow` runs inside each change. The owner's apps are then told to fetch `subject`. */
    onChange: (subject: string, follow: Follow) => void followers.set(subject, follow),
    /** Catches up with purchases that ran out, and with the stand-in going off or on. */
    async settleLapses() {
      const due = await db
        .selectDistinct({ ownerId: purchases.ownerId })
        .from(purchases)
        .where(ne(purchases.wasStanding, isStanding(services)));
      for (const { ownerId } of due) await change(ownerId);
    },
    /** Hands a device's purchases to the account that signed in on it. */
    async adopt(deviceId: string, accountId: string) {
      await change(accountId, (tx) =>
        tx.update(purchases).set({ ownerId: accountId }).where(eq(purchases.ownerId, deviceId)),
      );
    },
  };
}

export type Billing = ReturnType<typeof createBilling>;
