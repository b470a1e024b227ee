import type { AdEvent } from '@crypto-news/core/api/ads';
import { HOUR, type Clock } from '@crypto-news/core/time';

type EventType = AdEvent['type'];

/** Per owner and hour: room for a heavy reader's offline week arriving at once. */
const LIMITS: Record<EventType, number> = {
  served: 3000,
  viewable: 3000,
  click: 500,
  hide: 200,
  unhide: 200,
  report: 50,
};

/** In memory only and wiped hourly, so that nothing stored ties a device to an ad. */
export function createFloodGuard(clock: Clock) {
  const owners = new Map<string, Record<EventType, number>>();
  let hour = 0;

  /** What the owner may still send this hour, by type. The caller spends from it. */
  return function allowanceOf(ownerId: string) {
    const thisHour = Math.floor(clock.now() / HOUR);
    if (thisHour !== hour) owners.clear();
    hour = thisHour;
    const left = owners.get(ownerId) ?? { ...LIMITS };
    owners.set(ownerId, left);
    return left;
  };
}
