import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import type { Ad, AdCatalog } from '../api/ads';
import type { Language } from '../api/common';
import { viewsOf, type AdHistory } from './history';

/** Everything that a choice may depend on. */
export interface AdContext {
  now: number;
  language: Language;
  /** The feed's category chip, or null in a mixed feed. */
  categoryId: string | null;
  isBesideImportant: boolean;
  history: AdHistory;
  /** Ids of ads, or of whole campaigns, that the reader hid or reported. */
  hiddenIds: readonly string[];
  /** The campaign of each other card that is drawn and not yet viewed: each holds a view of its cap. */
  waitingCampaignIds?: readonly string[];
}

export interface AdChoice {
  ad: Ad;
  /** For "Why this ad". The views are those before this one; `today` is the last 24 hours. */
  reasons: {
    language: Language;
    /** Null when the category played no part. */
    categoryId: string | null;
    /** How many campaigns were in the draw, this one included. */
    campaignsInDraw: number;
    viewsToday: number;
    dailyCap: number | null;
    viewsInAll: number;
    totalCap: number | null;
  };
}

function suitsSlot(ad: Ad, { language, categoryId, isBesideImportant, hiddenIds }: AdContext) {
  return (
    ad.language === language &&
    (ad.categoryIds.length === 0 || (categoryId !== null && ad.categoryIds.includes(categoryId))) &&
    !(ad.isFinancial && isBesideImportant) &&
    !hiddenIds.includes(ad.id) &&
    !hiddenIds.includes(ad.campaignId)
  );
}

// Parsing dates would otherwise be most of the cost of a choice.
const parsedDates = new WeakMap<Ad, { start: number; end: number }>();

function isInDates(ad: Ad, now: number) {
  let dates = parsedDates.get(ad);
  if (!dates) {
    dates = {
      start: ad.startsAt === null ? -Infinity : Date.parse(ad.startsAt),
      end: ad.endsAt === null ? Infinity : Date.parse(ad.endsAt),
    };
    parsedDates.set(ad, dates);
  }
  return dates.start <= now && now < dates.end;
}

function isUnderCaps(ad: Ad, { history, now, waitingCampaignIds = [] }: AdContext) {
  if (ad.dailyCap === null && ad.totalCap === null) return true;
  const { viewsToday, viewsInAll } = viewsOf(history, ad.campaignId, now);
  const waiting = waitingCampaignIds.filter((id) => id === ad.campaignId).length;
  return (
    viewsToday + waiting < (ad.dailyCap ?? Infinity) &&
    viewsInAll + waiting < (ad.totalCap ?? Infinity)
  );
}

/** Ask again before drawing a card that was chosen earlier and has not been viewed. */
export const mayShow = (ad: Ad, context: AdContext): boolean =>
  suitsSlot(ad, context) && isInDates(ad, context.now) && isUnderCaps(ad, context);

/** The ads that may show, by campaign, of the highest priority that has any. */
function findCandidates(ads: Ad[], context: AdContext) {
  const campaigns = new Map<string, [Ad, ...Ad[]]>();
  let priority = -Infinity;
  for (const ad of ads) {
    if (ad.priority < priority || !mayShow(ad, context)) continue;
    if (ad.priority > priority) campaigns.clear();
    priority = ad.priority;
    const siblings = campaigns.get(ad.campaignId);
    if (siblings) siblings.push(ad);
    else campaigns.set(ad.campaignId, [ad]);
  }
  return [...campaigns.values()];
}

/** Null when nothing may be shown. The same inputs and 32-bit `seed` give the same choice. */
export function chooseAd(catalog: AdCatalog, context: AdContext, seed: number): AdChoice | null {
  const { now, history, language, categoryId } = context;
  if (now >= Date.parse(catalog.expiresAt)) return null;
  const campaigns = findCandidates(catalog.ads, context);
  if (campaigns.length === 0) return null;

  const random = xoroshiro128plus(seed);
  // Without it, neighbouring seeds give neighbouring first draws.
  random.jump();
  const totalWeight = campaigns.reduce((sum, [{ weight }]) => sum + weight, 0);
  let ticket = uniformInt(random, 1, totalWeight);
  const ads = campaigns.find(([{ weight }]) => (ticket -= weight) <= 0) ?? [];

  const last = ads.findIndex(({ id, campaignId }) => id === history[campaignId]?.lastAdId);
  const ad = ads[last < 0 ? uniformInt(random, 0, ads.length - 1) : (last + 1) % ads.length];
  if (!ad) return null;
  return {
    ad,
    reasons: {
      language,
      categoryId: ad.categoryIds.length > 0 ? categoryId : null,
      campaignsInDraw: campaigns.length,
      ...viewsOf(history, ad.campaignId, now),
      dailyCap: ad.dailyCap,
      totalCap: ad.totalCap,
    },
  };
}
