import type { Ad } from '@crypto-news/core/api/ads';
import { HOUR } from '@crypto-news/core/time';
import type { Campaign } from './campaigns';
import { activeAds, whyNotShowing } from './status';

/** Also the longest that a phone without a connection goes on showing a stopped campaign. */
export const CATALOG_LIFETIME = HOUR;

/** A campaign is listed shortly before it starts, and each phone then starts it on time. */
export function isListed(campaign: Campaign, now: number): boolean {
  const start = campaign.startsAt?.getTime() ?? now;
  return (
    start < now + CATALOG_LIFETIME && whyNotShowing(campaign, Math.max(start, now)).length === 0
  );
}

/** Field by field, since the catalogue is public and a campaign's name and goal are not. */
export const toCatalogAds = (campaign: Campaign): Ad[] =>
  activeAds(campaign).map((ad) => ({
    id: ad.id,
    campaignId: campaign.id,
    language: ad.language,
    sponsor: campaign.sponsor,
    title: ad.title,
    body: ad.body,
    button: ad.button,
    link: ad.link,
    imageUrl: ad.imageId && `/ads/images/${ad.imageId}`,
    isFinancial: campaign.isFinancial,
    riskWarning: ad.riskWarning || null,
    categoryIds: campaign.categoryIds,
    startsAt: campaign.startsAt?.toISOString() ?? null,
    endsAt: campaign.endsAt?.toISOString() ?? null,
    priority: campaign.priority,
    weight: campaign.weight,
    dailyCap: campaign.dailyCap,
    totalCap: campaign.totalCap,
  }));
