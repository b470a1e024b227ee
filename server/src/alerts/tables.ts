import { ALERT_REPEATS, ALERT_STATES, ALERT_TYPES } from '@crypto-news/core/alerts/rule';
import { SIDES } from '@crypto-news/core/alerts/value';
import { isNotNull, sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  numeric,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { ownerId } from '../accounts/tables';
import { instant } from '../db/columns';

const watched = () => ({
  type: text({ enum: ALERT_TYPES }).notNull(),
  coinId: text(),
  currency: text().notNull(),
});

/** Each figure that alerts follow, so that a check works out only those, once each. */
export const alertSeries = pgTable(
  'alert_series',
  { id: integer().primaryKey().generatedAlwaysAsIdentity(), ...watched() },
  (table) => [
    unique('alert_series_key').on(table.coinId, table.type, table.currency).nullsNotDistinct(),
  ],
);

/** Keyed by owner too, so that no request can name another owner's alert. */
export const alerts = pgTable(
  'alerts',
  {
    ownerId: ownerId(),
    id: uuid().notNull(),
    editId: uuid().notNull(),
    ...watched(),
    lower: numeric(),
    upper: numeric(),
    repeat: text({ enum: ALERT_REPEATS }).notNull(),
    state: text({ enum: ALERT_STATES }).notNull(),
    isPausedByLimit: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    lastTriggeredAt: instant(),

    // The rest has meaning only while the alert is active.
    seriesId: integer(),
    /** Null until the first value. A crossing that waits for its minute to end leaves `inside`. */
    side: text({ enum: SIDES }),
    /** The time of the update that set the side. An older update must not move it. */
    sideAsOf: instant(),
    /** Strictly between these two the side cannot change, so a check never reads the alert. */
    quietFrom: numeric().generatedAlwaysAs(
      sql`case when state <> 'active' then null when side = 'inside' then lower when side = 'above' then upper end`,
    ),
    quietTo: numeric().generatedAlwaysAs(
      sql`case when state <> 'active' then null when side = 'inside' then upper when side = 'below' then lower when side is null then 0 end`,
    ),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.id] }),
    index('alerts_quiet_from')
      .on(table.seriesId, table.quietFrom)
      .where(isNotNull(table.quietFrom)),
    index('alerts_quiet_to').on(table.seriesId, table.quietTo).where(isNotNull(table.quietTo)),
  ],
);
export type AlertRow = typeof alerts.$inferSelect;

const marker = () => ({ ownerId: ownerId(), alertId: uuid().notNull(), at: instant().notNull() });

/** The saves that were applied, so that one that arrives again is known. */
export const alertEdits = pgTable(
  'alert_edits',
  { ...marker(), editId: uuid().notNull() },
  (table) => [primaryKey({ columns: [table.ownerId, table.alertId, table.editId] })],
);

/** Keeps a late save from bringing an alert back. */
export const deletedAlerts = pgTable('deleted_alerts', marker(), (table) => [
  primaryKey({ columns: [table.ownerId, table.alertId] }),
]);

/** One row: the market source whose values set the sides. */
export const alertSource = pgTable('alert_source', { sourceId: text().primaryKey() });
