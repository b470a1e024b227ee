import { closesSchema } from '@crypto-news/core/api/market';
import { DAY, isoTime } from '@crypto-news/core/time';
import { hasStatus } from '../../api/errors';
import { request } from '../../api/request';
import { createCache } from '../../storage/cache';
import { createHistory, heldHistorySchema, type Points } from './history';

/** About a year of closes for sixty coins. */
const MAX_CACHED_LENGTH = 1_000_000;
const HOURLY_FOR = 2 * DAY;

const cache = createCache('closes', heldHistorySchema, MAX_CACHED_LENGTH);

/** Of the older closes, only the last one up to each midnight can start a period. */
function thin(points: Points, now: number): Points {
  const times = points.map(([stamp]) => Date.parse(stamp));
  return points.filter((_, index) => {
    const [time = 0, next = Infinity] = [times[index], times[index + 1]];
    return now - time <= HOURLY_FOR || Math.ceil(time / DAY) < Math.ceil(next / DAY);
  });
}

/** The USD closes of each coin, from the time in `needs`. */
export const useCloses = createHistory({
  name: 'closes',
  read: cache.get,
  write: cache.set,
  thin,
  async fetch(coinId, from) {
    const query = { from: isoTime(from) };
    try {
      const reply = await request(`/coins/${coinId}/closes`, { query, schema: closesSchema });
      return { points: reply.closes, isComplete: reply.isComplete };
    } catch (error) {
      // The coin is not listed, though it may be again.
      if (hasStatus(error, 404)) return { points: [], isComplete: false };
      throw error;
    }
  },
});
