import { z } from 'zod';
import { MAX_DAILY_CAP, type Ad } from '../api/ads';
import { DAY } from '../time';

const CAMPAIGNS_KEPT = 500;

/** What one phone has seen, by campaign id. It never leaves the phone, and starts as `{}`. */
export const adHistorySchema = z.record(
  z.string(),
  z.object({
    totalViews: z.int(),
    recentViews: z.array(z.number()),
    lastAdId: z.string().nullable(),
  }),
);
export type AdHistory = z.infer<typeof adHistorySchema>;

type Placed = Pick<Ad, 'id' | 'campaignId'>;
type Entry = AdHistory[string];

const UNSEEN: Entry = { totalViews: 0, recentViews: [], lastAdId: null };

// Both ways, so that a clock that was once far ahead does not hold a cap shut for years.
const withinDay = (times: number[], now: number) => times.filter((at) => Math.abs(now - at) < DAY);

function change(history: AdHistory, { campaignId }: Placed, edit: (entry: Entry) => Entry) {
  const others = Object.entries(history).filter(([id]) => id !== campaignId);
  const entry = edit(history[campaignId] ?? UNSEEN);
  return Object.fromEntries([...others.slice(1 - CAMPAIGNS_KEPT), [campaignId, entry] as const]);
}

/** Moves the campaign's rotation on. It spends no cap. */
export const recordPlaced = (history: AdHistory, ad: Placed): AdHistory =>
  change(history, ad, (entry) => ({ ...entry, lastAdId: ad.id }));

/** Spends the caps. Call it once per placement. */
export const recordView = (history: AdHistory, ad: Placed, now: number): AdHistory =>
  change(history, ad, (entry) => ({
    ...entry,
    totalViews: entry.totalViews + 1,
    recentViews: [...withinDay(entry.recentViews, now), now].slice(-MAX_DAILY_CAP),
  }));

export function viewsOf(history: AdHistory, campaignId: string, now: number) {
  const { recentViews, totalViews } = history[campaignId] ?? UNSEEN;
  return { viewsToday: withinDay(recentViews, now).length, viewsInAll: totalViews };
}
