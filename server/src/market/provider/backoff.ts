import { MINUTE, type Clock } from '@crypto-news/core/time';
import { NotOfferedError, WaitingError } from '../source';

const LONGEST_WAIT = 4 * MINUTE;
const MOST_DOUBLINGS = 4;

/** After each failure in a row, work under the same key waits twice as long. */
export function createBackoff(clock: Clock) {
  const failures = new Map<string, { count: number; until: number }>();

  return async <Result>(key: string, firstWait: number, work: () => Promise<Result>) => {
    const { count = 0, until = 0 } = failures.get(key) ?? {};
    if (clock.now() < until) throw new WaitingError('waiting after a failure');
    try {
      const result = await work();
      failures.delete(key);
      return result;
    } catch (error) {
      if (!(error instanceof WaitingError || error instanceof NotOfferedError)) {
        const wait = Math.min(firstWait * 2 ** Math.min(count, MOST_DOUBLINGS), LONGEST_WAIT);
        failures.set(key, { count: count + 1, until: clock.now() + wait });
      }
      throw error;
    }
  };
}
