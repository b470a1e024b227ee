import { dateSchema, languageSchema } from '@crypto-news/core/api/common';
import { and, eq, gte, lte, sql, type Column } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../db/database';
import { adCampaigns, adRefusals, ads, adTotals } from './tables';

const daySchema = dateSchema.refine((day) => day >= '1970', 'must be in 1970 or later');

/** Days are UTC, and both ends are included. */
export const reportQuerySchema = z
  .object({ from: daySchema, to: daySchema, campaignId: z.guid(), language: languageSchema })
  .partial();

const rate = (part: number, whole: number) => (whole > 0 ? part / whole : null);

export const withRates = <Counts extends Record<'served' | 'viewable' | 'clicks', number>>(
  counts: Counts,
) => ({
  ...counts,
  viewableRate: rate(counts.viewable, counts.served),
  clickRate: rate(counts.clicks, counts.viewable),
});

export async function queryReport(
  db: Database,
  { from, to, campaignId, language }: z.infer<typeof reportQuerySchema>,
) {
  const inDays = (day: Column) =>
    and(from ? gte(day, from) : undefined, to ? lte(day, to) : undefined);
  const totals = await db
    .select({
      day: adTotals.day,
      campaignId: ads.campaignId,
      campaignName: adCampaigns.name,
      adId: adTotals.adId,
      title: ads.title,
      language: ads.language,
      served: adTotals.served,
      viewable: adTotals.viewable,
      clicks: adTotals.clicks,
      hides: sql<number>`greatest(${adTotals.hides} - ${adTotals.unhides}, 0)`,
      reports: adTotals.reports,
    })
    .from(adTotals)
    .innerJoin(ads, eq(ads.id, adTotals.adId))
    .innerJoin(adCampaigns, eq(adCampaigns.id, ads.campaignId))
    .where(
      and(
        inDays(adTotals.day),
        campaignId ? eq(ads.campaignId, campaignId) : undefined,
        language ? eq(ads.language, language) : undefined,
      ),
    )
    .orderBy(adTotals.day, adCampaigns.name, ads.language, ads.id);
  const refusals = await db
    .select()
    .from(adRefusals)
    .where(inDays(adRefusals.day))
    .orderBy(adRefusals.day, adRefusals.reason);
  const rows = totals.map(withRates);
  return { rows, refusals };
}
