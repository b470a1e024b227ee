import type { Campaign } from './campaigns';
import { viewsAllowed } from './pacing';

export const activeAds = (campaign: Campaign) =>
  campaign.ads.filter(({ state }) => state === 'active');

/** Every cause that keeps a campaign from all readers now. None means that it is showing. */
export function whyNotShowing(campaign: Campaign, now: number) {
  const { state, startsAt, endsAt, isFinancial, goalViews, views } = campaign;
  const ads = activeAds(campaign);
  const hasReachedGoal = goalViews !== null && views >= goalViews;
  const causes = [
    state !== 'active' && state,
    startsAt && now < startsAt.getTime() && 'not-started',
    endsAt && now >= endsAt.getTime() && 'ended',
    ads.length === 0 && 'no-ads',
    isFinancial && ads.some(({ riskWarning }) => !riskWarning?.trim()) && 'no-risk-warning',
    hasReachedGoal && 'goal-reached',
    !hasReachedGoal && views >= viewsAllowed(campaign, now) && 'ahead-of-pace',
  ] as const;
  return causes.filter((cause) => cause !== false && cause !== null);
}

const neverYields = ({ dailyCap, totalCap, goalViews }: Campaign) =>
  dailyCap === null && totalCap === null && goalViews === null;

const coversFeeds = ({ categoryIds }: Campaign, other: Campaign) =>
  categoryIds.length === 0 ||
  (other.categoryIds.length > 0 && other.categoryIds.every((id) => categoryIds.includes(id)));

/** In each of its languages, a campaign of higher priority with no cap or goal takes its slots. */
export function isOutranked(campaign: Campaign, all: Campaign[], now: number): boolean {
  const rivals = all.filter(
    (rival) =>
      rival.priority > campaign.priority &&
      neverYields(rival) &&
      coversFeeds(rival, campaign) &&
      whyNotShowing(rival, now).length === 0,
  );
  const taken = new Set(rivals.flatMap(activeAds).map(({ language }) => language));
  const ads = activeAds(campaign);
  return ads.length > 0 && ads.every(({ language }) => taken.has(language));
}
