import type { NotificationFacts } from '@crypto-news/core/api/notifications';
import { bigserial, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { ownerId, owners } from '../accounts/tables';
import { instant } from '../db/columns';

export const notifications = pgTable(
  'notifications',
  {
    /** In order of commit, which is what makes it a safe cursor. */
    position: bigserial({ mode: 'number' }).primaryKey(),
    id: uuid().notNull(),
    /** Null for one that goes to everyone. */
    ownerId: uuid().references(() => owners.id, { onDelete: 'cascade' }),
    createdAt: instant().notNull(),
    facts: jsonb().$type<NotificationFacts>().notNull(),
  },
  (table) => [index().on(table.ownerId, table.position)],
);

export const pushTokens = pgTable(
  'push_tokens',
  { token: text().primaryKey(), ownerId: ownerId(), registeredAt: instant().notNull() },
  (table) => [index().on(table.ownerId)],
);
