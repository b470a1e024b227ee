import { PLAN_IDS } from '@crypto-news/core/api/billing';
import { boolean, index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { ownerId } from '../accounts/tables';
import { instant } from '../db/columns';

/** A subscription, across its renewals. Its key has no owner in it: one purchase serves one. */
export const purchases = pgTable(
  'purchases',
  {
    store: text({ enum: ['local', 'apple', 'google'] }).notNull(),
    /** The store's own id for the subscription. */
    id: text().notNull(),
    ownerId: ownerId(),
    plan: text({ enum: PLAN_IDS }).notNull(),
    isTrial: boolean().notNull(),
    expiresAt: instant().notNull(),
    /** Later than `expiresAt` while a store has yet to say whether it was renewed. */
    standsUntil: instant().notNull(),
    /** Whether it stood when its owner's rights were last settled. */
    wasStanding: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.store, table.id] }), index().on(table.ownerId)],
);
