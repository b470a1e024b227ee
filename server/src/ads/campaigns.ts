import { eq, sum } from 'drizzle-orm';
import type { Database } from '../db/database';
import { adCampaigns, ads, adTotals, type AdRow, type CampaignRow } from './tables';

export type Campaign = CampaignRow & { ads: AdRow[]; views: number };

/** Viewable placements so far, by campaign id. */
export async function loadViews(db: Database) {
  const rows = await db
    .select({ id: ads.campaignId, views: sum(adTotals.viewable).mapWith(Number) })
    .from(adTotals)
    .innerJoin(ads, eq(ads.id, adTotals.adId))
    .groupBy(ads.campaignId);
  return new Map(rows.map(({ id, views }) => [id, views]));
}

/** Every campaign in any state, oldest first, as are its ads. */
export async function loadCampaigns(db: Database): Promise<Campaign[]> {
  const views = await loadViews(db);
  const rows = await db
    .select({ campaign: adCampaigns, ad: ads })
    .from(adCampaigns)
    .leftJoin(ads, eq(ads.campaignId, adCampaigns.id))
    .orderBy(adCampaigns.createdAt, adCampaigns.id, ads.createdAt, ads.id);
  const campaigns = new Map<string, Campaign>();
  for (const { campaign, ad } of rows) {
    const { id } = campaign;
    const entry = campaigns.get(id) ?? { ...campaign, ads: [], views: views.get(id) ?? 0 };
    if (ad) entry.ads.push(ad);
    campaigns.set(id, entry);
  }
  return [...campaigns.values()];
}
