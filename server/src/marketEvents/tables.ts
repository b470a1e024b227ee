import { pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';

/** What was pushed in the last day: it holds the daily limits, and stops repeats. */
export const marketEvents = pgTable('market_events', {
  /** A coin's id, or the id of the article that stood for a story. */
  subject: text().notNull(),
  /** Each has a daily limit of its own: `move`, or a story's language. */
  channel: text().notNull(),
  pushedAt: instant().notNull(),
});
