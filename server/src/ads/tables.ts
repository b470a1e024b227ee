import { AD_EVENT_TYPES, AD_REFUSALS, AD_REPORT_REASONS } from '@crypto-news/core/api/ads';
import { LANGUAGES } from '@crypto-news/core/api/common';
import { boolean, date, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { bytes, instant } from '../db/columns';

/** Nothing is deleted, only archived, so that late events and old reports keep their ad. */
export const adCampaigns = pgTable('ad_campaigns', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  sponsor: text().notNull(),
  state: text({ enum: ['draft', 'active', 'paused', 'archived'] })
    .notNull()
    .default('draft'),
  isFinancial: boolean().notNull().default(false),
  categoryIds: text().array().notNull().default([]),
  startsAt: instant(),
  endsAt: instant(),
  priority: integer().notNull().default(1),
  weight: integer().notNull().default(1),
  dailyCap: integer(),
  totalCap: integer(),
  /** Paced evenly when the campaign has both dates. */
  goalViews: integer(),
  createdAt: instant().notNull().defaultNow(),
});
export type CampaignRow = typeof adCampaigns.$inferSelect;

/** Served at `/ads/images/:id`. */
export const adImages = pgTable('ad_images', {
  id: text().primaryKey(),
  contentType: text().notNull(),
  data: bytes().notNull(),
});

export const ads = pgTable('ads', {
  id: uuid().primaryKey().defaultRandom(),
  campaignId: uuid()
    .notNull()
    .references(() => adCampaigns.id),
  state: text({ enum: ['active', 'paused', 'archived'] })
    .notNull()
    .default('active'),
  language: text({ enum: LANGUAGES }).notNull(),
  title: text().notNull(),
  body: text().notNull(),
  button: text().notNull(),
  link: text().notNull(),
  riskWarning: text(),
  imageId: text().references(() => adImages.id),
  createdAt: instant().notNull().defaultNow(),
});
export type AdRow = typeof ads.$inferSelect;

const adId = () =>
  uuid()
    .notNull()
    .references(() => ads.id);
const count = () => integer().notNull().default(0);

/** What has been counted, so that it counts once. It names no device, and no time of day. */
export const adPlacements = pgTable(
  'ad_placements',
  {
    id: uuid().notNull(),
    type: text({ enum: AD_EVENT_TYPES }).notNull(),
    day: date().notNull(),
    adId: uuid().notNull(),
    reason: text({ enum: AD_REPORT_REASONS }),
  },
  (table) => [primaryKey({ columns: [table.id, table.type] })],
);

export const adTotals = pgTable(
  'ad_totals',
  {
    day: date().notNull(),
    adId: adId(),
    served: count(),
    viewable: count(),
    clicks: count(),
    hides: count(),
    unhides: count(),
    reports: count(),
  },
  (table) => [primaryKey({ columns: [table.adId, table.day] })],
);

export const adRefusals = pgTable(
  'ad_refusals',
  { day: date().notNull(), reason: text({ enum: AD_REFUSALS }).notNull(), count: count() },
  (table) => [primaryKey({ columns: [table.day, table.reason] })],
);

/** The queue of readers' reports. Staff delete an ad's rows once they have dealt with them. */
export const adComplaints = pgTable(
  'ad_complaints',
  {
    adId: adId(),
    reason: text({ enum: AD_REPORT_REASONS }).notNull(),
    count: count(),
    lastDay: date().notNull(),
  },
  (table) => [primaryKey({ columns: [table.adId, table.reason] })],
);
