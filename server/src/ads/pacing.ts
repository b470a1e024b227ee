import { HOUR } from '@crypto-news/core/time';
import type { CampaignRow } from './tables';

/** In steps, since each release and each stop makes every open app fetch the catalogue. */
const LONGEST_STEP = HOUR;
const FEWEST_STEPS = 12;
/** The whole goal is released this far through the dates, in case the last hours are quiet. */
const PACED_PART = 0.95;

/** How many views a campaign may have had by now. What one step misses or overruns carries on. */
export function viewsAllowed({ goalViews, startsAt, endsAt }: CampaignRow, now: number): number {
  if (goalViews === null) return Infinity;
  if (!startsAt || !endsAt) return goalViews;
  const span = (endsAt.getTime() - startsAt.getTime()) * PACED_PART;
  const step = Math.min(LONGEST_STEP, span / FEWEST_STEPS);
  const steps = Math.floor(Math.max(0, now - startsAt.getTime()) / step) + 1;
  return Math.min(goalViews, Math.ceil((goalViews * steps * step) / span));
}
