import { Decimal } from '../money/decimal';
import { indexAt } from './order';
import type { Series } from './rates';

const closeTime = ([stamp]: Series[number]) => Date.parse(stamp);

/** The latest close at or before `time`, if it is at most `maxAge` old by then. */
export function closeAt(closes: Series, time: number, maxAge: number): Decimal | null {
  const close = closes[indexAt(closes, time, closeTime)];
  return close && time - closeTime(close) <= maxAge ? new Decimal(close[1]) : null;
}

/** The close nearest to `time` on either side, if it is within `maxDistance`. */
export function closeNear(closes: Series, time: number, maxDistance: number): Decimal | null {
  const index = indexAt(closes, time, closeTime);
  const distance = (close: Series[number]) => Math.abs(closeTime(close) - time);
  const [close] = closes
    .slice(Math.max(index, 0), index + 2)
    .sort((a, b) => distance(a) - distance(b));
  return close && distance(close) <= maxDistance ? new Decimal(close[1]) : null;
}
