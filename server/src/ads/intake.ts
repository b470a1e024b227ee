import {
  AD_EVENT_MAX_AGE,
  adEventSchema,
  type AdEvent,
  type AdEventReceipt,
} from '@crypto-news/core/api/ads';
import { MINUTE } from '@crypto-news/core/time';
import type { Services } from '../services';
import { countEvents, countRefusals } from './counting';
import { createFloodGuard } from './floodGuard';
import { ads } from './tables';

const CLOCK_TOLERANCE = 5 * MINUTE;

export function createIntake({ db, clock }: Services) {
  const allowanceOf = createFloodGuard(clock);
  // In any state: a phone may report a view days after its ad was paused.
  let knownIds = new Set<string>();

  function findFault({ adId, at }: AdEvent, now: number) {
    const age = now - Date.parse(at);
    if (!knownIds.has(adId)) return 'unknown-ad';
    if (age > AD_EVENT_MAX_AGE) return 'too-old';
    return age < -CLOCK_TOLERANCE ? 'in-future' : null;
  }

  return async function takeEvents(ownerId: string, given: unknown[]): Promise<AdEventReceipt> {
    const events = given.map((event) => adEventSchema.safeParse(event).data);
    if (events.some((event) => event && !knownIds.has(event.adId))) {
      const rows = await db.select({ id: ads.id }).from(ads);
      knownIds = new Set([...knownIds, ...rows.map(({ id }) => id)]);
    }

    const now = clock.now();
    const left = allowanceOf(ownerId);
    const accepted: AdEvent[] = [];
    const refused: AdEventReceipt['refused'] = [];
    for (const [index, event] of events.entries()) {
      const fault = event && (findFault(event, now) ?? (left[event.type] > 0 ? null : 'flood'));
      if (!event || fault) {
        refused.push({ index, reason: fault ?? 'malformed' });
        continue;
      }
      left[event.type]--;
      accepted.push(event);
    }

    // Only new events stay spent, so that a phone which has to retry is not taken for a flood.
    try {
      for (const { type, count } of await countEvents(db, accepted)) left[type] -= count;
    } finally {
      for (const { type } of accepted) left[type]++;
    }
    await countRefusals(db, refused, now);
    return { accepted: accepted.length, refused };
  };
}
