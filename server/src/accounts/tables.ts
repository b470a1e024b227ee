import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';

/** Everything personal belongs to one of these, and is deleted with it. */
export const owners = pgTable('owners', {
  id: uuid().primaryKey().defaultRandom(),
  kind: text({ enum: ['device', 'account'] }).notNull(),
  /** Null for a device. */
  name: text(),
  createdAt: instant().notNull(),
});

export const ownerId = () =>
  uuid()
    .notNull()
    .references(() => owners.id, { onDelete: 'cascade' });

export const tokens = pgTable(
  'tokens',
  {
    hash: text().primaryKey(),
    ownerId: ownerId(),
    /** Such a token works only while the sign-in stand-in is on. */
    isStandIn: boolean().notNull().default(false),
    expiresAt: instant(),
  },
  (table) => [index().on(table.ownerId)],
);
