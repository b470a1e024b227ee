import { z } from 'zod';
import { adLinkSchema } from '../ads/link';
import { DAY } from '../time';
import { languageSchema, timeSchema } from './common';

/** In characters. The first four are OpenRTB Native's. */
export const AD_TEXT_LIMITS = { title: 90, body: 140, button: 15, sponsor: 25, riskWarning: 600 };
export const MAX_DAILY_CAP = 100;

const text = (field: keyof typeof AD_TEXT_LIMITS) =>
  z.string().refine((value) => value.trim() !== '' && [...value].length <= AD_TEXT_LIMITS[field], {
    error: `must have 1 to ${AD_TEXT_LIMITS[field]} characters`,
  });

/** One ad in one language, with its campaign's rules. */
export const adSchema = z
  .object({
    id: z.uuid(),
    campaignId: z.uuid(),
    language: languageSchema,
    sponsor: text('sponsor'),
    title: text('title'),
    body: text('body'),
    button: text('button'),
    link: adLinkSchema,
    /** A path on our own server, so that no third party learns of a view. */
    imageUrl: z
      .string()
      .regex(/^\/ads\/images\/[\w-][\w.-]*$/)
      .nullable(),
    isFinancial: z.boolean(),
    riskWarning: text('riskWarning').nullable(),
    /** Empty for every feed. */
    categoryIds: z.array(z.string()),
    startsAt: timeSchema.nullable(),
    endsAt: timeSchema.nullable(),
    /** The highest priority that has something to show takes the slot; weights share it out. */
    priority: z.int(),
    weight: z.int().positive(),
    /** Views of the campaign on one phone: in any 24 hours, and in all. */
    dailyCap: z.int().positive().max(MAX_DAILY_CAP).nullable(),
    totalCap: z.int().positive().nullable(),
  })
  .refine((ad) => !ad.isFinancial || ad.riskWarning !== null, {
    path: ['riskWarning'],
    error: 'is needed for a financial promotion',
  });
export type Ad = z.infer<typeof adSchema>;

/** `GET /ads/catalog?language=`. An ad that cannot be read is dropped alone. */
export const adCatalogSchema = z.object({
  ads: z
    .array(z.unknown())
    .transform((ads) => ads.flatMap((ad) => adSchema.safeParse(ad).data ?? [])),
  expiresAt: timeSchema,
});
export type AdCatalog = z.infer<typeof adCatalogSchema>;

/** `unhide` takes back the same placement's `hide`. */
export const AD_EVENT_TYPES = ['served', 'viewable', 'click', 'hide', 'unhide', 'report'] as const;
export const AD_REPORT_REASONS = [
  'scam',
  'misleading',
  'offensive',
  'irrelevant',
  'other',
] as const;
export type AdReportReason = (typeof AD_REPORT_REASONS)[number];

export const AD_EVENT_BATCH_LIMIT = 1000;
export const AD_EVENT_MAX_AGE = 7 * DAY;

/** One of the `events` of `POST /ads/events`. Each type counts once per placement. */
export const adEventSchema = z
  .object({
    placementId: z.guid(),
    adId: z.string(),
    type: z.enum(AD_EVENT_TYPES),
    at: timeSchema,
    reason: z.enum(AD_REPORT_REASONS).optional(),
  })
  .refine((event) => event.type !== 'report' || event.reason !== undefined);
export type AdEvent = z.infer<typeof adEventSchema>;

export const AD_REFUSALS = ['malformed', 'unknown-ad', 'too-old', 'in-future', 'flood'] as const;

/** A 200 settles the whole batch: none of it needs sending again. */
export const adEventReceiptSchema = z.object({
  accepted: z.int(),
  refused: z.array(z.object({ index: z.int(), reason: z.enum(AD_REFUSALS) })),
});
export type AdEventReceipt = z.infer<typeof adEventReceiptSchema>;
